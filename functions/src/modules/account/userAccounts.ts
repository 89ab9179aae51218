import { CuebookError } from '@cuebook/core/errors';
import { getUserPath } from '@cuebook/core/paths';
import { createUser } from '@cuebook/core/user';
import { FirebaseAuthError } from 'firebase-admin/auth';
import type { ServerContext } from '../../context';
import type { Caller } from '../../runtime/serverModule';
import { getAccountTombstonePath } from '../content/tombstones';

/** Resolves to null when `operation` fails with the Firebase Auth error `code`. */
export async function catchAuthError<Result>(
  code: string,
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.hasCode(code)) return null;
    throw error;
  }
}

/** Idempotent. Every ID token and refresh token of the user stops working. */
export async function deleteAuthUser(context: ServerContext, userId: string): Promise<void> {
  await catchAuthError('user-not-found', context.auth.deleteUser(userId));
}

/** Keeps an existing document. Throws `unauthenticated` for a deleted account. */
export async function createUserDocument(
  context: ServerContext,
  userId: string,
  email: string,
): Promise<void> {
  const { firestore } = context;
  const userReference = firestore.doc(getUserPath(userId));
  await firestore.runTransaction(async (transaction) => {
    const [user, tombstone] = await transaction.getAll(
      userReference,
      firestore.doc(getAccountTombstonePath(userId)),
    );
    if (tombstone?.exists) throw new CuebookError('unauthenticated', `User ${userId} is deleted`);
    if (!user?.exists)
      transaction.set(userReference, createUser(userId, email, context.getNowMs()));
  });
}

export async function initializeAccount(
  context: ServerContext,
  { userId }: Caller,
): Promise<Record<string, never>> {
  const { email, emailVerified } = await context.auth.getUser(userId);
  if (!email || !emailVerified) {
    throw new CuebookError('invalid_request', `User ${userId} has no verified email address`, {
      userMessage:
        "That account didn't share a confirmed email address. Use an email code instead.",
    });
  }
  await createUserDocument(context, userId, email);
  return {};
}
