import { z } from 'zod';
import { defineEndpoint, emptySchema } from './endpoint';

/** The Android notification channel. The app creates it and the server addresses it. */
export const PROCESSING_CHANNEL_ID = 'processing';

/** An APNs token on iOS, an FCM token on Android. The APNs token becomes part of a URL path. */
export const pushDeviceSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.literal('ios'), token: z.string().regex(/^[0-9a-f]{16,512}$/i) }),
  z.object({ platform: z.literal('android'), token: z.string().regex(/^[!-~]{16,4096}$/) }),
]);
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** Idempotent. A device belongs to the account that registered it last. */
export const registerDeviceEndpoint = defineEndpoint(
  '/devices/register',
  pushDeviceSchema,
  emptySchema,
);

export const unregisterDeviceEndpoint = defineEndpoint(
  '/devices/unregister',
  pushDeviceSchema,
  emptySchema,
);
