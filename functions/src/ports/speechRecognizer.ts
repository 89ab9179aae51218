import type { LanguageCode, SpokenLanguage } from '@cuebook/core/languages';
import type { TimedText } from '@cuebook/core/transcript';

export interface Recognition {
  /** Null when the server names no language, or one outside the supported set. */
  language: LanguageCode | null;
  /** Times are relative to the start of the audio. */
  segments: TimedText[];
}

export interface SpeechRecognizer {
  languages: readonly LanguageCode[];
  /** `samples` is mono PCM at 16 kHz. */
  recognizeSpeech(samples: Int16Array, language: SpokenLanguage): Promise<Recognition>;
}
