import type { SourceAddress } from '@cuebook/core/paths';
import { visualFrameSchema } from '@cuebook/core/visuals';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import { getWorkPrefix } from './objectKeys';

/** A JSON object in storage that passes a result from one step to a later one. */
interface WorkFile<Content> {
  name: string;
  schema: z.ZodType<Content>;
}

const intervalSchema = z.object({ startMs: z.number(), endMs: z.number() });

const sentencesSchema = z.array(
  intervalSchema.extend({ text: z.string(), speakerName: z.string().optional() }),
);

export const ATTACHED_SUBTITLES_FILE = { name: 'attached-subtitles.json', schema: sentencesSchema };

export const CAPTIONS_FILE = { name: 'captions.json', schema: sentencesSchema };

/** The captured frames with the times at which each is on screen. */
export const FRAMES_FILE = {
  name: 'frames.json',
  schema: z.array(visualFrameSchema.extend({ intervals: z.array(intervalSchema) })),
};

export function writeWorkFile<Content>(
  context: ServerContext,
  address: SourceAddress,
  file: WorkFile<Content>,
  content: Content,
): Promise<void> {
  const body = Buffer.from(JSON.stringify(content));
  return context.storage.putObject(getWorkPrefix(address) + file.name, body, 'application/json');
}

export async function readWorkFile<Content>(
  context: ServerContext,
  address: SourceAddress,
  file: WorkFile<Content>,
): Promise<Content> {
  const body = await context.storage.getObject(getWorkPrefix(address) + file.name);
  return file.schema.parse(JSON.parse(new TextDecoder().decode(body)));
}
