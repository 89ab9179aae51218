import { EventSourceParserStream } from 'eventsource-parser/stream';
import { PassThrough } from 'node:stream';
import { z } from 'zod';
import type { JsonRequest, LanguageModel, PromptMessage } from '../ports/languageModel';
import {
  createModelServer,
  ModelServerError,
  parseModelJson,
  type ModelServerOptions,
} from './modelServer';

const COMPLETIONS_PATH = '/chat/completions';
const TEMPERATURE = 0.2;

export interface LanguageModelOptions extends ModelServerOptions {
  model: string;
  contextTokenCount: number;
}

const contentSchema = z.object({ content: z.string().nullish() });
const finishReasonSchema = z.string().nullish();

const completionSchema = z.object({
  choices: z.array(z.object({ message: contentSchema, finish_reason: finishReasonSchema })),
});

const completionChunkSchema = z.object({
  choices: z.array(
    z.object({ delta: contentSchema.optional(), finish_reason: finishReasonSchema }),
  ),
});

function assertNotTruncated(finishReason: string | null | undefined): void {
  if (finishReason === 'length') {
    throw new ModelServerError('Completion was truncated: finish_reason is "length"');
  }
}

/** Servers that ignore `response_format` can wrap the JSON in reasoning or a Markdown fence. */
function unwrapJson(content: string): string {
  return content
    .replace(/^\s*<think>.*?<\/think>/s, '')
    .trim()
    .replace(/^```(?:json)?(.*)```$/s, '$1');
}

/** Many chat templates require alternating roles, so instructions extend the last message. */
function appendInstructions(messages: PromptMessage[], instructions: string[]): PromptMessage[] {
  return messages.map((message, index) =>
    index === messages.length - 1
      ? { ...message, content: [message.content, ...instructions].join('\n\n') }
      : message,
  );
}

async function* readTextDeltas(response: Response): AsyncIterable<string> {
  const events = response.body
    ?.pipeThrough(new TextDecoderStream())
    .pipeThrough(new EventSourceParserStream());
  for await (const event of events ?? []) {
    if (event.data === '[DONE]') return;
    const [choice] = parseModelJson(event.data, completionChunkSchema).choices;
    if (choice?.delta?.content) yield choice.delta.content;
    assertNotTruncated(choice?.finish_reason);
  }
  throw new ModelServerError('Completion stream ended without the [DONE] event');
}

/** Copies the deltas until the stream ends or the reader closes `output`. */
async function copyTextDeltas(response: Response, output: PassThrough): Promise<void> {
  let hasWritten = false;
  try {
    for await (const delta of readTextDeltas(response)) {
      if (output.destroyed) return;
      output.write(delta);
      hasWritten = true;
    }
  } catch (error) {
    if (!hasWritten) throw error;
    // A retry would repeat text that the reader already has.
    throw new ModelServerError('Completion stream failed after its first delta', {
      isRetryable: false,
      cause: error,
    });
  }
}

/** A client for the OpenAI-compatible chat protocol of llama.cpp, Ollama and vLLM. */
export function createOpenAiLanguageModel(options: LanguageModelOptions): LanguageModel {
  const server = createModelServer(options);
  const commonFields = { model: options.model, temperature: TEMPERATURE };

  return {
    contextTokenCount: options.contextTokenCount,

    generateJson<Output>({ messages, schemaName, schema }: JsonRequest<Output>): Promise<Output> {
      const { $schema, ...jsonSchema } = z.toJSONSchema(schema, { io: 'input' });
      // llama.cpp constrains sampling to the schema but does not show it to the model.
      const formatInstruction = `Reply with JSON only, in this schema: ${JSON.stringify(jsonSchema)}`;
      let corrections: string[] = [];
      const createBody = (): Record<string, unknown> => ({
        ...commonFields,
        messages: appendInstructions(messages, [formatInstruction, ...corrections]),
        response_format: {
          type: 'json_schema',
          json_schema: { name: schemaName, schema: jsonSchema },
        },
      });
      return server.post(COMPLETIONS_PATH, createBody, async (response) => {
        const [choice] = parseModelJson(await response.text(), completionSchema).choices;
        try {
          assertNotTruncated(choice?.finish_reason);
          return parseModelJson(unwrapJson(choice?.message.content ?? ''), schema);
        } catch (error) {
          corrections = [
            `An earlier reply was rejected. Avoid this: ${String(error).slice(0, 300)}`,
          ];
          throw error;
        }
      });
    },

    async *streamText(messages) {
      const output = new PassThrough({ objectMode: true });
      const request = server
        .post(COMPLETIONS_PATH, { ...commonFields, messages, stream: true }, (response) =>
          copyTextDeltas(response, output),
        )
        .finally(() => output.end());
      // Marks the rejection as handled until it is awaited below, or the reader stops early.
      request.catch(() => undefined);
      yield* output;
      await request;
    },
  };
}
