import { CuebookError } from '../errors';

export function createSubtitleError(message: string, userMessage: string): CuebookError {
  return new CuebookError('invalid_subtitles', message, { userMessage });
}
