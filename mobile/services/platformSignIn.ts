import { GoogleSignin } from '@react-native-google-signin/google-signin';
import axios from 'axios';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import {
  GoogleAuthProvider,
  OAuthProvider,
  reauthenticateWithCredential,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import { Platform } from 'react-native';
import type { AppSettings } from './config';

export type SignInProvider = 'apple' | 'google';

export interface PlatformSignIn {
  /** The providers that this phone offers. */
  providers: readonly SignInProvider[];
  /** Shows the provider's dialog. Null when the user cancels it. */
  getCredential(provider: SignInProvider): Promise<AuthCredential | null>;
  /** Shows Apple's dialog, then revokes the app's Apple tokens. */
  revokeAppleTokens(user: User): Promise<'revoked' | 'cancelled'>;
}

const REVOKE_TOKEN_URL = 'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const REVOKE_TIMEOUT_MS = 15_000;

interface AppleAuthorization {
  credential: AuthCredential;
  authorizationCode: string | null;
}

async function authorizeWithApple(): Promise<AppleAuthorization | null> {
  // Apple receives the nonce's hash and Firebase the original, which proves that the token is ours.
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    const idToken = identityToken ?? undefined;
    const credential = new OAuthProvider('apple.com').credential({ idToken, rawNonce });
    return { credential, authorizationCode };
  } catch (error) {
    const isCancelled =
      error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
    if (isCancelled) return null;
    throw error;
  }
}

async function getGoogleCredential(): Promise<AuthCredential | null> {
  await GoogleSignin.hasPlayServices();
  // Without this, Google reuses the previous account instead of showing the chooser.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return response.type === 'success' ? GoogleAuthProvider.credential(response.data.idToken) : null;
}

/** Only the production entry calls this: Expo Go lacks Google's native module. */
export function createPhonePlatformSignIn(
  settings: Pick<AppSettings, 'FIREBASE_API_KEY' | 'GOOGLE_WEB_CLIENT_ID' | 'GOOGLE_IOS_CLIENT_ID'>,
): PlatformSignIn {
  GoogleSignin.configure({
    webClientId: settings.GOOGLE_WEB_CLIENT_ID,
    iosClientId: settings.GOOGLE_IOS_CLIENT_ID,
  });
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    async getCredential(provider) {
      if (provider === 'google') return getGoogleCredential();
      return (await authorizeWithApple())?.credential ?? null;
    },
    async revokeAppleTokens(user) {
      const authorization = await authorizeWithApple();
      if (!authorization) return 'cancelled';
      await reauthenticateWithCredential(user, authorization.credential);
      // Firebase's `revokeAccessToken` takes an access token; Apple gives apps only a code.
      await axios.post(
        REVOKE_TOKEN_URL,
        {
          providerId: 'apple.com',
          tokenType: 'CODE',
          token: authorization.authorizationCode,
          idToken: await user.getIdToken(),
        },
        {
          params: { key: settings.FIREBASE_API_KEY },
          headers: { 'X-Ios-Bundle-Identifier': Constants.expoConfig?.ios?.bundleIdentifier },
          timeout: REVOKE_TIMEOUT_MS,
        },
      );
      return 'revoked';
    },
  };
}
