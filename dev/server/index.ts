import { createFunctions } from '@cuebook/functions/createFunctions';
import { initializeApp } from 'firebase-admin/app';
import { readFileSync } from 'node:fs';
import { PROJECT_ID } from '../stack/stackAddresses';
import { createDevDependencies } from './devDependencies';

export const cuebook = createFunctions({
  // Without a service account ID, enqueuing a task queries the cloud metadata server.
  app: initializeApp({
    projectId: PROJECT_ID,
    serviceAccountId: `functions@${PROJECT_ID}.iam.gserviceaccount.com`,
  }),
  createDependencies: () =>
    createDevDependencies(
      JSON.parse(readFileSync(new URL('settings.json', import.meta.url), 'utf8')),
    ),
  // The emulator starts one process for each concurrent task.
  maxConcurrentTasks: 2,
  // Unlike Cloud Tasks, the emulator keeps a task's slot occupied during its backoff.
  taskBackoffSeconds: 1,
  corsOrigins: [/^http:\/\//],
});
