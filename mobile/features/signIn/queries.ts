import {
  initializeAccountEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
  type CodeVerification,
} from '@cuebook/core/api/account';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import {
  beforeAuthStateChanged,
  signInWithCredential,
  signInWithCustomToken,
  type Auth,
  type AuthCredential,
} from 'firebase/auth';
import { useRef } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { createApiClient } from '../../services/apiClient';
import type { SignInProvider } from '../../services/platformSignIn';

export function useRequestCode(): UseMutationResult<unknown, Error, string> {
  const { config } = useServices();
  return useMutation({
    mutationFn: (email) => createApiClient(config.apiUrl).call(requestCodeEndpoint, { email }),
  });
}

/** Signs in when the code is correct; otherwise the mutation's data says why it is not. */
export function useVerifyCode(email: string): UseMutationResult<CodeVerification, Error, string> {
  const { config, auth } = useServices();
  // A code works once, so a retry after a failed token exchange must reuse the token.
  const verifiedResult = useRef<CodeVerification>(null);
  return useMutation({
    async mutationFn(code) {
      const result =
        verifiedResult.current ??
        (await createApiClient(config.apiUrl).call(verifyCodeEndpoint, { email, code }));
      if (result.status === 'verified') {
        verifiedResult.current = result;
        await signInWithCustomToken(auth, result.customToken);
      }
      return result;
    },
  });
}

/** The sign-in takes effect only once the user document exists, so no screen sees an account without one. */
async function signInWithProvider(
  auth: Auth,
  apiUrl: string,
  credential: AuthCredential,
): Promise<void> {
  // Firebase replaces an error of this callback with its own `auth/login-blocked`.
  let initializationError: unknown;
  const unsubscribe = beforeAuthStateChanged(auth, async (user) => {
    if (!user) return;
    const api = createApiClient(apiUrl, () => user.getIdToken());
    await api.call(initializeAccountEndpoint, {}).catch((error: unknown) => {
      initializationError = error;
      throw error;
    });
  });
  try {
    await signInWithCredential(auth, credential);
  } catch (error) {
    throw initializationError ?? error;
  } finally {
    unsubscribe();
  }
}

export function useProviderSignIn(): UseMutationResult<void, Error, SignInProvider> {
  const { config, auth, platformSignIn } = useServices();
  return useMutation({
    async mutationFn(provider) {
      const credential = await platformSignIn.getCredential(provider);
      if (credential) await signInWithProvider(auth, config.apiUrl, credential);
    },
  });
}
