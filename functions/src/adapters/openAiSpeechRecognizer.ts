import { parseLanguage, type LanguageCode, type SpokenLanguage } from '@cuebook/core/languages';
import { SECOND_MS } from '@cuebook/core/time';
import { z } from 'zod';
import { SAMPLE_RATE_HZ } from '../analysis/speech/samples';
import { encodeWav } from '../media/wav';
import type { Recognition, SpeechRecognizer } from '../ports/speechRecognizer';
import { createModelServer, parseModelJson, type ModelServerOptions } from './modelServer';

/** whisper.cpp otherwise cuts segments at 60 characters, even inside a word. */
const MAX_SEGMENT_LENGTH = 1000;
/** Annotations such as `[BLANK_AUDIO]` and `[Music]`, and special tokens such as `<|en|>`. */
const ANNOTATION_PATTERN = /\[[^\]]{0,40}\]|<\|[^|]{0,40}\|>/g;

export interface SpeechRecognizerOptions extends ModelServerOptions {
  model: string;
  languages: readonly LanguageCode[];
  /**
   * The `language` value that requests detection. whisper.cpp needs `auto`, because it assumes
   * English otherwise. Servers that follow OpenAI reject that value and need null: no field.
   */
  autoLanguageValue: string | null;
}

const transcriptionSchema = z.object({
  language: z.string().nullish(),
  segments: z.array(z.object({ start: z.number(), end: z.number(), text: z.string() }), {
    error: 'Expected timestamped segments; the server must support response_format verbose_json',
  }),
});

function convertTranscription(transcription: z.infer<typeof transcriptionSchema>): Recognition {
  const segments = transcription.segments.map(({ start, end, text }) => {
    const startMs = Math.max(0, Math.round(start * SECOND_MS));
    return {
      startMs,
      endMs: Math.max(Math.round(end * SECOND_MS), startMs + 1),
      text: text.replace(ANNOTATION_PATTERN, '').replace(/\s+/g, ' ').trim(),
    };
  });
  return {
    language: parseLanguage(transcription.language ?? ''),
    segments: segments.filter(({ text }) => text !== ''),
  };
}

/** Posts to `<url>/audio/transcriptions`. */
export function createOpenAiSpeechRecognizer(options: SpeechRecognizerOptions): SpeechRecognizer {
  const server = createModelServer(options);

  function createForm(samples: Int16Array, language: SpokenLanguage): FormData {
    const form = new FormData();
    const audio = new Blob([encodeWav(samples, SAMPLE_RATE_HZ)], { type: 'audio/wav' });
    form.set('file', audio, 'audio.wav');
    form.set('model', options.model);
    form.set('response_format', 'verbose_json');
    form.set('max_len', String(MAX_SEGMENT_LENGTH));
    const languageValue = language === 'auto' ? options.autoLanguageValue : language;
    if (languageValue) form.set('language', languageValue);
    return form;
  }

  return {
    languages: options.languages,
    recognizeSpeech: (samples, language) =>
      server.post('/audio/transcriptions', createForm(samples, language), async (response) =>
        convertTranscription(parseModelJson(await response.text(), transcriptionSchema)),
      ),
  };
}
