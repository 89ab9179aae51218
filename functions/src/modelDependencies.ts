import { MINUTE_MS } from '@cuebook/core/time';
import { createExtractiveAnswerGenerator } from './adapters/extractiveAnswerGenerator';
import { createExtractiveCardGenerator } from './adapters/extractiveCardGenerator';
import { createExtractiveNoteGenerator } from './adapters/extractiveNoteGenerator';
import { createExtractiveScriptGenerator } from './adapters/extractiveScriptGenerator';
import { createLanguageModelAnswerGenerator } from './adapters/languageModelAnswerGenerator';
import { createLanguageModelCardGenerator } from './adapters/languageModelCardGenerator';
import { createLanguageModelNoteGenerator } from './adapters/languageModelNoteGenerator';
import { createLanguageModelScriptGenerator } from './adapters/languageModelScriptGenerator';
import { createOpenAiLanguageModel } from './adapters/openAiLanguageModel';
import { createOpenAiSpeechRecognizer } from './adapters/openAiSpeechRecognizer';
import { createOpenAiSpeechSynthesizer } from './adapters/openAiSpeechSynthesizer';
import type { Dependencies } from './context';
import type { LanguageModel } from './ports/languageModel';
import type { SpeechRecognizer } from './ports/speechRecognizer';
import type { SpeechSynthesizer } from './ports/speechSynthesizer';
import {
  languageModelSettingsSchema,
  parseSettings,
  recognitionSettingsSchema,
  synthesisSettingsSchema,
  type SettingValues,
} from './settings';

export type TextGenerators = Pick<
  Dependencies,
  'noteGenerator' | 'cardGenerator' | 'answerGenerator' | 'scriptGenerator'
>;

/** Node's `fetch` waits at most five minutes for response headers. */
const MODEL_TIMEOUT_MS = 4.5 * MINUTE_MS;

export function createLanguageModel(values: SettingValues): LanguageModel {
  const settings = parseSettings(languageModelSettingsSchema, values);
  return createOpenAiLanguageModel({
    url: settings.LANGUAGE_MODEL_URL,
    model: settings.LANGUAGE_MODEL_NAME,
    apiKey: settings.LANGUAGE_MODEL_API_KEY,
    contextTokenCount: settings.LANGUAGE_MODEL_CONTEXT_TOKENS,
    maxConcurrentRequests: settings.LANGUAGE_MODEL_CONCURRENCY,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}

export function createSpeechRecognizer(values: SettingValues): SpeechRecognizer {
  const settings = parseSettings(recognitionSettingsSchema, values);
  return createOpenAiSpeechRecognizer({
    url: settings.SPEECH_RECOGNITION_URL,
    model: settings.SPEECH_RECOGNITION_MODEL,
    apiKey: settings.SPEECH_RECOGNITION_API_KEY,
    languages: settings.SPEECH_RECOGNITION_LANGUAGES,
    autoLanguageValue: settings.SPEECH_RECOGNITION_AUTO_LANGUAGE === 'auto' ? 'auto' : null,
    maxConcurrentRequests: settings.SPEECH_RECOGNITION_CONCURRENCY,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}

export function createSpeechSynthesizer(values: SettingValues): SpeechSynthesizer {
  const settings = parseSettings(synthesisSettingsSchema, values);
  return createOpenAiSpeechSynthesizer({
    url: settings.SPEECH_SYNTHESIS_URL,
    model: settings.SPEECH_SYNTHESIS_MODEL,
    apiKey: settings.SPEECH_SYNTHESIS_API_KEY,
    languages: settings.SPEECH_SYNTHESIS_LANGUAGES,
    voices: { A: settings.SPEECH_SYNTHESIS_VOICE_A, B: settings.SPEECH_SYNTHESIS_VOICE_B },
    maxConcurrentRequests: 4,
    timeoutMs: MODEL_TIMEOUT_MS,
  });
}

export function createExtractiveGenerators(): TextGenerators {
  return {
    noteGenerator: createExtractiveNoteGenerator(),
    cardGenerator: createExtractiveCardGenerator(),
    answerGenerator: createExtractiveAnswerGenerator(),
    scriptGenerator: createExtractiveScriptGenerator(),
  };
}

export function createLanguageModelGenerators(languageModel: LanguageModel): TextGenerators {
  return {
    noteGenerator: createLanguageModelNoteGenerator(languageModel),
    cardGenerator: createLanguageModelCardGenerator(languageModel),
    answerGenerator: createLanguageModelAnswerGenerator(languageModel),
    scriptGenerator: createLanguageModelScriptGenerator(languageModel),
  };
}
