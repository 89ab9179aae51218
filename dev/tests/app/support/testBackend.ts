import { getUserPath } from '@cuebook/core/paths';
import { createUser } from '@cuebook/core/user';
import { createApiClient } from '@cuebook/mobile/services/apiClient';
import { deleteApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  getFirestore,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';
import { createEmulatorApp } from '../../../app/stackConnection';
import { buildSource, listSourceDocuments } from '../../support/seedSource';

if (!process.env.CUEBOOK_STACK) throw new Error('CUEBOOK_STACK is not set; use `npm test`');
export const stack = JSON.parse(process.env.CUEBOOK_STACK);

const adminApp = createEmulatorApp(randomUUID());
const firestore = getFirestore(adminApp);
// The emulator lets the token `owner` bypass the rules.
connectFirestoreEmulator(firestore, stack.host, stack.firestorePort, { mockUserToken: 'owner' });
afterAll(() => deleteApp(adminApp));

/** The server's view of Firestore. */
export const backend = {
  readDocument: async (path) => (await getDoc(doc(firestore, path))).data(),
  readCollection: async (path) =>
    (await getDocs(collection(firestore, path))).docs.map((document) => document.data()),
  setDocument: (path, data) => setDoc(doc(firestore, path), data),
  updateDocument: (path, data) => updateDoc(doc(firestore, path), data),
  deleteDocument: (path) => deleteDoc(doc(firestore, path)),
  /** Writes the result of `buildSource`. */
  async saveSource(fixture) {
    const batch = writeBatch(firestore);
    for (const [path, data] of listSourceDocuments(fixture)) batch.set(doc(firestore, path), data);
    await batch.commit();
    return fixture;
  },
  seedSource: (userId, texts, sourceFields) =>
    backend.saveSource(buildSource(userId, texts, sourceFields)),
};

async function callAuthEmulator(method, body, headers = {}) {
  const url = `http://${stack.host}:${stack.authPort}/identitytoolkit.googleapis.com/v1/${method}?key=emulator`;
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Auth emulator refused ${method}: ${await response.text()}`);
  return response.json();
}

/** A new Free account. `callApi` calls the real functions as that user. */
export async function createTestAccount(userFields = {}) {
  const userId = randomUUID();
  const email = `${userId}@example.com`;
  await callAuthEmulator(
    'projects/demo-cuebook/accounts',
    { localId: userId, email, emailVerified: true },
    { Authorization: 'Bearer owner' },
  );
  await backend.setDocument(getUserPath(userId), {
    ...createUser(userId, email, Date.now()),
    ...userFields,
  });
  // The emulator accepts a JSON object as a custom token.
  const customToken = JSON.stringify({ uid: userId });
  const { idToken } = await callAuthEmulator('accounts:signInWithCustomToken', {
    token: customToken,
    returnSecureToken: true,
  });
  return {
    userId,
    email,
    customToken,
    callApi: createApiClient(stack.apiUrl, async () => idToken).call,
  };
}
