import { deleteAccountEndpoint } from '@cuebook/core/api/account';
import { getUserPath } from '@cuebook/core/paths';
import { getStoragePrefix } from '@cuebook/mobile/features/offline/storageLayout';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { linkWithCredential } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { pressButton } from './support/screenActions';
import { backend, createTestAccount, stack } from './support/testBackend';
import { createTestPhone, launchApp } from './support/testPhone';

const EMPTY_LIBRARY = 'Add your first video or recording';

let email;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
});
afterEach(() => jest.restoreAllMocks());

function readMailedCodes() {
  const mails = readFileSync(stack.mailLogPath, 'utf8').trim().split('\n');
  return mails
    .map((line) => JSON.parse(line))
    .filter(({ to }) => to.includes(email))
    .map(({ text }) => /\d{6}/.exec(text)[0]);
}

async function submitEmail(text) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), text);
  await pressButton('Email me a code');
}

/** Resolves to the mailed code once the code screen is open. */
async function requestCode() {
  await submitEmail(`${email.toUpperCase()} `);
  await screen.findByText('Check your email');
  return readMailedCodes().at(-1);
}

function enterCode(code) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), code);
}

function createWrongCode(code, offset = 1) {
  return String((Number(code) + offset) % 1e6).padStart(6, '0');
}

function failNextApiCall() {
  jest.spyOn(axios, 'post').mockRejectedValueOnce(new Error('Network Error'));
}

describe('email sign-in', () => {
  test('a code pasted with a space opens the Library, also after a restart', async () => {
    const phone = await launchApp();
    const code = await requestCode();

    enterCode(`${code.slice(0, 3)} ${code.slice(3)}`);
    await screen.findByText(EMPTY_LIBRARY);
    await phone.quit();
    await phone.launch();

    expect(await screen.findByText(EMPTY_LIBRARY)).toBeOnTheScreen();
  });

  test('a malformed address is an inline error', async () => {
    await launchApp();
    await submitEmail('name@example');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter your email address/);
  });

  test('an unreachable service keeps the address for a retry', async () => {
    await launchApp();
    failNextApiCall();

    await submitEmail(email);
    expect(await screen.findByRole('alert')).toHaveTextContent("Can't reach sign-in, retry");
    await pressButton('Email me a code');

    expect(await screen.findByText('Check your email')).toBeOnTheScreen();
  });

  test('a wrong code shows the remaining tries and allows another', async () => {
    await launchApp();
    const code = await requestCode();

    enterCode(createWrongCode(code));
    await screen.findByText("That code isn't right. You have 4 tries left.");
    await pressButton('Try again');
    enterCode(code);

    expect(await screen.findByText(EMPTY_LIBRARY)).toBeOnTheScreen();
  });

  test('a new code works after the last try', async () => {
    await launchApp();
    const code = await requestCode();
    for (const [index, message] of [
      /4 tries/,
      /3 tries/,
      /2 tries/,
      /1 try/,
      /last try/,
    ].entries()) {
      enterCode(createWrongCode(code, index + 1));
      await screen.findByText(message);
    }

    await pressButton('Send a new code');
    await screen.findByText('We sent you a new code');
    enterCode(readMailedCodes().at(-1));

    expect(await screen.findByText(EMPTY_LIBRARY)).toBeOnTheScreen();
  });

  test('a code that could not be sent is sent again without retyping', async () => {
    await launchApp();
    const code = await requestCode();
    failNextApiCall();

    enterCode(code);
    await pressButton('Try again');

    expect(await screen.findByText(EMPTY_LIBRARY)).toBeOnTheScreen();
  });
});

