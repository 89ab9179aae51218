import { DELETE_CONFIRMATION, deleteAccountEndpoint } from '@cuebook/core/api/account';
import { unregisterDeviceEndpoint, type PushDevice } from '@cuebook/core/api/notifications';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { reload, signOut, type User as FirebaseUser } from 'firebase/auth';
import { useEffect } from 'react';
import { showToast } from '../../components/Toast';
import type { Account } from '../../providers/account';
import { closeAccount } from '../../providers/accountLifecycle';
import { useAccount } from '../../providers/AccountProvider';
import { useServices } from '../../providers/ServicesProvider';
import type { PlatformSignIn } from '../../services/platformSignIn';
import { getRegisteredDeviceKey } from '../notifications/queries';
import { useUser } from '../offline/queries';
import { removeStorageArea } from '../offline/storageLayout';

const UNREGISTER_TIMEOUT_MS = 4000;

/** A failure does not block sign-out: `useDeviceRelease` invalidates the token afterwards. */
async function unregisterDevice({
  api,
  connectivity,
  queryClient,
  userId,
}: Account): Promise<void> {
  const device = queryClient.getQueryData<PushDevice>(getRegisteredDeviceKey(userId));
  if (!device || !connectivity.getState().isOnline) return;
  await api
    .call(unregisterDeviceEndpoint, device, { timeoutMs: UNREGISTER_TIMEOUT_MS })
    .catch((error: unknown) => console.warn('Push device unregistration failed', error));
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { auth } = useServices();
  const account = useAccount();
  return useMutation({
    async mutationFn() {
      await unregisterDevice(account);
      await signOut(auth);
    },
    onError: () => showToast("We couldn't sign you out. Please try again.", 'error'),
  });
}

/** `skipped` means that Apple still lists the app: this is not an iPhone, or the revocation failed. */
async function disconnectApple(
  platformSignIn: PlatformSignIn,
  user: FirebaseUser | null,
): Promise<'notLinked' | 'revoked' | 'cancelled' | 'skipped'> {
  if (!user?.providerData.some(({ providerId }) => providerId === 'apple.com')) return 'notLinked';
  if (!platformSignIn.providers.includes('apple')) return 'skipped';
  try {
    return await platformSignIn.revokeAppleTokens(user);
  } catch (error) {
    console.warn('Apple token revocation failed', error);
    return 'skipped';
  }
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { auth, platformSignIn } = useServices();
  const account = useAccount();
  return useMutation({
    async mutationFn() {
      // The revocation needs a valid Firebase ID token, so it comes first.
      const appleResult = await disconnectApple(platformSignIn, auth.currentUser);
      if (appleResult === 'cancelled') return;
      await account.api.call(deleteAccountEndpoint, { confirmation: DELETE_CONFIRMATION });
      // A running recording or upload would otherwise write to the outbox after its removal.
      await closeAccount(account);
      await signOut(auth);
      await removeStorageArea(account.files, account.userId, 'outbox');
      if (appleResult === 'skipped') {
        showToast(
          'Your account is deleted. To finish, remove Cuebook under Sign in with Apple in your Apple Account.',
          'error',
        );
      } else {
        showToast('Your account is deleted');
      }
    },
  });
}

/**
 * Mounted once while signed in. When the account is deleted on another phone, the rules refuse
 * the user listener; `reload` then finds no Auth user, and Firebase signs this phone out.
 */
export function useDeletedAccountSignOut(): void {
  const { auth } = useServices();
  const { error } = useUser();
  useEffect(() => {
    if (!error || !auth.currentUser) return;
    reload(auth.currentUser).catch((cause: unknown) => {
      const isSignedOut = auth.currentUser === null;
      if (!isSignedOut) console.warn('Auth user reload failed', cause);
    });
  }, [auth, error]);
}
