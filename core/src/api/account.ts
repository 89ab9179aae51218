import { z } from 'zod';
import { emailSchema, signInCodeSchema } from '../signIn';
import { defineEndpoint, emptySchema } from './endpoint';

/** The answer is the same for known and unknown addresses. */
export const requestCodeEndpoint = defineEndpoint(
  '/sign-in/request-code',
  z.object({ email: emailSchema }),
  emptySchema,
);

/** `expired` also covers a code that was used, and an address for which none was requested. */
export const verifyCodeEndpoint = defineEndpoint(
  '/sign-in/verify-code',
  z.object({ email: emailSchema, code: signInCodeSchema }),
  z.discriminatedUnion('status', [
    z.object({ status: z.literal('verified'), customToken: z.string() }),
    z.object({ status: z.literal('incorrect'), remainingAttemptCount: z.number() }),
    z.object({ status: z.literal('expired') }),
  ]),
);
export type CodeVerification = z.infer<typeof verifyCodeEndpoint.response>;

/** Idempotent. Creates the user document after an Apple or Google sign-in. */
export const initializeAccountEndpoint = defineEndpoint(
  '/account/initialize',
  emptySchema,
  emptySchema,
);

export const DELETE_CONFIRMATION = 'DELETE';

export const deleteAccountEndpoint = defineEndpoint(
  '/account/delete',
  z.object({ confirmation: z.literal(DELETE_CONFIRMATION) }),
  emptySchema,
);
