import { z } from 'zod';
import { idSchema } from '../ids';
import { defineEndpoint, emptySchema } from './endpoint';

export const MAX_DECK_REQUEST_COUNT = 50;

/** Starts card generation for each ready source that has no deck, or a failed one. Idempotent. */
export const requestDecksEndpoint = defineEndpoint(
  '/decks/request',
  z.object({ sourceIds: z.array(idSchema).min(1).max(MAX_DECK_REQUEST_COUNT) }),
  emptySchema,
);
