import type { PlatformSignIn } from '@cuebook/mobile/services/platformSignIn';
import { OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

interface EmulatorPlatformSignIn extends PlatformSignIn {
  /** Replaces the default addresses, `apple@example.com` and `google@example.com`. */
  email: string | null;
  /** Makes the provider's dialog end as if the user had closed it. */
  isCancelling: boolean;
  revokedUserIds: string[];
}

/** The Auth emulator accepts a JSON object of claims in place of a provider's ID token. */
export function createEmulatorPlatformSignIn(): EmulatorPlatformSignIn {
  const signIn: EmulatorPlatformSignIn = {
    email: null,
    isCancelling: false,
    revokedUserIds: [],
    providers: Platform.OS === 'android' ? ['google'] : ['apple', 'google'],
    async getCredential(provider) {
      if (signIn.isCancelling) return null;
      const email = signIn.email ?? `${provider}@example.com`;
      const idToken = JSON.stringify({ sub: `${provider}-${email}`, email, email_verified: true });
      return new OAuthProvider(`${provider}.com`).credential({ idToken });
    },
    async revokeAppleTokens(user) {
      if (signIn.isCancelling) return 'cancelled';
      signIn.revokedUserIds.push(user.uid);
      return 'revoked';
    },
  };
  return signIn;
}
