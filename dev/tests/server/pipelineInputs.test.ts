import { retrySourceEndpoint } from '@cuebook/core/api/sources';
import { searchLibrary } from '@cuebook/functions/modules/search/searchLibrary';
import { Readable } from 'node:stream';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSentence } from '../support/mockSpeech';
import { usePipelineServer } from '../support/pipelineServer';
import { formatSrt, generateMedia, PICTURE, SPEECH } from '../support/testMedia';

const fixture = usePipelineServer();

const SPANISH_SUBTITLES = formatSrt([
  [0, 4, 'Los ríos llevan la arena hasta el mar y allí construyen nuevas tierras.'],
  [4, 8, 'Este proceso necesita muchos siglos y también mucha agua de las montañas.'],
]);

let shortAudio, video;

beforeAll(async () => {
  shortAudio = await generateMedia('short.wav', 8, SPEECH);
  video = await generateMedia('video.mp4', 8, [...SPEECH, ...PICTURE, '-pix_fmt', 'yuv420p']);
});

describe('captions', () => {
  const generateCaptionedFile = (subtitles, options = []) =>
    generateMedia(
      'captioned.mka',
      8,
      [...SPEECH, '-i', 'track.srt', '-c:a', 'flac', '-c:s', 'srt', ...options],
      {
        'track.srt': subtitles,
      },
    );

  test('attached subtitles replace recognition and keep their speaker names', async () => {
    const subtitles =
      'WEBVTT\n\n00:00.000 --> 00:04.000\n<v Host>Where does the sand in this delta come from?\n\n00:04.000 --> 00:08.000\n<v Guest>The river brings all of it down from the mountains.\n';

    const source = await fixture.client.processFile(shortAudio, { subtitles });

    const { speakers } = await fixture.client.readContent(source.id);
    expect(source).toMatchObject({ status: 'ready', sourceLang: 'en', speakerCount: 2 });
    expect(speakers.map(({ displayName }) => displayName)).toEqual(['Host', 'Guest']);
    expect(fixture.context.speechRecognizer.recognizeSpeech).not.toHaveBeenCalled();
  });

  test('subtitles with hours of text for seconds of audio fail without a charge', async () => {
    const cues = Array.from({ length: 800 }, (_, index) => [
      index / 100,
      (index + 1) / 100,
      `Sentence ${index} of a much longer lecture.`,
    ]);

    const source = await fixture.client.processFile(shortAudio, { subtitles: formatSrt(cues) });

    expect(source).toMatchObject({ status: 'failed', errorCode: 'invalid_subtitles' });
    expect(await fixture.client.readUsedMinutes()).toBe(0);
  });

  test('subtitles of one speaker need no audio analysis', async () => {
    const source = await fixture.client.processFile(shortAudio, {
      subtitles: SPANISH_SUBTITLES,
      speakerCount: 1,
    });

    expect(source).toMatchObject({ status: 'ready', sourceLang: 'es', speakerCount: 1 });
    expect(fixture.taskQueue.deliveredTasks.map(({ name }) => name)).not.toContain('processChunk');
  });

  test('the last minute of more than an hour reaches the transcript, the sections and search', async () => {
    const { client, context } = fixture;
    const cues = Array.from({ length: 390 }, (_, index) => [
      index * 10,
      index * 10 + 9,
      createSentence(index),
    ]);
    cues[389][2] = 'The exam is in the Zanzibar auditorium.';
    const audio = await generateMedia('long.wav', 3900, [
      '-f',
      'lavfi',
      '-i',
      'anullsrc=r=10:cl=mono',
    ]);

    const source = await client.processFile(audio, { subtitles: formatSrt(cues), speakerCount: 1 });

    const { segments, notes } = await client.readContent(source.id);
    const results = await searchLibrary(context, client, {
      query: 'Zanzibar',
      kind: null,
      offset: 0,
    });
    expect(segments.map(({ startMs }) => startMs)).toEqual(
      cues.map(([startSec]) => startSec * 1000),
    );
    expect(notes.sections.at(-1).endMs).toBeGreaterThan(3_890_000);
    expect(JSON.stringify(results)).toContain('"startMs":3890000');
  });

  test('subtitles that turn out to belong to other media fail, and retry uses recognition', async () => {
    const subtitles = formatSrt([[600, 604, 'This line comes from a much longer talk.']]);
    const source = await fixture.client.processFile(shortAudio, { subtitles });
    expect(source.errorCode).toBe('invalid_subtitles');
    expect(source.errorMessage).toContain('10:04');

    await fixture.client.callApi(retrySourceEndpoint, { sourceId: source.id });
    await fixture.taskQueue.runAllTasks();

    expect((await fixture.client.readContent(source.id)).segments[0].text).toBe(createSentence(0));
  });

  test('a text track in the file replaces recognition and gives the language', async () => {
    const source = await fixture.client.processFile(await generateCaptionedFile(SPANISH_SUBTITLES));

    const { segments } = await fixture.client.readContent(source.id);
    expect(source).toMatchObject({ status: 'ready', sourceLang: 'es' });
    expect(segments[0].text).toMatch(/^Los ríos/);
    expect(fixture.context.speechRecognizer.recognizeSpeech).not.toHaveBeenCalled();
  });

  test.each([
    ['the chosen one', [], 'en'],
    [
      "the audio track's",
      ['-metadata:s:a', 'language=eng', '-metadata:s:s', 'language=spa'],
      'auto',
    ],
  ])('a text track in another language than %s is ignored', async (_name, options, sourceLang) => {
    const file = await generateCaptionedFile(SPANISH_SUBTITLES, options);
    const sourceId = await fixture.client.addFile(file, { sourceLang });

    await fixture.taskQueue.runNextTask();

    expect((await fixture.client.readSource(sourceId)).status).toBe('processing');
    expect((await fixture.client.readContent(sourceId)).segments).toEqual([]);
  });
});

describe('a link', () => {
  async function processLink(track) {
    fixture.context.videoSite.downloadTrack.mockImplementation(() => Readable.from([track]));
    const { id } = await fixture.client.addLink();
    await fixture.taskQueue.runAllTasks();
    return fixture.client.readSource(id);
  }

  test('is transcribed, and its downloaded media is deleted', async () => {
    const source = await processLink(video);

    const objects = await fixture.client.listObjects(source.id);
    expect(source).toMatchObject({ status: 'ready', mediaKey: null });
    expect((await fixture.client.readContent(source.id)).segments).toHaveLength(2);
    expect(objects.filter((key) => !key.startsWith('images/'))).toEqual([]);
    expect(await fixture.client.readUsedMinutes()).toBe(1);
  });

  test("uses the site's captions instead of recognition", async () => {
    const sentences = [{ startMs: 500, endMs: 7500, text: 'Captions written by the channel.' }];
    fixture.context.videoSite.getCaptions.mockResolvedValue({ language: 'en', sentences });

    const source = await processLink(shortAudio);

    expect((await fixture.client.readContent(source.id)).segments).toMatchObject(sentences);
    expect(fixture.context.speechRecognizer.recognizeSpeech).not.toHaveBeenCalled();
  });

  test('has a cover even when no frame is worth keeping', async () => {
    const blankPicture = ['-f', 'lavfi', '-i', 'color=navy:s=320x180:r=2'];

    const source = await processLink(
      await generateMedia('blank.mp4', 8, [...SPEECH, ...blankPicture]),
    );

    expect((await fixture.client.readContent(source.id)).frames).toEqual([]);
    expect(await fixture.context.storage.getObjectSize(source.coverKey)).toBeGreaterThan(0);
  });
});
