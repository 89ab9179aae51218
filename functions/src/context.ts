import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { AnswerGenerator } from './ports/answerGenerator';
import type { CardGenerator } from './ports/cardGenerator';
import type { Mailer } from './ports/mailer';
import type { NoteGenerator } from './ports/noteGenerator';
import type { NotionSettings } from './ports/notion';
import type { ObjectStorage } from './ports/objectStorage';
import type { PushSender } from './ports/pushSender';
import type { ReceiptVerifier } from './ports/receiptVerifier';
import type { ScriptGenerator } from './ports/scriptGenerator';
import type { SpeechRecognizer } from './ports/speechRecognizer';
import type { SpeechSynthesizer } from './ports/speechSynthesizer';
import type { TaskQueue } from './ports/taskQueue';
import type { Translator } from './ports/translator';
import type { VideoSite } from './ports/videoSite';

export interface MediaPrograms {
  ffmpegPath: string;
  ffprobePath: string;
}

/** What an entry point chooses. */
export interface Dependencies {
  storage: ObjectStorage;
  programs: MediaPrograms;
  videoSite: VideoSite;
  speechRecognizer: SpeechRecognizer;
  speechSynthesizer: SpeechSynthesizer;
  translator: Translator;
  noteGenerator: NoteGenerator;
  cardGenerator: CardGenerator;
  answerGenerator: AnswerGenerator;
  scriptGenerator: ScriptGenerator;
  mailer: Mailer;
  pushSender: PushSender;
  receiptVerifier: ReceiptVerifier;
  /** Null when the operator has registered no Notion integration. */
  notion: NotionSettings | null;
  /** The HMAC key for sign-in codes. */
  signInSecret: string;
}

/** The first parameter of every use case. */
export interface ServerContext extends Dependencies {
  firestore: Firestore;
  auth: Auth;
  taskQueue: TaskQueue;
  getNowMs(): number;
}
