import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createProductionDependencies } from './productionDependencies';

const SETTINGS = {
  LANGUAGE_MODEL_URL: 'https://127.0.0.1/v1',
  LANGUAGE_MODEL_NAME: 'model',
  SPEECH_RECOGNITION_URL: 'https://127.0.0.1/v1',
  SPEECH_SYNTHESIS_URL: 'https://127.0.0.1/v1',
  SPEECH_SYNTHESIS_MODEL: 'model',
  SPEECH_SYNTHESIS_VOICE_A: 'first',
  SPEECH_SYNTHESIS_VOICE_B: 'second',
  STORAGE_URL: 'https://127.0.0.1',
  STORAGE_BUCKET: 'media',
  STORAGE_ACCESS_KEY_ID: 'id',
  STORAGE_SECRET_ACCESS_KEY: 'key',
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_SENDER: 'sign-in@example.com',
  SIGN_IN_SECRET: 's'.repeat(32),
  APNS_URL: 'https://127.0.0.1',
  APNS_TEAM_ID: 'team',
  APNS_KEY_ID: 'key',
  APNS_PRIVATE_KEY: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
};

const createDependencies = (changes) =>
  createProductionDependencies({ ...SETTINGS, ...changes }, {});

test('uses the language model by default', () => {
  expect(createDependencies({}).noteGenerator.kind).toBe('languageModel');
});

test.each([
  'LANGUAGE_MODEL_URL',
  'SPEECH_RECOGNITION_URL',
  'SPEECH_SYNTHESIS_URL',
  'STORAGE_URL',
  'SIGN_IN_SECRET',
])('names the missing setting %s', (name) => {
  expect(() => createDependencies({ [name]: undefined })).toThrow(name);
});

test.each([
  'LANGUAGE_MODEL_URL',
  'SPEECH_RECOGNITION_URL',
  'SPEECH_SYNTHESIS_URL',
  'STORAGE_URL',
  'APNS_URL',
])('refuses plain HTTP in %s', (name) => {
  expect(() => createDependencies({ [name]: 'http://127.0.0.1' })).toThrow(name);
});

test('refuses SMTP without TLS', () => {
  expect(() => createDependencies({ SMTP_URL: 'smtp://127.0.0.1' })).toThrow('SMTP_URL');
});

test('offers no translation with the extractive generators and no language model', () => {
  expect(
    createDependencies({ TEXT_GENERATOR: 'extractive', LANGUAGE_MODEL_URL: undefined }).translator
      .languages,
  ).toEqual([]);
});
