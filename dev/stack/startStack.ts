import { DAY_MS, SECOND_MS } from '@cuebook/core/time';
import type { ObjectStorage } from '@cuebook/functions/ports/objectStorage';
import type { SettingValues } from '@cuebook/functions/settings';
import type { BuildContext } from 'esbuild';
import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSampleLibrary, SAMPLE_VIDEO_ID, type Sample } from '../samples/sampleLibrary';
import { startMailServer, type ReceivedMail } from '../standIns/mail/mailServer';
import { startNotionServer } from '../standIns/notion/notionServer';
import { startPrinterServer } from '../standIns/printer/printerServer';
import { startRecognizerServer } from '../standIns/recognizer/recognizerServer';
import { startStorageServer } from '../standIns/storage/storageServer';
import { startVoiceServer } from '../standIns/voices/voiceServer';
import { bundleDevFunctions } from './bundleDevFunctions';
import { startEmulators } from './emulators';
import { SAMPLE_DIRECTORY } from './paths';
import { LOOPBACK_HOST, PROJECT_ID, type StackAddresses } from './stackAddresses';

export interface StackOptions {
  directory: string;
  /** The address of the servers that the phone contacts. */
  host?: string;
  isPersistent?: boolean;
  modelSettings?: SettingValues;
  onMail?(mail: ReceivedMail): void;
  onLogLine?(line: string): void;
}

export interface Stack {
  addresses: StackAddresses;
  functionsBundle: BuildContext;
  stop(): Promise<void>;
}

async function storeSampleVideo(
  storage: ObjectStorage,
  samples: Sample[],
): Promise<StackAddresses['sampleVideo']> {
  const key = 'samples/lecture.mp4';
  const lecture = samples.find(({ video }) => video?.videoId === SAMPLE_VIDEO_ID);
  if (!lecture) throw new Error(`No sample has the video ID ${SAMPLE_VIDEO_ID}`);
  await storage.putObject(key, createReadStream(lecture.mediaPath), lecture.mimeType);
  return {
    videoId: SAMPLE_VIDEO_ID,
    url: await storage.signReadUrl(key, (7 * DAY_MS) / SECOND_MS),
  };
}

/** Starts the stand-in servers and the emulators with the dev functions, on free ports. */
export async function startStack({
  directory,
  host = LOOPBACK_HOST,
  isPersistent = false,
  modelSettings = {},
  onMail,
  onLogLine,
}: StackOptions): Promise<Stack> {
  const stopFunctions: (() => Promise<void>)[] = [];
  async function stop(): Promise<void> {
    for (const stopPart of stopFunctions.splice(0).reverse()) await stopPart();
  }
  async function trackServer<Server extends { stop(): Promise<void> }>(
    starting: Promise<Server>,
  ): Promise<Server> {
    const server = await starting;
    stopFunctions.push(() => server.stop());
    return server;
  }

  try {
    await mkdir(directory, { recursive: true });
    const samples = await generateSampleLibrary(SAMPLE_DIRECTORY);
    const internalAddress = { host: LOOPBACK_HOST, port: 0 };
    const storageOptions = {
      directory: join(directory, 'storage'),
      secret: randomBytes(32).toString('hex'),
    };
    const storage = await trackServer(startStorageServer({ host, port: 0, ...storageOptions }));
    const notion = await trackServer(
      startNotionServer({ host, port: 0, statePath: join(directory, 'notion.json') }),
    );
    const printer = await trackServer(startPrinterServer({ host, port: 0 }));
    const mailLogPath = join(directory, 'mail.jsonl');
    const mail = await trackServer(
      startMailServer({ ...internalAddress, onMail, logPath: mailLogPath }),
    );
    const recognizer = await trackServer(startRecognizerServer(internalAddress));
    const voices = await trackServer(startVoiceServer(internalAddress));

    const ports = { auth: await getPort(), firestore: await getPort(), functions: await getPort() };
    const apiUrl = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1/cuebook-api`;
    const functionsBundle = await bundleDevFunctions(join(directory, 'functions'), {
      storage: { ...storageOptions, publicUrl: storage.url },
      smtpUrl: mail.url,
      recognizerUrl: recognizer.url,
      voiceUrl: voices.url,
      notionUrl: notion.url,
      apiUrl,
      samples,
      modelSettings,
    });
    stopFunctions.push(() => functionsBundle.dispose());
    stopFunctions.push(await startEmulators({ directory, host, ports, isPersistent, onLogLine }));

    const sampleVideo = await storeSampleVideo(storage.storage, samples);
    return {
      addresses: {
        host,
        authPort: ports.auth,
        firestorePort: ports.firestore,
        apiUrl,
        notionUrl: notion.url,
        printerUrl: printer.url,
        mailLogPath,
        sampleVideo,
      },
      functionsBundle,
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}
