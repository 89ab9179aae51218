import type { Endpoint } from '@cuebook/core/api/endpoint';
import { CuebookError, errorResponseSchema } from '@cuebook/core/errors';
import { getUserPath } from '@cuebook/core/paths';
import { createUser, type User } from '@cuebook/core/user';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { PROJECT_ID, type StackAddresses } from './stackAddresses';

export type CallApi = <Request extends z.ZodType, Response extends z.ZodType>(
  endpoint: Endpoint<Request, Response>,
  request: z.input<Request>,
) => Promise<z.output<Response>>;

export interface TestAccount {
  userId: string;
  email: string;
  customToken: string;
  callApi: CallApi;
}

/** Administrative access to a stack, for commands and tests. */
export interface StackClient {
  addresses: StackAddresses;
  auth: Auth;
  firestore: Firestore;
  /** Signs in to the account of `email`, creating it with `userFields` when it is new. */
  openAccount(email: string, userFields?: Partial<User>): Promise<TestAccount>;
  close(): Promise<void>;
}

function postJson(
  url: string,
  body: unknown,
  headers: Record<string, string> = {},
): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

/** Rejects with the `CuebookError` of an error response. */
export function createApiCaller(apiUrl: string, headers: Record<string, string>): CallApi {
  return async (endpoint, request) => {
    const response = await postJson(apiUrl + endpoint.path, request, headers);
    if (response.ok) return endpoint.response.parse(await response.json());
    const { errorCode, message, userMessage } = errorResponseSchema.parse(await response.json());
    throw new CuebookError(errorCode, message, { userMessage });
  };
}

export async function exchangeCustomToken(token: string): Promise<string> {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`;
  const response = await postJson(url, { token, returnSecureToken: true });
  return z.object({ idToken: z.string() }).parse(await response.json()).idToken;
}

export function connectToStack(addresses: StackAddresses): StackClient {
  // firebase-admin reads the emulators' addresses only from the environment.
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_AUTH_EMULATOR_HOST: `${addresses.host}:${addresses.authPort}`,
    FIRESTORE_EMULATOR_HOST: `${addresses.host}:${addresses.firestorePort}`,
  });
  const app = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const auth = getAuth(app);
  const firestore = getFirestore(app);
  return {
    addresses,
    auth,
    firestore,
    async openAccount(email, userFields = {}) {
      const [existingUser] = (await auth.getUsers([{ email }])).users;
      const { uid: userId } =
        existingUser ?? (await auth.createUser({ email, emailVerified: true }));
      if (!existingUser)
        await firestore
          .doc(getUserPath(userId))
          .set({ ...createUser(userId, email, Date.now()), ...userFields });
      const customToken = await auth.createCustomToken(userId);
      const callApi = createApiCaller(addresses.apiUrl, {
        Authorization: `Bearer ${await exchangeCustomToken(customToken)}`,
      });
      return { userId, email, customToken, callApi };
    },
    close: () => deleteApp(app),
  };
}
