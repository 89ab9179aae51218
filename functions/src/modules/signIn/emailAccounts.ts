import type { UserRecord } from 'firebase-admin/auth';
import type { ServerContext } from '../../context';
import { CuebookError } from '@cuebook/core/errors';
import { catchAuthError, createUserDocument, deleteAuthUser } from '../account/userAccounts';
import { getAccountTombstonePath } from '../content/tombstones';

/** Null for a deleted account whose Auth user the purge has not removed yet; removes that user. */
async function findAuthUser(context: ServerContext, email: string): Promise<UserRecord | null> {
  const user = await catchAuthError('user-not-found', context.auth.getUserByEmail(email));
  if (!user) return null;
  const tombstone = await context.firestore.doc(getAccountTombstonePath(user.uid)).get();
  if (!tombstone.exists) return user;
  await deleteAuthUser(context, user.uid);
  return null;
}

/** Whoever registered the address without verifying it loses access to the owner's account. */
async function revokeUnverifiedAccess(context: ServerContext, user: UserRecord): Promise<void> {
  await context.auth.revokeRefreshTokens(user.uid);
  await context.auth.updateUser(user.uid, {
    emailVerified: true,
    providersToUnlink: user.providerData.map((provider) => provider.providerId),
  });
}

/** The user ID for an address whose owner has just proved access to it. Creates the account if needed. */
export async function getOrCreateAccount(context: ServerContext, email: string): Promise<string> {
  const user =
    (await findAuthUser(context, email)) ??
    (await context.auth.createUser({ email, emailVerified: true }));
  if (user.disabled) {
    throw new CuebookError('invalid_request', `User ${user.uid} is disabled`, {
      userMessage: 'This account has been suspended.',
    });
  }
  if (!user.emailVerified) await revokeUnverifiedAccess(context, user);
  await createUserDocument(context, user.uid, email);
  return user.uid;
}
