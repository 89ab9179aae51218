import { z } from 'zod';

const httpsUrlSchema = z.url({ protocol: /^https$/, error: 'must be an https:// URL' });

/** The production settings, which `app.config.ts` copies from the build environment. */
const settingsSchema = z.object({
  API_URL: httpsUrlSchema,
  TERMS_URL: httpsUrlSchema,
  PRIVACY_URL: httpsUrlSchema,
  FIREBASE_API_KEY: z.string().min(1),
  FIREBASE_PROJECT_ID: z.string().min(1),
  GOOGLE_WEB_CLIENT_ID: z.string().min(1),
  GOOGLE_IOS_CLIENT_ID: z.string().min(1),
});
export type AppSettings = z.infer<typeof settingsSchema>;

export const SETTING_NAMES = Object.keys(settingsSchema.shape);

export function parseAppSettings(values: unknown): AppSettings {
  const result = settingsSchema.safeParse(values);
  if (!result.success) throw new Error(`Invalid app settings:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}
