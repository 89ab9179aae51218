import type { LanguageCode } from '@cuebook/core/languages';
import type { Voice } from '@cuebook/core/podcast';

export interface SynthesisRequest {
  text: string;
  voice: Voice;
  language: LanguageCode;
}

export interface SpeechSynthesizer {
  languages: readonly LanguageCode[];
  /** Resolves to a WAV file, at any sample rate. */
  synthesizeSpeech(request: SynthesisRequest): Promise<Uint8Array>;
}
