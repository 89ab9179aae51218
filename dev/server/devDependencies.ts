import { createLanguageModelTranslator } from '@cuebook/functions/adapters/languageModelTranslator';
import { createSmtpMailer } from '@cuebook/functions/adapters/smtpMailer';
import { createYtDlpVideoSite } from '@cuebook/functions/adapters/ytDlp/ytDlpVideoSite';
import type { Dependencies } from '@cuebook/functions/context';
import {
  createExtractiveGenerators,
  createLanguageModel,
  createLanguageModelGenerators,
  createSpeechRecognizer,
  createSpeechSynthesizer,
} from '@cuebook/functions/modelDependencies';
import { fakeReceiptVerifier } from '../standIns/billing/fakeReceipts';
import { createNotionSettings } from '../standIns/notion/notionServer';
import { createRecordingPushSender } from '../standIns/push/recordingPushSender';
import { createStandInRecognizer } from '../standIns/recognizer/recognizerServer';
import { createDiskStorage } from '../standIns/storage/diskStorage';
import { createApertiumTranslator } from '../standIns/translator/apertiumTranslator';
import { createSampleVideoSite } from '../standIns/videoSite/sampleVideoSite';
import { createStandInSynthesizer } from '../standIns/voices/voiceServer';
import type { DevSettings } from './devSettings';

export function createDevDependencies(settings: DevSettings): Dependencies {
  const { modelSettings } = settings;
  const languageModel = modelSettings.LANGUAGE_MODEL_URL
    ? createLanguageModel(modelSettings)
    : null;
  return {
    ...(languageModel
      ? createLanguageModelGenerators(languageModel)
      : createExtractiveGenerators()),
    translator: languageModel
      ? createLanguageModelTranslator(languageModel)
      : createApertiumTranslator(),
    speechRecognizer: modelSettings.SPEECH_RECOGNITION_URL
      ? createSpeechRecognizer(modelSettings)
      : createStandInRecognizer(settings.recognizerUrl),
    speechSynthesizer: modelSettings.SPEECH_SYNTHESIS_URL
      ? createSpeechSynthesizer(modelSettings)
      : createStandInSynthesizer(settings.voiceUrl),
    storage: createDiskStorage(settings.storage),
    programs: { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' },
    videoSite: createSampleVideoSite(
      settings.samples,
      createYtDlpVideoSite({ ytDlpPath: 'yt-dlp' }),
    ),
    mailer: createSmtpMailer({ url: settings.smtpUrl, sender: 'Cuebook <sign-in@example.com>' }),
    pushSender: createRecordingPushSender(),
    receiptVerifier: fakeReceiptVerifier,
    notion: createNotionSettings(settings.notionUrl, settings.apiUrl),
    signInSecret: settings.storage.secret,
  };
}
