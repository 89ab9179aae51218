import { GoogleSignin } from '@react-native-google-signin/google-signin';
import axios from 'axios';
import { signInAsync } from 'expo-apple-authentication';
import * as ExpoNotifications from 'expo-notifications';
import { createHash } from 'node:crypto';
import { Platform } from 'react-native';
import { createPhoneAccountServices } from './accountServices';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) =>
    jest.requireActual('node:crypto').createHash(algorithm).update(text).digest('hex'),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  reauthenticateWithCredential: jest.fn(),
}));

const { platformSignIn, notifications } = createPhoneAccountServices({ FIREBASE_API_KEY: 'key' });

describe('platform sign-in', () => {
  beforeEach(() => {
    signInAsync.mockResolvedValue({ identityToken: 'apple-token', authorizationCode: 'code' });
  });

  it('offers Apple only on iOS', () => {
    expect(platformSignIn.providers.includes('apple')).toBe(Platform.OS === 'ios');
  });

  it("gives Apple the nonce's hash and Firebase the original", async () => {
    const credential = await platformSignIn.getCredential('apple');

    const nonceHash = createHash('sha256').update('raw-nonce').digest('hex');
    expect(signInAsync).toHaveBeenLastCalledWith(expect.objectContaining({ nonce: nonceHash }));
    expect(credential.toJSON()).toMatchObject({ idToken: 'apple-token', nonce: 'raw-nonce' });
  });

  it("yields no credential when Apple's dialog is closed", async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));
    expect(await platformSignIn.getCredential('apple')).toBeNull();
  });

  it("yields a credential with Google's ID token", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'google-token' } });
    expect(await platformSignIn.getCredential('google')).toMatchObject({
      providerId: 'google.com',
      idToken: 'google-token',
    });
  });

  it("yields no credential when Google's dialog is closed", async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });
    expect(await platformSignIn.getCredential('google')).toBeNull();
  });

  it("revokes Apple's tokens with the authorization code", async () => {
    const post = jest.spyOn(axios, 'post').mockResolvedValue({ data: {} });

    await platformSignIn.revokeAppleTokens({ getIdToken: async () => 'id-token' });

    expect(post).toHaveBeenCalledWith(
      expect.stringContaining('accounts:revokeToken'),
      { providerId: 'apple.com', tokenType: 'CODE', token: 'code', idToken: 'id-token' },
      expect.objectContaining({ params: { key: 'key' } }),
    );
  });
});

describe('notifications', () => {
  function listTapsAtLaunch(data) {
    ExpoNotifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data } } },
    });
    const sourceIds = [];
    notifications.subscribeToTaps((sourceId) => sourceIds.push(sourceId));
    return sourceIds;
  }

  it('reports the tap that started the app', () => {
    expect(listTapsAtLaunch({ sourceId: 'lecture' })).toEqual(['lecture']);
  });

  it.each([undefined, {}, { sourceId: '../settings' }])(
    'ignores a tap with the data %j',
    (data) => {
      expect(listTapsAtLaunch(data)).toEqual([]);
    },
  );

  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('reads the permission %j as %s', async (status, expected) => {
    ExpoNotifications.getPermissionsAsync.mockResolvedValue(status);
    expect(await notifications.getPermission()).toBe(expected);
  });
});
