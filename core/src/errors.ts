import { z } from 'zod';

/** Each code has one user message: a short cause for list rows and a next step. */
export const ERROR_MESSAGES = {
  unsupported_host: {
    cause: "This site isn't supported yet.",
    nextStep: 'Paste a YouTube or Bilibili link, or add the file instead.',
  },
  source_unavailable: {
    cause: 'This video is private, restricted or removed.',
    nextStep: 'Check that it plays without signing in, or add the file instead.',
  },
  site_blocked: {
    cause: 'The video site is blocking our requests for now.',
    nextStep: 'Try again later, or add the file instead.',
  },
  unsupported_media: {
    cause: "This file isn't audio or video.",
    nextStep: 'Choose a file such as MP3, M4A, WAV, MP4 or MOV.',
  },
  no_audio: {
    cause: 'This video has no sound.',
    nextStep: 'Add a version that includes its audio.',
  },
  no_speech: {
    cause: "We couldn't hear anyone speaking.",
    nextStep: 'Check that the recording has voices in it.',
  },
  file_size_exceeded: {
    cause: 'This file is larger than 2 GB.',
    nextStep: 'Compress it, or add just its audio.',
  },
  duration_exceeded: {
    cause: 'This is longer than 5 hours.',
    nextStep: 'Split it into shorter parts and add each one.',
  },
  quota_exceeded: {
    cause: "You don't have enough minutes left this month.",
    nextStep: 'Upgrade, or try again when your minutes reset.',
  },
  language_unsupported: {
    cause: "This language isn't available.",
    nextStep: 'Choose another language.',
  },
  invalid_subtitles: {
    cause: "We couldn't use these subtitles.",
    nextStep: 'Attach the SRT or VTT file that belongs to this recording.',
  },
  upload_refused: {
    cause: "The upload didn't go through.",
    nextStep: 'Tap Retry to send the rest.',
  },
  processing_failed: {
    cause: 'Something went wrong on our side.',
    nextStep: 'Try again. Nothing was charged.',
  },
  podcast_limit_reached: {
    cause: "You've used this month's free podcasts.",
    nextStep: 'Upgrade for unlimited podcasts.',
  },
  chat_limit_reached: {
    cause: "You've used today's free questions.",
    nextStep: 'Upgrade for unlimited questions, or ask again tomorrow.',
  },
  pro_required: { cause: 'This is part of Cuebook Pro.', nextStep: 'Upgrade to use it.' },
  unauthenticated: { cause: "You've been signed out.", nextStep: 'Sign in again.' },
  invalid_request: { cause: "That didn't look right.", nextStep: 'Check it and try again.' },
  not_found: {
    cause: "This isn't in your library any more.",
    nextStep: 'It may have been deleted.',
  },
  not_ready: { cause: "These notes aren't ready yet.", nextStep: 'Try again when they are.' },
  rate_limited: { cause: 'Too many tries.', nextStep: 'Wait a few minutes and try again.' },
  service_unavailable: {
    cause: "We can't reach Cuebook right now.",
    nextStep: 'Check your connection and try again.',
  },
} as const satisfies Record<string, { cause: string; nextStep: string }>;

export type ErrorCode = keyof typeof ERROR_MESSAGES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_MESSAGES) as ErrorCode[]);

/** The JSON body of every API error response. */
export const errorResponseSchema = z.object({
  errorCode: errorCodeSchema,
  message: z.string(),
  userMessage: z.string().optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/**
 * An expected failure. `message` is technical and goes to logs. `userMessage` replaces the
 * code's standard text when the cause is more specific, such as the line of a subtitle file.
 */
export class CuebookError extends Error {
  readonly code: ErrorCode;
  readonly userMessage: string | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: { userMessage?: string; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'CuebookError';
    this.code = code;
    this.userMessage = options.userMessage;
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is CuebookError {
  return error instanceof CuebookError && codes.includes(error.code);
}

export function formatErrorCode(code: ErrorCode): string {
  return `${ERROR_MESSAGES[code].cause} ${ERROR_MESSAGES[code].nextStep}`;
}

/** The text to show a user for any thrown value. */
export function getUserMessage(error: unknown): string {
  if (!(error instanceof CuebookError)) return 'Something went wrong. Please try again.';
  return error.userMessage ?? formatErrorCode(error.code);
}
