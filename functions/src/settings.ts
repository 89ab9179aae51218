import { LANGUAGE_CODES, languageCodeSchema } from '@cuebook/core/languages';
import { z } from 'zod';

const textSchema = z.string().min(1);
const countSchema = z.coerce.number().int().min(1);
const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

/** A comma-separated list of language codes; all 22 by default. */
const languageListSchema = z
  .string()
  .transform((list) => list.split(',').map((code) => code.trim()))
  .pipe(z.array(languageCodeSchema))
  .default(LANGUAGE_CODES);

export const languageModelSettingsSchema = z.object({
  LANGUAGE_MODEL_URL: z.url(),
  LANGUAGE_MODEL_NAME: textSchema,
  LANGUAGE_MODEL_API_KEY: textSchema.optional(),
  LANGUAGE_MODEL_CONTEXT_TOKENS: countSchema.min(4096).default(4096),
  LANGUAGE_MODEL_CONCURRENCY: countSchema.default(4),
});

export const recognitionSettingsSchema = z.object({
  SPEECH_RECOGNITION_URL: z.url(),
  SPEECH_RECOGNITION_MODEL: textSchema.default('whisper-1'),
  SPEECH_RECOGNITION_API_KEY: textSchema.optional(),
  SPEECH_RECOGNITION_LANGUAGES: languageListSchema,
  /** How a request asks for language detection: whisper.cpp needs `auto`, other servers no field. */
  SPEECH_RECOGNITION_AUTO_LANGUAGE: z.enum(['auto', 'omit']).default('auto'),
  SPEECH_RECOGNITION_CONCURRENCY: countSchema.default(3),
});

export const synthesisSettingsSchema = z.object({
  SPEECH_SYNTHESIS_URL: z.url(),
  SPEECH_SYNTHESIS_MODEL: textSchema,
  SPEECH_SYNTHESIS_API_KEY: textSchema.optional(),
  SPEECH_SYNTHESIS_LANGUAGES: languageListSchema,
  SPEECH_SYNTHESIS_VOICE_A: textSchema,
  SPEECH_SYNTHESIS_VOICE_B: textSchema,
});

export const notionSettingsSchema = z.object({
  NOTION_CLIENT_ID: textSchema,
  NOTION_CLIENT_SECRET: textSchema,
  PUBLIC_API_URL: httpsUrlSchema,
});

function isEncryptedSmtpUrl(url: string): boolean {
  const parsedUrl = URL.parse(url);
  return (
    parsedUrl?.protocol === 'smtps:' ||
    (parsedUrl?.protocol === 'smtp:' && parsedUrl.searchParams.get('requireTLS') === 'true')
  );
}

export const productionSettingsSchema = z.object({
  ...recognitionSettingsSchema.shape,
  ...synthesisSettingsSchema.shape,
  SPEECH_RECOGNITION_URL: httpsUrlSchema,
  SPEECH_SYNTHESIS_URL: httpsUrlSchema,
  TEXT_GENERATOR: z.enum(['languageModel', 'extractive']).default('languageModel'),
  LANGUAGE_MODEL_URL: httpsUrlSchema.optional(),
  STORAGE_URL: httpsUrlSchema,
  STORAGE_BUCKET: textSchema,
  STORAGE_REGION: textSchema.default('auto'),
  STORAGE_ACCESS_KEY_ID: textSchema,
  STORAGE_SECRET_ACCESS_KEY: textSchema,
  SMTP_URL: z
    .string()
    .refine(isEncryptedSmtpUrl, 'must be smtps://, or smtp:// with requireTLS=true'),
  MAIL_SENDER: textSchema,
  SIGN_IN_SECRET: z.string().min(32),
  APNS_URL: httpsUrlSchema.default('https://api.push.apple.com'),
  APNS_TEAM_ID: textSchema,
  APNS_KEY_ID: textSchema,
  APNS_PRIVATE_KEY: textSchema,
  APNS_BUNDLE_ID: textSchema.default('app.cuebook'),
  FFMPEG_PATH: textSchema.default('ffmpeg'),
  FFPROBE_PATH: textSchema.default('ffprobe'),
  YT_DLP_PATH: textSchema.default('yt-dlp'),
});

export type SettingValues = Record<string, string | undefined>;

/** The error names each missing or invalid setting, and never quotes a value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  values: SettingValues,
): z.output<Schema> {
  const result = schema.safeParse(values);
  if (!result.success) throw new Error(`Invalid settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}
