import { z } from 'zod';

/** One API call: a POST of JSON to `path`. The server and the app both parse with these schemas. */
export interface Endpoint<
  Request extends z.ZodType = z.ZodType,
  Response extends z.ZodType = z.ZodType,
> {
  path: string;
  request: Request;
  response: Response;
}

export function defineEndpoint<Request extends z.ZodType, Response extends z.ZodType>(
  path: string,
  request: Request,
  response: Response,
): Endpoint<Request, Response> {
  return { path, request, response };
}

export const emptySchema = z.object({});
