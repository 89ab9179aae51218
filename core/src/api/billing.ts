import { z } from 'zod';
import { defineEndpoint, emptySchema } from './endpoint';

const MAX_RECEIPT_LENGTH = 32_000;
export const MAX_RECEIPT_COUNT = 10;

/** `payload` is the store's proof of purchase: a signed transaction or a purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  payload: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const entitlementSchema = z.object({
  id: z.string(),
  userId: z.string(),
  product: z.string(),
  active: z.boolean(),
  expiresAt: z.number().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const entitlementsSchema = z.object({ entitlements: z.array(entitlementSchema) });

/** Idempotent. Answers with all of the caller's entitlements. */
export const redeemReceiptsEndpoint = defineEndpoint(
  '/billing/redeem',
  z.object({ receipts: z.array(receiptSchema).min(1).max(MAX_RECEIPT_COUNT) }),
  entitlementsSchema,
);

export const getEntitlementsEndpoint = defineEndpoint(
  '/billing/entitlements',
  emptySchema,
  entitlementsSchema,
);
