import { z } from 'zod';
import { entryKindSchema } from '../search/document';
import { searchPageSchema } from '../search/results';
import { defineEndpoint } from './endpoint';

export const MAX_QUERY_LENGTH = 200;
const MAX_OFFSET = 10_000;

const searchRequestSchema = z.object({
  query: z.string().max(MAX_QUERY_LENGTH),
  /** Null searches every kind of text. */
  kind: entryKindSchema.nullable().default(null),
  /** The `nextOffset` of the previous page. */
  offset: z.number().int().min(0).max(MAX_OFFSET).default(0),
});
export type SearchRequest = z.infer<typeof searchRequestSchema>;

export const searchEndpoint = defineEndpoint(
  '/search/query',
  searchRequestSchema,
  searchPageSchema,
);
