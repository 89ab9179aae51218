import type { Endpoint } from '@cuebook/core/api/endpoint';
import { getUserPath } from '@cuebook/core/paths';
import { createUser } from '@cuebook/core/user';
import type { Dependencies, ServerContext } from '@cuebook/functions/context';
import { createApi } from '@cuebook/functions/runtime/createApi';
import type { ServerModule } from '@cuebook/functions/runtime/serverModule';
import express from 'express';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import { PROJECT_ID } from '../../stack/stackAddresses';
import { createApiCaller, exchangeCustomToken } from '../../stack/stackClient';
import { startHttpServer } from '../../standIns/httpServer';
import { createInMemoryTaskQueue } from './inMemoryTaskQueue';

/**
 * Serves `modules` in this process against the Firestore and Auth emulators. Each server has its
 * own Firestore project, so scheduled jobs and scans see only its data and no trigger fires.
 * Tests replace a dependency or the clock by assigning to `context`.
 */
export async function startTestServer(
  modules: ServerModule[],
  dependencies: Partial<Dependencies> = {},
) {
  if (!process.env.FIRESTORE_EMULATOR_HOST || !process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST and FIREBASE_AUTH_EMULATOR_HOST are not set; use `npm test`',
    );
  }
  const firestoreApp = initializeApp(
    { projectId: `demo-${randomUUID().slice(0, 8)}` },
    randomUUID(),
  );
  // The Auth emulator's REST API signs in to the project that the emulator was started with.
  const authApp = initializeApp({ projectId: PROJECT_ID }, randomUUID());
  const taskQueue = createInMemoryTaskQueue(
    () => context,
    modules.flatMap((module) => module.taskHandlers ?? []),
  );
  // A test passes only the dependencies that its modules use.
  const context: ServerContext = {
    programs: { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' },
    firestore: getFirestore(firestoreApp),
    auth: getAuth(authApp),
    taskQueue,
    getNowMs: () => Date.now(),
    ...dependencies,
  } as ServerContext;
  const api = createApi(
    () => context,
    modules.flatMap((module) => module.routes ?? []),
  );
  const httpServer = await startHttpServer(express().use(express.json({ limit: '32mb' }), api));
  const apiUrl = httpServer.url;

  const callApi = <Request extends z.ZodType, Response extends z.ZodType>(
    endpoint: Endpoint<Request, Response>,
    body: z.input<Request>,
    headers = {},
  ) => createApiCaller(apiUrl, headers)(endpoint, body);

  return {
    context,
    taskQueue,
    apiUrl,
    callApi,
    async createAccount(userFields = {}) {
      const userId = randomUUID();
      const email = `${userId}@example.com`;
      await context.auth.createUser({ uid: userId, email });
      await context.firestore
        .doc(getUserPath(userId))
        .set({ ...createUser(userId, email, context.getNowMs()), ...userFields });
      const idToken = await exchangeCustomToken(await context.auth.createCustomToken(userId));
      return {
        userId,
        email,
        idToken,
        callApi: (endpoint: Endpoint, body: unknown = {}) =>
          callApi(endpoint, body, { Authorization: `Bearer ${idToken}` }),
        readUser: async () => (await context.firestore.doc(getUserPath(userId)).get()).data(),
      };
    },
    async stop() {
      await httpServer.stop();
      await Promise.all([deleteApp(firestoreApp), deleteApp(authApp)]);
    },
  };
}
