import {
  addLinkEndpoint,
  completeUploadEndpoint,
  listMissingPartsEndpoint,
  startUploadEndpoint,
} from '@cuebook/core/api/sources';
import { UPLOAD_PART_SIZE_BYTES } from '@cuebook/core/limits';
import { getSourcePath } from '@cuebook/core/paths';
import { createExtractiveNoteGenerator } from '@cuebook/functions/adapters/extractiveNoteGenerator';
import { readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import { pipelineModule } from '@cuebook/functions/modules/pipeline/module';
import { sourcesModule } from '@cuebook/functions/modules/sources/module';
import { translationModule } from '@cuebook/functions/modules/translation/module';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { afterEach, beforeEach, expect, vi } from 'vitest';
import { createRecordingPushSender } from '../../standIns/push/recordingPushSender';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { createRecognition } from './mockSpeech';
import { startTestServer } from './testServer';

const DEFAULT_OPTIONS = {
  sourceLang: 'auto',
  targetLang: null,
  speakerCount: null,
  collectionId: null,
};

export const VIDEO_URL = 'https://www.youtube.com/watch?v=Rivers00001';

function createMockDependencies() {
  return {
    speechRecognizer: {
      languages: ['en', 'es'],
      recognizeSpeech: vi.fn(async (samples) => createRecognition(samples)),
    },
    translator: {
      languages: ['en', 'es'],
      translateSegments: async ({ segments, targetLanguage }) =>
        Object.fromEntries(segments.map(({ id, text }) => [id, `${targetLanguage}: ${text}`])),
    },
    videoSite: {
      resolveShortLink: vi.fn(),
      getMetadata: vi.fn(async () => ({
        title: 'How rivers build land',
        channel: 'Earth science',
        thumbnailUrl: null,
        durationSec: 8,
        chapters: [],
      })),
      getCaptions: vi.fn(async () => null),
      downloadTrack: vi.fn(() => Readable.from([])),
    },
    noteGenerator: createExtractiveNoteGenerator(),
    pushSender: createRecordingPushSender(),
  };
}

/** The API calls of one account, made as the phone makes them. */
function createClient(server, account) {
  const { context } = server;
  const { userId, callApi } = account;
  const getAddress = (sourceId) => ({ userId, sourceId });

  const startUpload = (fields = {}) =>
    callApi(startUploadEndpoint, {
      ...DEFAULT_OPTIONS,
      sourceId: randomUUID(),
      kind: 'file',
      title: 'Rivers',
      mimeType: 'application/octet-stream',
      sizeBytes: 1000,
      durationSec: null,
      subtitles: null,
      ...fields,
    });

  async function sendPart(bytes, { partNumber, url }) {
    const offset = (partNumber - 1) * UPLOAD_PART_SIZE_BYTES;
    const body = bytes.subarray(offset, offset + UPLOAD_PART_SIZE_BYTES);
    const response = await fetch(url, { method: 'PUT', body });
    if (!response.ok) throw new Error(`Part ${partNumber} got status ${response.status}`);
  }

  async function sendMissingParts(mediaKey, bytes) {
    const { parts } = await callApi(listMissingPartsEndpoint, { mediaKey });
    for (const part of parts) await sendPart(bytes, part);
  }

  /** Resolves to the ID of the queued source. */
  async function addFile(bytes, fields = {}) {
    const { source, mediaKey } = await startUpload({ sizeBytes: bytes.length, ...fields });
    await sendMissingParts(mediaKey, bytes);
    await callApi(completeUploadEndpoint, { mediaKey });
    return source.id;
  }

  const readSource = async (sourceId) =>
    (await context.firestore.doc(getSourcePath(getAddress(sourceId))).get()).data();

  const listSources = async () =>
    (await context.firestore.collection(`users/${userId}/sources`).get()).docs.map((document) =>
      document.data(),
    );

  return {
    ...account,
    startUpload,
    sendPart,
    sendMissingParts,
    addFile,
    readSource,
    async addLink(fields = {}) {
      const request = { ...DEFAULT_OPTIONS, sourceId: randomUUID(), text: VIDEO_URL, ...fields };
      return (await callApi(addLinkEndpoint, request)).source;
    },
    /** Resolves to the source after every task has run. */
    async processFile(bytes, fields) {
      const sourceId = await addFile(bytes, fields);
      await server.taskQueue.runAllTasks();
      return readSource(sourceId);
    },
    async readContent(sourceId) {
      const content = await readSourceContent(context, getAddress(sourceId));
      return { ...content, segments: content.segmentPages.flatMap((page) => page.segments) };
    },
    readUsedMinutes: async () => (await account.readUser()).minutesUsedThisMonth,
    listSources,
    /** Expects `request` to fail with `code` and to leave no source and no object. */
    async expectRefusal(request, code) {
      await expect(request).rejects.toMatchObject({ code });
      expect(await listSources()).toEqual([]);
      expect(await context.storage.listKeys('users/')).toEqual([]);
    },
    /** The source's object keys, without their common prefix. */
    async listObjects(sourceId) {
      const prefix = `${getSourcePath(getAddress(sourceId))}/`;
      return (await context.storage.listKeys(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/**
 * Gives each test of the file a new server with disk storage, mock model servers and video site,
 * and a free account. The returned object's fields are replaced before each test.
 */
export function usePipelineServer() {
  const fixture = {};

  beforeEach(async () => {
    const storageServer = await startTemporaryStorage();
    const server = await startTestServer([sourcesModule, pipelineModule, translationModule], {
      ...createMockDependencies(),
      storage: storageServer.storage,
    });
    const { context, taskQueue } = server;
    const createUserClient = async (userFields) =>
      createClient(server, await server.createAccount(userFields));
    Object.assign(fixture, {
      server,
      storageServer,
      context,
      taskQueue,
      createClient: createUserClient,
      client: await createUserClient(),
      /** Runs tasks until `step` is the next one. `chunk` stands for any audio chunk. */
      async runUntilStep(step) {
        const isStep = ({ payload }) =>
          step === 'chunk' ? typeof payload.step === 'number' : payload.step === step;
        while (!isStep(taskQueue.pendingTasks[0])) await taskQueue.runNextTask();
      },
      /** Moves the server's clock forward and runs the scheduled jobs. */
      async sweepAfter(elapsedMs) {
        const nowMs = context.getNowMs() + elapsedMs;
        context.getNowMs = () => nowMs;
        for (const job of sourcesModule.scheduledJobs) await job.handle(context);
      },
    });
  });

  afterEach(() => Promise.all([fixture.server.stop(), fixture.storageServer.stop()]));

  return fixture;
}

/** The paths of all existing documents below `reference`, at any depth. */
export async function listDocumentPaths(reference) {
  const paths = [];
  for (const collection of await reference.listCollections()) {
    for (const document of await collection.listDocuments()) {
      if ((await document.get()).exists) paths.push(document.path);
      paths.push(...(await listDocumentPaths(document)));
    }
  }
  return paths;
}
