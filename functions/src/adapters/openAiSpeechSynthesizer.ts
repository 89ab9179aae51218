import type { LanguageCode } from '@cuebook/core/languages';
import type { Voice } from '@cuebook/core/podcast';
import { z } from 'zod';
import type { SpeechSynthesizer } from '../ports/speechSynthesizer';
import {
  createModelServer,
  ModelServerError,
  parseModelJson,
  type ModelServerOptions,
} from './modelServer';

const LANGUAGE_PLACEHOLDER = '{language}';

export interface SpeechSynthesizerOptions extends ModelServerOptions {
  model: string;
  languages: readonly LanguageCode[];
  /**
   * The server's voice names. The protocol has no language field, so for servers with separate
   * voices per language, `{language}` in a name is replaced with the language code.
   */
  voices: Record<Voice, string>;
}

async function readWav(response: Response): Promise<Uint8Array> {
  const body = Buffer.from(await response.arrayBuffer());
  if (body.toString('latin1', 0, 4) === 'RIFF') return body;
  // Throws the server's own message when it sent an error object with status 200.
  if (body.toString('latin1', 0, 1) === '{') parseModelJson(body.toString(), z.unknown());
  throw new ModelServerError(`Response of ${body.length} bytes is not a WAV file`);
}

/** Posts to `<url>/audio/speech`. */
export function createOpenAiSpeechSynthesizer(
  options: SpeechSynthesizerOptions,
): SpeechSynthesizer {
  const server = createModelServer(options);
  return {
    languages: options.languages,
    synthesizeSpeech({ text, voice, language }) {
      const body = {
        model: options.model,
        input: text,
        voice: options.voices[voice].replaceAll(LANGUAGE_PLACEHOLDER, language),
        response_format: 'wav',
      };
      return server.post('/audio/speech', body, readWav);
    },
  };
}
