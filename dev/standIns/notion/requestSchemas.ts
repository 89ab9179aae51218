import { z } from 'zod';

// Notion's documented request limits, for the block types that Cuebook writes.
export const MAX_BODY_SIZE_BYTES = 500_000;
export const MAX_FILE_SIZE_BYTES = 5 * 1024 ** 2;
const MAX_ARRAY_LENGTH = 100;
const MAX_TEXT_LENGTH = 2000;

const TEXT_COLORS = ['gray', 'brown', 'orange', 'yellow', 'green', 'blue', 'purple', 'pink', 'red'];

export const TEXT_BLOCK_TYPES = [
  'heading_1',
  'heading_2',
  'paragraph',
  'quote',
  'bulleted_list_item',
  'to_do',
] as const;

const richTextSchema = z
  .array(
    z.strictObject({
      text: z.strictObject({
        content: z.string().max(MAX_TEXT_LENGTH),
        link: z.strictObject({ url: z.url({ protocol: /^https?$/ }).max(2000) }).optional(),
      }),
      annotations: z
        .strictObject({
          bold: z.boolean().optional(),
          color: z.enum(TEXT_COLORS.flatMap((color) => [color, `${color}_background`])).optional(),
        })
        .optional(),
    }),
  )
  .max(MAX_ARRAY_LENGTH);
export type RichText = z.infer<typeof richTextSchema>;

export interface BlockContent {
  type: (typeof TEXT_BLOCK_TYPES)[number] | 'image' | 'child_page';
  richText: RichText;
  isChecked?: boolean;
  uploadId?: string;
}

/** Nested `children` are refused: Cuebook sends none, and this server does not implement them. */
const textBlockSchema = z
  .partialRecord(
    z.enum(TEXT_BLOCK_TYPES),
    z.strictObject({ rich_text: richTextSchema, checked: z.boolean().optional() }),
  )
  .transform((block) =>
    TEXT_BLOCK_TYPES.flatMap((type): BlockContent[] =>
      block[type]
        ? [{ type, richText: block[type].rich_text, isChecked: block[type].checked }]
        : [],
    ),
  )
  .pipe(z.tuple([z.custom<BlockContent>()]))
  .transform(([content]) => content);

const imageBlockSchema = z
  .strictObject({
    image: z.strictObject({
      type: z.literal('file_upload'),
      file_upload: z.strictObject({ id: z.uuid() }),
      caption: richTextSchema,
    }),
  })
  .transform(({ image }): BlockContent => ({
    type: 'image',
    richText: image.caption,
    uploadId: image.file_upload.id,
  }));

export const updateBlockSchema = textBlockSchema;

export const appendBlocksSchema = z.strictObject({
  children: z.array(z.union([textBlockSchema, imageBlockSchema])).max(MAX_ARRAY_LENGTH),
  position: z
    .discriminatedUnion('type', [
      z.strictObject({ type: z.enum(['start', 'end']) }),
      z.strictObject({ type: z.literal('after_block'), after_block: z.object({ id: z.uuid() }) }),
    ])
    .default({ type: 'end' }),
});

export const updatePageSchema = z.strictObject({
  properties: z.strictObject({ title: z.strictObject({ title: richTextSchema }) }),
});

export const createPageSchema = updatePageSchema.extend({
  parent: z.strictObject({ page_id: z.uuid() }),
});

export const paginationSchema = z.object({
  start_cursor: z.string().optional(),
  page_size: z.coerce.number().int().min(1).max(MAX_ARRAY_LENGTH).default(MAX_ARRAY_LENGTH),
});

export const searchSchema = paginationSchema.extend({ query: z.string().default('') });
