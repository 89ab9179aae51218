import { createUser } from '@cuebook/core/user';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { buildSource } from './seedSource';

export const RULES = readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8');

/** A Firestore project with the real rules, in which the user `owner` has the source `source`. */
export async function startRulesEnvironment() {
  setLogLevel('silent');
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules: RULES } });
  const adminApp = initializeApp({ projectId }, projectId);
  const admin = getFirestore(adminApp);

  /** Returns the Firestore client of the new account. */
  async function createAccount(userId) {
    const { source } = buildSource(userId, [], { id: 'source' });
    await admin
      .batch()
      .set(admin.doc(`users/${userId}`), createUser(userId, `${userId}@example.com`, Date.now()))
      .set(admin.doc(`users/${userId}/sources/source`), source)
      .commit();
    return environment.authenticatedContext(userId).firestore();
  }

  return {
    admin,
    createAccount,
    owner: await createAccount('owner'),
    otherUser: await createAccount('other'),
    anonymous: environment.unauthenticatedContext().firestore(),
    stop: () => Promise.all([environment.cleanup(), deleteApp(adminApp)]),
  };
}

/** False when the rules deny `operation`. Any other failure fails the test. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
