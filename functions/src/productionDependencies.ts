import { CuebookError } from '@cuebook/core/errors';
import type { Messaging } from 'firebase-admin/messaging';
import { createLanguageModelTranslator } from './adapters/languageModelTranslator';
import { createPlatformPushSender } from './adapters/platformPushSender';
import { rejectingReceiptVerifier } from './adapters/rejectingReceiptVerifier';
import { createS3Storage } from './adapters/s3Storage';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createYtDlpVideoSite } from './adapters/ytDlp/ytDlpVideoSite';
import type { Dependencies } from './context';
import {
  createExtractiveGenerators,
  createLanguageModel,
  createLanguageModelGenerators,
  createSpeechRecognizer,
  createSpeechSynthesizer,
  type TextGenerators,
} from './modelDependencies';
import type { NotionSettings } from './ports/notion';
import type { Translator } from './ports/translator';
import {
  notionSettingsSchema,
  parseSettings,
  productionSettingsSchema,
  type SettingValues,
} from './settings';

const unavailableTranslator: Translator = {
  languages: [],
  translateSegments: () =>
    Promise.reject(
      new CuebookError('language_unsupported', 'Translation requires LANGUAGE_MODEL_URL'),
    ),
};

/** The language model is optional only when the operator chose the extractive generators. */
function createTextDependencies(
  values: SettingValues,
  isExtractive: boolean,
): TextGenerators & { translator: Translator } {
  if (isExtractive && values.LANGUAGE_MODEL_URL === undefined)
    return { ...createExtractiveGenerators(), translator: unavailableTranslator };
  const languageModel = createLanguageModel(values);
  return {
    ...(isExtractive ? createExtractiveGenerators() : createLanguageModelGenerators(languageModel)),
    translator: createLanguageModelTranslator(languageModel),
  };
}

function createNotionSettings(values: SettingValues): NotionSettings | null {
  if (values.NOTION_CLIENT_ID === undefined) return null;
  const settings = parseSettings(notionSettingsSchema, values);
  return {
    apiUrl: 'https://api.notion.com',
    clientId: settings.NOTION_CLIENT_ID,
    clientSecret: settings.NOTION_CLIENT_SECRET,
    publicApiUrl: settings.PUBLIC_API_URL,
    returnProtocols: ['cuebook:'],
  };
}

export function createProductionDependencies(
  values: SettingValues,
  messaging: Messaging,
): Dependencies {
  const settings = parseSettings(productionSettingsSchema, values);
  return {
    ...createTextDependencies(values, settings.TEXT_GENERATOR === 'extractive'),
    speechRecognizer: createSpeechRecognizer(values),
    speechSynthesizer: createSpeechSynthesizer(values),
    storage: createS3Storage({
      url: settings.STORAGE_URL,
      bucket: settings.STORAGE_BUCKET,
      region: settings.STORAGE_REGION,
      accessKeyId: settings.STORAGE_ACCESS_KEY_ID,
      secretAccessKey: settings.STORAGE_SECRET_ACCESS_KEY,
    }),
    programs: { ffmpegPath: settings.FFMPEG_PATH, ffprobePath: settings.FFPROBE_PATH },
    videoSite: createYtDlpVideoSite({ ytDlpPath: settings.YT_DLP_PATH }),
    mailer: createSmtpMailer({ url: settings.SMTP_URL, sender: settings.MAIL_SENDER }),
    pushSender: createPlatformPushSender({
      messaging,
      apns: {
        url: settings.APNS_URL,
        teamId: settings.APNS_TEAM_ID,
        keyId: settings.APNS_KEY_ID,
        privateKey: settings.APNS_PRIVATE_KEY,
        bundleId: settings.APNS_BUNDLE_ID,
      },
    }),
    receiptVerifier: rejectingReceiptVerifier,
    notion: createNotionSettings(values),
    signInSecret: settings.SIGN_IN_SECRET,
  };
}
