import type { z } from 'zod';

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface JsonRequest<Output> {
  messages: PromptMessage[];
  schemaName: string;
  schema: z.ZodType<Output>;
}

export interface LanguageModel {
  /** The tokens that one request may use, prompt and output together. */
  contextTokenCount: number;
  /** Retries cut-off, malformed and schema-violating output with backoff, then throws. */
  generateJson<Output>(request: JsonRequest<Output>): Promise<Output>;
  /** Yields text deltas. Throws when the stream fails or is cut off. */
  streamText(messages: PromptMessage[]): AsyncIterable<string>;
}
