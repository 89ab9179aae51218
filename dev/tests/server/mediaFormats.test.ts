import { decodeSpeechAudio } from '@cuebook/functions/media/extractStreams';
import { MediaReadError, runFfmpeg } from '@cuebook/functions/media/ffmpeg';
import { getPlayableMimeType, writeRendition } from '@cuebook/functions/media/playback';
import { measureDurationMs, probeMedia } from '@cuebook/functions/media/probeMedia';
import { withTemporaryDirectory } from '@cuebook/functions/media/temporaryDirectory';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startHttpServer } from '../../standIns/httpServer';
import { startTemporaryStorage } from '../../standIns/storage/temporaryStorage';
import { generateMedia, MUSIC, PICTURE } from '../support/testMedia';

const programs = { ffmpegPath: 'ffmpeg', ffprobePath: 'ffprobe' };
const PCM_BYTES_PER_SECOND = 32_000;
const VIDEO = [...MUSIC, ...PICTURE, '-pix_fmt', 'yuv420p'];
/** Loud, then silent, which makes an estimate from the first frames' bit rate wrong. */
const UNEVEN_AUDIO = ['-f', 'lavfi', '-i', "anoisesrc=r=16000,volume=0:enable='gt(t,1)'"];

let storageServer;

beforeAll(async () => {
  storageServer = await startTemporaryStorage();
});
afterAll(() => storageServer.stop());

/** The key has no extension and the type is generic, so only the content can identify the file. */
async function storeFile(bytes) {
  const key = randomUUID();
  await storageServer.storage.putObject(key, bytes, 'application/octet-stream');
  return storageServer.storage.signReadUrl(key, 600);
}

async function openFile(...mediaArguments) {
  const url = await storeFile(await generateMedia(...mediaArguments));
  return { url, media: await probeMedia(programs, url) };
}

async function serveMedia(handleRequest) {
  const server = await startHttpServer(handleRequest);
  onTestFinished(() => server.stop());
  return `${server.url}/media`;
}

const decodeAudio = ({ url, media }, durationMs) =>
  buffer(decodeSpeechAudio(programs, url, media.audio, durationMs));

test.each([
  ['constant.mp3', MUSIC, 'audio/mpeg'],
  ['variable.mp3', [...UNEVEN_AUDIO, '-q:a', '4'], null],
  ['voice.m4a', MUSIC, 'audio/mp4'],
  ['adts.aac', MUSIC, null],
  ['voice.wav', MUSIC, 'audio/wav'],
  ['voice.flac', MUSIC, null],
  ['voice.opus', MUSIC, null],
  ['talk.mp4', VIDEO, 'video/mp4'],
  ['talk.mov', VIDEO, 'video/mp4'],
  ['screen.mp4', [...MUSIC, ...PICTURE, '-pix_fmt', 'yuv444p'], null],
  ['talk.mkv', VIDEO, null],
  ['talk.webm', [...VIDEO, '-c:v', 'libvpx'], null],
])('decodes %s and decides whether phones can play it', async (fileName, options, expectedType) => {
  const file = await openFile(fileName, 3, options);

  expect((await decodeAudio(file, 3000)).length / PCM_BYTES_PER_SECOND).toBeCloseTo(3, 1);
  expect(getPlayableMimeType(file.media)).toBe(expectedType);
});

test.each([
  ['adts.aac', MUSIC],
  ['talk.webm', [...VIDEO, '-c:v', 'libvpx']],
])('converts %s to an M4A with its index first', async (fileName, options) => {
  const file = await openFile(fileName, 3, options);

  const rendition = await withTemporaryDirectory(async (directory) => {
    await writeRendition(programs, { ...file, durationMs: 3000 }, join(directory, 'output'));
    return readFile(join(directory, 'output'));
  });

  const url = await storeFile(rendition);
  const media = await probeMedia(programs, url);
  expect(getPlayableMimeType(media)).toBe('audio/mp4');
  expect(Math.round((await measureDurationMs(programs, url, media.audio)) / 1000)).toBe(3);
  expect(rendition.indexOf('moov')).toBeLessThan(rendition.indexOf('mdat'));
});

test.each([
  ['adts.aac', UNEVEN_AUDIO],
  ['headerless.mp3', [...UNEVEN_AUDIO, '-q:a', '4', '-write_xing', '0']],
  ['live.webm', [...VIDEO, '-c:v', 'libvpx', '-live', '1']],
])('measures the duration of %s', async (fileName, options) => {
  const { url, media } = await openFile(fileName, 20, options);

  expect(media.durationMs).toBeNull();
  expect(Math.round((await measureDurationMs(programs, url, media.audio)) / 1000)).toBe(20);
});

