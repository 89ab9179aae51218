import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { defineJsonSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createProductionDependencies } from './productionDependencies';
import type { SettingValues } from './settings';

/** One JSON object of the secret settings, so that optional ones need no empty secret. */
const secretSettings = defineJsonSecret<SettingValues>('CUEBOOK_SECRETS');
const app = initializeApp();

/** @public Firebase deploys each entry of this group as a function. */
export const cuebook = createFunctions({
  app,
  secrets: [secretSettings],
  createDependencies: () =>
    createProductionDependencies({ ...process.env, ...secretSettings.value() }, getMessaging(app)),
});
