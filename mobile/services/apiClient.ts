import type { Endpoint } from '@cuebook/core/api/endpoint';
import { CuebookError, errorResponseSchema } from '@cuebook/core/errors';
import axios, { isAxiosError } from 'axios';
import { FirebaseError } from 'firebase/app';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;

export interface CallOptions {
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Rejects with a `CuebookError`; its code is `service_unavailable` when the server gave no answer. */
export interface ApiClient {
  call<Request extends z.ZodType, Response extends z.ZodType>(
    endpoint: Endpoint<Request, Response>,
    request: z.input<Request>,
    options?: CallOptions,
  ): Promise<z.output<Response>>;
}

function toCuebookError(error: unknown, path: string): CuebookError {
  const body = errorResponseSchema.safeParse(
    isAxiosError(error) ? error.response?.data : undefined,
  ).data;
  if (body)
    return new CuebookError(body.errorCode, body.message, { userMessage: body.userMessage });
  const isTokenRefused =
    error instanceof FirebaseError && error.code !== 'auth/network-request-failed';
  return new CuebookError(
    isTokenRefused ? 'unauthenticated' : 'service_unavailable',
    `POST ${path} got no API response`,
    { cause: error },
  );
}

/** Without `getIdToken`, calls are anonymous. */
export function createApiClient(apiUrl: string, getIdToken?: () => Promise<string>): ApiClient {
  return {
    async call(endpoint, request, { timeoutMs = DEFAULT_TIMEOUT_MS, signal } = {}) {
      let body: unknown;
      try {
        const headers = getIdToken ? { Authorization: `Bearer ${await getIdToken()}` } : {};
        body = (
          await axios.post(apiUrl + endpoint.path, request, { headers, timeout: timeoutMs, signal })
        ).data;
      } catch (error) {
        throw toCuebookError(error, endpoint.path);
      }
      return endpoint.response.parse(body);
    },
  };
}
