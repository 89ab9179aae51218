import { generatePodcastEndpoint } from '@cuebook/core/api/podcast';
import { getSourcePath } from '@cuebook/core/paths';
import { DAY_MS, findIndexAtTime } from '@cuebook/core/time';
import { createExtractiveScriptGenerator } from '@cuebook/functions/adapters/extractiveScriptGenerator';
import { diarizeSpeech } from '@cuebook/functions/analysis/speakers/diarize';
import { analyzeAudioChunk } from '@cuebook/functions/analysis/speech/analyzeChunk';
import { sliceSamples } from '@cuebook/functions/analysis/speech/samples';
import { decodeSamples } from '@cuebook/functions/media/decodeSamples';
import { runFfmpeg, runFfprobe } from '@cuebook/functions/media/ffmpeg';
import { encodeWav } from '@cuebook/functions/media/wav';
import { readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import { failOverduePodcasts } from '@cuebook/functions/modules/podcast/generatePodcast';
import { podcastModule } from '@cuebook/functions/modules/podcast/module';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { createStandInSynthesizer, startVoiceServer } from '../../standIns/voices/voiceServer';
import { buildNotedSource } from '../support/podcastFixtures';
import { saveSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

const TONE = encodeWav(
  new Int16Array(4000).map((_, index) => 5000 * Math.sin(index / 5)),
  16_000,
);

let server;
let storageServer;
let account;

beforeAll(async () => {
  storageServer = await startTemporaryStorage();
  server = await startTestServer([podcastModule], { storage: storageServer.storage });
});
afterAll(() => Promise.all([server.stop(), storageServer.stop()]));

async function createSource(owner, sourceFields) {
  const fixture = buildNotedSource(owner.userId, sourceFields);
  await saveSource(server.context.firestore, fixture);
  const { address } = fixture;
  return {
    ...fixture,
    generate: () => owner.callApi(generatePodcastEndpoint, { sourceId: address.sourceId }),
    readPodcast: async () => (await readSourceContent(server.context, address)).podcast,
    listKeys: () => server.context.storage.listKeys(`${getSourcePath(address)}/`),
  };
}

const readUsedCount = async () => (await account.readUser()).podcastsUsedThisMonth;

describe('a podcast with the stand-in voices', () => {
  let source, podcast, audioUrl, samples, analysis;

  beforeAll(async () => {
    const voiceServer = await startVoiceServer({ host: '127.0.0.1', port: 0 });
    server.context.speechSynthesizer = createStandInSynthesizer(voiceServer.url);
    server.context.scriptGenerator = createExtractiveScriptGenerator();
    source = await createSource(await server.createAccount());
    await source.generate();
    await server.taskQueue.runAllTasks().finally(voiceServer.stop);
    podcast = await source.readPodcast();
    audioUrl = await server.context.storage.signReadUrl(podcast.audioKey, 600);
    samples = await decodeSamples(server.context.programs, audioUrl, 16_000);
    analysis = await analyzeAudioChunk(samples, 0);
  });

  it('is AAC of the stated duration', async () => {
    const { streams } = await runFfprobe(server.context.programs, audioUrl, ['-show_streams']);
    expect(streams[0].codec_name).toBe('aac');
    expect(Number(streams[0].duration)).toBeCloseTo(podcast.durationSec, 1);
  });

  it('starts speaking at the time of each line, after a pause', () => {
    for (const { audioStartMs } of podcast.script) {
      const pause = sliceSamples(samples, {
        startMs: audioStartMs - 150,
        endMs: audioStartMs - 30,
      });
      const distancesMs = analysis.speechRegions.map(({ startMs }) =>
        Math.abs(startMs - audioStartMs),
      );
      expect(Math.max(...pause.map(Math.abs))).toBeLessThan(100);
      expect(Math.min(...distancesMs)).toBeLessThan(200);
    }
  });

  it('speaks each line in the voice that the script names', async () => {
    const turns = await diarizeSpeech([analysis.voiceFeatures], 2);
    const voices = podcast.script.map(({ audioStartMs }) =>
      turns[findIndexAtTime(turns, audioStartMs + 1000)].cluster === turns[0].cluster ? 'A' : 'B',
    );
    expect(voices).toEqual(podcast.script.map(({ voice }) => voice));
  });

  it('has the loudness of a podcast and little variation', async () => {
    const lines = [];
    await runFfmpeg(server.context.programs, {
      input: audioUrl,
      outputOptions: ['-af', 'ebur128=framelog=verbose', '-f', 'null', 'pipe:1'],
      onLogLine: (line) => lines.push(line),
    });
    const readValue = (name) =>
      Number(lines.findLast((line) => line.trim().startsWith(name)).match(/-?[\d.]+/)[0]);
    expect(Math.abs(readValue('I:') + 20)).toBeLessThan(2);
    expect(readValue('LRA:')).toBeLessThan(4);
  });

  it('links each line to its moment in the original', () => {
    const line = podcast.script.find(({ text }) => text === source.segments[3].text);
    expect(line).toMatchObject({ startMs: 18_000, segmentIds: [source.segments[3].id] });
  });
});

describe('podcast generation', () => {
  let synthesizeSpeech;

  beforeEach(async () => {
    synthesizeSpeech = vi.fn(async () => TONE);
    Object.assign(server.context, {
      getNowMs: Date.now,
      speechSynthesizer: { languages: ['en'], synthesizeSpeech },
      scriptGenerator: {
        generateScript: async ({ segments }) => [
          { voice: 'A', text: 'Hello.', segmentIds: [segments[0].id] },
        ],
      },
    });
    server.taskQueue.pendingTasks.length = 0;
    account = await server.createAccount();
  });

  it('reports the script step, then the voice step', async () => {
    const source = await createSource(account);
    await source.generate();
    const states = [await source.readPodcast()];
    synthesizeSpeech.mockImplementation(
      async () => states.push(await source.readPodcast()) && TONE,
    );
    await server.taskQueue.runAllTasks();
    expect(states).toMatchObject([
      { status: 'generating', synthesisProgress: null },
      { status: 'generating', synthesisProgress: 0 },
    ]);
  });

  it('makes and counts one podcast for a double tap', async () => {
    const source = await createSource(account);
    await Promise.all([source.generate(), source.generate()]);
    expect(server.taskQueue.pendingTasks).toHaveLength(1);
    expect(await readUsedCount()).toBe(1);
  });

  it('does not charge again for a podcast that is ready', async () => {
    const source = await createSource(account);
    await source.generate();
    await server.taskQueue.runAllTasks();
    await source.generate();
    expect(await readUsedCount()).toBe(1);
    expect((await source.readPodcast()).status).toBe('ready');
  });

  it('admits three of four simultaneous requests on the free plan', async () => {
    const sources = await Promise.all([1, 2, 3, 4].map(() => createSource(account)));
    const results = await Promise.allSettled(sources.map((source) => source.generate()));
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['podcast_limit_reached']);
    expect(await readUsedCount()).toBe(3);
  });

  it('has no limit on the pro plan', async () => {
    account = await server.createAccount({ plan: 'pro', podcastsUsedThisMonth: 50 });
    await (await createSource(account)).generate();
    expect(await readUsedCount()).toBe(51);
  });

  it.each([
    ['a language without voices', { sourceLang: 'ja' }, 'language_unsupported'],
    ['a source that is not ready', { status: 'processing' }, 'not_ready'],
  ])('rejects %s without charging', async (_, sourceFields, code) => {
    await expect((await createSource(account, sourceFields)).generate()).rejects.toMatchObject({
      code,
    });
    expect(await readUsedCount()).toBe(0);
  });

  it.each([
    ['the voice server is down', () => synthesizeSpeech.mockRejectedValue(new Error('Down'))],
    [
      'the voice is silent',
      () => synthesizeSpeech.mockResolvedValue(encodeWav(new Int16Array(4000), 16_000)),
    ],
    [
      'no line cites the source',
      () =>
        vi
          .spyOn(server.context.scriptGenerator, 'generateScript')
          .mockResolvedValue([{ voice: 'A', text: 'Hi.', segmentIds: ['unknown'] }]),
    ],
  ])('fails and refunds when %s', async (_, injectFault) => {
    const source = await createSource(account);
    injectFault();
    await source.generate();
    await expect(server.taskQueue.runAllTasks()).rejects.toThrow();
    expect((await source.readPodcast()).status).toBe('failed');
    expect(await readUsedCount()).toBe(0);
  });

  it('finishes when storage fails once', async () => {
    const source = await createSource(account);
    vi.spyOn(server.context.storage, 'putObject').mockRejectedValueOnce(new Error('Down'));
    await source.generate();
    await server.taskQueue.runAllTasks();
    expect((await source.readPodcast()).status).toBe('ready');
    expect(await readUsedCount()).toBe(1);
  });

  it('refunds when the task cannot be queued', async () => {
    const source = await createSource(account);
    vi.spyOn(server.taskQueue, 'enqueueTask').mockRejectedValueOnce(new Error('Down'));
    await expect(source.generate()).rejects.toMatchObject({ code: 'processing_failed' });
    expect(await readUsedCount()).toBe(0);
  });

  it('refunds a run whose task was lost, once', async () => {
    server.context.getNowMs = () => Date.UTC(2030, 0, 10);
    account = await server.createAccount({ podcastsUsedThisMonth: 1 });
    const source = await createSource(account);
    await source.generate();
    server.context.getNowMs = () => Date.UTC(2030, 0, 10) + DAY_MS;
    await failOverduePodcasts(server.context);
    await failOverduePodcasts(server.context);
    expect((await source.readPodcast()).status).toBe('failed');
    expect(await readUsedCount()).toBe(1);
  });

  it('ignores a late task of a failed run during the retry', async () => {
    const source = await createSource(account);
    await source.generate();
    const [lateTask] = server.taskQueue.pendingTasks;
    synthesizeSpeech.mockRejectedValue(new Error('Down'));
    await expect(server.taskQueue.runAllTasks()).rejects.toThrow('Down');
    await source.generate();

    await server.taskQueue.deliverTask(lateTask, { isFinal: true });

    expect((await source.readPodcast()).status).toBe('generating');
    expect(await readUsedCount()).toBe(1);
  });

  it('keeps one audio file when a duplicate delivery finishes first', async () => {
    const source = await createSource(account);
    await source.generate();
    const [task] = server.taskQueue.pendingTasks;
    synthesizeSpeech.mockImplementationOnce(() =>
      server.taskQueue.deliverTask(task).then(() => TONE),
    );
    await server.taskQueue.runAllTasks();
    expect(await source.listKeys()).toEqual([(await source.readPodcast()).audioKey]);
  });

  it('leaves nothing behind when the source is deleted meanwhile', async () => {
    const source = await createSource(account);
    const { firestore } = server.context;
    synthesizeSpeech.mockImplementation(() =>
      firestore.recursiveDelete(firestore.doc(getSourcePath(source.address))).then(() => TONE),
    );
    await source.generate();
    await server.taskQueue.runAllTasks();
    expect(await source.listKeys()).toEqual([]);
    expect(await source.readPodcast()).toBeNull();
  });
});