describe('platform sign-in', () => {
  async function launchWithProviderEmail() {
    const phone = await launchApp();
    phone.services.platformSignIn.email = email;
    return phone;
  }

  test('creates the user document', async () => {
    const phone = await launchWithProviderEmail();

    await pressButton('Continue with Google');
    await screen.findByText(EMPTY_LIBRARY);

    const user = await backend.readDocument(getUserPath(phone.services.auth.currentUser.uid));
    expect(user).toMatchObject({ email, plan: 'free' });
  });

  test('stays signed out when the user document cannot be created', async () => {
    const phone = await launchWithProviderEmail();
    failNextApiCall();

    await pressButton('Continue with Google');

    expect(await screen.findByRole('alert')).toHaveTextContent("Can't reach sign-in, retry");
    expect(phone.services.auth.currentUser).toBeNull();
  });
});

describe('leaving an account', () => {
  /** The phone holds one cached file and one unsent recording of a new account. */
  async function launchWithStoredFiles(url) {
    const account = await createTestAccount();
    const phone = createTestPhone();
    const { files } = phone.services;
    const paths = ['cache', 'outbox'].map(
      (area) => `${getStoragePrefix(account.userId, area)}/file`,
    );
    for (const path of paths) await files.write(path, 'content');
    await phone.launch({ account, url });
    const readFiles = () => Promise.all(paths.map((path) => files.readText(path)));
    return { account, phone, readFiles };
  }

  async function confirmDeletion() {
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELETE');
    await pressButton('Delete account and data');
  }

  async function linkApple({ services: { auth, platformSignIn } }, account) {
    Object.assign(platformSignIn, { providers: ['apple'], email: account.email });
    await linkWithCredential(auth.currentUser, await platformSignIn.getCredential('apple'));
  }

  test('sign-out removes the cache and keeps unsent recordings', async () => {
    const { readFiles } = await launchWithStoredFiles('/settings');

    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await screen.findByLabelText('Email address');
    await waitFor(async () => expect(await readFiles()).toEqual([null, 'content']));
  });

  test('deletion is disabled until DELETE is typed', async () => {
    await launchWithStoredFiles('/delete-account');
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), 'DELET');
    expect(screen.getByRole('button', { name: 'Delete account and data' })).toBeDisabled();
  });

  test('deletion removes the account from the server and the phone', async () => {
    const { account, readFiles } = await launchWithStoredFiles('/delete-account');

    await confirmDeletion();

    await screen.findByText('Your account is deleted');
    await waitFor(async () => expect(await readFiles()).toEqual([null, null]));
    expect((await AsyncStorage.getAllKeys()).join()).not.toContain(account.userId);
    expect(await backend.readDocument(getUserPath(account.userId))).toBeUndefined();
  });

  test('a failed deletion keeps the files on the phone', async () => {
    const { readFiles } = await launchWithStoredFiles('/delete-account');
    jest.spyOn(axios, 'post').mockRejectedValue(new Error('Network Error'));

    await confirmDeletion();

    expect(await screen.findByText(/can't reach Cuebook/)).toBeOnTheScreen();
    expect(await readFiles()).toEqual(['content', 'content']);
  });

  test("deletion revokes Apple's tokens", async () => {
    const { account, phone } = await launchWithStoredFiles('/delete-account');
    await screen.findByText('Delete your account?');
    await linkApple(phone, account);

    await confirmDeletion();

    await screen.findByLabelText('Email address');
    expect(phone.services.platformSignIn.revokedUserIds).toEqual([account.userId]);
  });

  test("closing Apple's dialog cancels the deletion", async () => {
    const { account, phone } = await launchWithStoredFiles('/delete-account');
    await screen.findByText('Delete your account?');
    await linkApple(phone, account);
    const revokeTokens = jest.spyOn(phone.services.platformSignIn, 'revokeAppleTokens');
    revokeTokens.mockResolvedValue('cancelled');

    await confirmDeletion();

    await waitFor(() => expect(revokeTokens).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Delete account and data', disabled: false });
    expect(await backend.readDocument(getUserPath(account.userId))).toBeDefined();
  });

  test('deletion on another phone signs this one out', async () => {
    const { account } = await launchWithStoredFiles('/settings');
    await screen.findByText(account.email);

    await account.callApi(deleteAccountEndpoint, { confirmation: 'DELETE' });

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });
});
