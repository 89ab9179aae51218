import { z } from 'zod';
import { exportOptionsSchema } from '../export/options';
import { defineEndpoint } from './endpoint';
import { sourceRequestSchema } from './sources';

const paidFormatSchema = z.enum(['word', 'html']);
export type PaidFormat = z.infer<typeof paidFormatSchema>;

/** Requires Pro. The file can exceed a function's response limit, so the answer is a signed URL. */
export const renderExportEndpoint = defineEndpoint(
  '/exports/render',
  sourceRequestSchema.extend({ format: paidFormatSchema, options: exportOptionsSchema }),
  z.object({ url: z.string() }),
);
