import { SECOND_MS } from '@cuebook/core/time';
import { setTimeout as delay } from 'node:timers/promises';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { z } from 'zod';

const MAX_ATTEMPTS = 4;
/** A longer `Retry-After` fails the request, so that the task queue waits instead of an instance. */
const MAX_RETRY_AFTER_MS = 60 * SECOND_MS;
const MAX_ERROR_TEXT_LENGTH = 200;

export interface ModelServerOptions {
  /** Request paths are appended to it, as in `https://models.example.com/v1`. */
  url: string;
  apiKey?: string;
  /** Per attempt, including the response body. Node's `fetch` waits at most 300 s for headers. */
  timeoutMs: number;
  /** Per function instance. */
  maxConcurrentRequests: number;
  /** Doubles with each retry. Defaults to one second. */
  initialBackoffMs?: number;
}

export class ModelServerError extends Error {
  readonly isRetryable: boolean;
  readonly retryAfterMs: number;

  constructor(
    message: string,
    options: { isRetryable?: boolean; retryAfterMs?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'ModelServerError';
    this.isRetryable = options.isRetryable ?? true;
    this.retryAfterMs = options.retryAfterMs ?? 0;
  }
}

/** Sent as multipart when it is `FormData`, otherwise as JSON. */
type RequestBody = FormData | Record<string, unknown>;

export interface ModelServer {
  /**
   * Retries network errors, timeouts, statuses 408, 429 and 5xx, and errors that `readResponse`
   * throws. A function as `body` is called before each attempt.
   */
  post<Result>(
    path: string,
    body: RequestBody | (() => RequestBody),
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result>;
}

const errorBodySchema = z.object({
  error: z.union([z.string(), z.object({ message: z.string() }).transform((body) => body.message)]),
});

/** Parses a response body or stream event. Some servers send an error object with status 200. */
export function parseModelJson<Output>(text: string, schema: z.ZodType<Output>): Output {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // The SyntaxError quotes the text, which must stay out of logs.
    throw new ModelServerError(`Response of ${text.length} characters is not valid JSON`);
  }
  const errorBody = errorBodySchema.safeParse(json);
  if (errorBody.success) {
    const errorText = errorBody.data.error.slice(0, MAX_ERROR_TEXT_LENGTH);
    throw new ModelServerError(`Model server reported an error: ${errorText}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ModelServerError(`Response violates the schema: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** The header holds either seconds or an HTTP date. */
function parseRetryAfterMs(header: string | null): number {
  if (header === null) return 0;
  const seconds = Number(header);
  const delayMs = Number.isNaN(seconds) ? Date.parse(header) - Date.now() : seconds * SECOND_MS;
  return delayMs > 0 ? delayMs : 0;
}

async function createStatusError(response: Response): Promise<ModelServerError> {
  const { status } = response;
  const errorText = (await response.text()).slice(0, MAX_ERROR_TEXT_LENGTH);
  const retryAfterMs = parseRetryAfterMs(response.headers.get('Retry-After'));
  const isTransient = status === 408 || status === 429 || status >= 500;
  return new ModelServerError(`Model server answered with status ${status}: ${errorText}`, {
    isRetryable: isTransient && retryAfterMs <= MAX_RETRY_AFTER_MS,
    retryAfterMs,
  });
}

/** The HTTP behavior shared by the language, recognition and synthesis adapters. */
export function createModelServer(options: ModelServerOptions): ModelServer {
  const limitConcurrency = pLimit(options.maxConcurrentRequests);
  const baseUrl = options.url.replace(/\/+$/, '');

  async function sendRequest<Result>(
    path: string,
    body: RequestBody,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result> {
    const isMultipart = body instanceof FormData;
    const signal = AbortSignal.timeout(options.timeoutMs);
    try {
      const response = await fetch(baseUrl + path, {
        method: 'POST',
        headers: {
          ...(!isMultipart && { 'Content-Type': 'application/json' }),
          ...(options.apiKey && { Authorization: `Bearer ${options.apiKey}` }),
        },
        body: isMultipart ? body : JSON.stringify(body),
        // A redirect could send the user's content to another host or over plain HTTP.
        redirect: 'manual',
        signal,
      });
      if (!response.ok) throw await createStatusError(response);
      return await readResponse(response);
    } catch (error) {
      if (error instanceof ModelServerError) throw error;
      const reason = signal.aborted ? `exceeded timeoutMs ${options.timeoutMs}` : 'failed';
      throw new ModelServerError(`Model server request to "${path}" ${reason}`, { cause: error });
    }
  }

  return {
    post: (path, body, readResponse) =>
      // A request keeps its slot while it backs off, which lowers the load on a busy server.
      limitConcurrency(() =>
        pRetry(() => sendRequest(path, typeof body === 'function' ? body() : body, readResponse), {
          retries: MAX_ATTEMPTS - 1,
          minTimeout: options.initialBackoffMs ?? SECOND_MS,
          randomize: true,
          async shouldRetry({ error }) {
            if (!(error instanceof ModelServerError && error.isRetryable)) return false;
            await delay(error.retryAfterMs);
            return true;
          },
        }),
      ),
  };
}
