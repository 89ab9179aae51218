import { error as writeError } from 'firebase-functions/logger';

/** Errors of ffmpeg and HTTP clients quote URLs, whose query strings hold signatures. */
function removeQueryStrings(text: string): string {
  return text.replace(/(https?:\/\/[^\s?]+)\?\S+/g, '$1');
}

function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const description = error.stack ?? error.message;
  return error.cause ? `${description}\nCaused by: ${describeError(error.cause)}` : description;
}

/** `identifiers` holds IDs only, never user content. */
export function logError(
  message: string,
  error: unknown,
  identifiers: Record<string, string | number>,
): void {
  writeError(message, { ...identifiers, error: removeQueryStrings(describeError(error)) });
}