test.each([
  [
    'an M4A whose download broke off',
    async () => {
      const file = await generateMedia('cut.m4a', 20, [...MUSIC, '-movflags', 'faststart']);
      return file.subarray(0, (file.indexOf('mdat') + file.length) / 2);
    },
  ],
  [
    'two joined Ogg files',
    async () =>
      Buffer.concat([
        await generateMedia('a.opus', 6, MUSIC),
        await generateMedia('b.opus', 4, MUSIC),
      ]),
  ],
])('measures the audio of %s instead of trusting the header', async (_name, generateFile) => {
  const url = await storeFile(await generateFile());

  const media = await probeMedia(programs, url);

  expect(media.durationMs).toBeNull();
  expect(Math.round((await measureDurationMs(programs, url, media.audio)) / 1000)).toBe(10);
});

test('decodes a recording that a crash cut off inside a frame', async () => {
  const recording = await generateMedia('recording.aac', 10, MUSIC);
  const url = await storeFile(recording.subarray(0, Math.round(recording.length / 2)));

  const pcm = await decodeAudio({ url, media: await probeMedia(programs, url) }, 10_000);

  expect(Math.round(pcm.length / PCM_BYTES_PER_SECOND)).toBe(5);
});

test('keeps sample positions on the time axis when the audio starts late', async () => {
  const file = await openFile('late.mkv', 4, [
    ...PICTURE,
    '-itsoffset',
    '2',
    ...MUSIC,
    '-c:a',
    'flac',
  ]);

  const firstSoundIndex = (await decodeAudio(file, 4000)).findIndex((byte) => byte !== 0);

  expect(firstSoundIndex / PCM_BYTES_PER_SECOND).toBeCloseTo(2, 1);
});

test('decodes no more than the duration that was charged', async () => {
  const pcm = await decodeAudio(await openFile('long.wav', 10, MUSIC), 2000);

  expect(pcm).toHaveLength(2 * PCM_BYTES_PER_SECOND);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['a text file', async () => Buffer.from('Meeting notes\n'.repeat(100))],
  ['an image', () => generateMedia('photo.jpg', 0.5, PICTURE)],
  ['subtitles', async () => Buffer.from('WEBVTT\n\n00:00.000 --> 00:01.000\nHello\n')],
  ['AAC headers without audio data', async () => Buffer.from('fff16c4000ffff'.repeat(125), 'hex')],
  [
    'an MP4 without its index',
    async () => (await generateMedia('cut.m4a', 5, MUSIC)).subarray(0, 9000),
  ],
])('refuses %s as unsupported_media', async (_name, generateFile) => {
  const url = await storeFile(await generateFile());

  await expect(probeMedia(programs, url)).rejects.toMatchObject({ code: 'unsupported_media' });
});

test.each([
  ['HLS', (url) => `#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:5,\n${url}.ts\n#EXT-X-ENDLIST\n`],
  ['concat', (url) => `ffconcat version 1.0\nfile '${url}'\n`],
])('refuses a %s playlist without fetching what it points at', async (_name, createPlaylist) => {
  const handleRequest = vi.fn((_request, response) => response.end());
  const url = await storeFile(Buffer.from(createPlaylist(await serveMedia(handleRequest))));

  await expect(probeMedia(programs, url)).rejects.toMatchObject({ code: 'unsupported_media' });
  expect(handleRequest).not.toHaveBeenCalled();
});

test.each([403, 404, 503])('reports a read failure when storage answers %i', async (status) => {
  const url = await serveMedia((_request, response) => response.writeHead(status).end());

  await expect(probeMedia(programs, url)).rejects.toBeInstanceOf(MediaReadError);
});

test.each(['voice.flac', 'voice.m4a'])(
  'fails instead of decoding half of %s when storage goes down',
  async (fileName) => {
    const file = await generateMedia(fileName, 30, [
      '-f',
      'lavfi',
      '-i',
      'anoisesrc=r=16000',
      '-movflags',
      'faststart',
    ]);
    const url = await serveMedia((request, response) => {
      if (request.headers.range !== 'bytes=0-') return response.writeHead(503).end();
      response.writeHead(200, { 'Content-Length': file.length, 'Accept-Ranges': 'bytes' });
      response.write(file.subarray(0, file.length / 2), () => response.destroy());
    });

    const decoding = decodeAudio({ url, media: { audio: { index: 0 } } }, 30_000);

    await expect(decoding.then((pcm) => pcm.length)).rejects.toThrow('Input read failed');
  },
);

test('stops ffmpeg at its timeout when storage never answers', async () => {
  const input = await serveMedia(() => {});

  await expect(
    runFfmpeg(programs, { input, outputOptions: ['-f', 'null', '-'], timeoutMs: 300 }),
  ).rejects.toThrow('timed out');
});
