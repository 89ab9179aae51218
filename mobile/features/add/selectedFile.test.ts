import { MAX_DURATION_SEC, MAX_FILE_SIZE_BYTES } from '@cuebook/core/limits';
import { getFileTitle, inspectFiles } from './selectedFile';

const SUBTITLES = '00:00:01,000 --> 00:00:50,000\nMaya: Hello.';
const picker = {
  readDurationSec: async (file) => file.durationSec,
  readText: async (file) => file.text,
};

function createFile(name, fields = {}) {
  return { uri: name, name, mimeType: 'audio/mpeg', sizeBytes: 1000, durationSec: 60, ...fields };
}

test.each([
  [{ sizeBytes: 0 }, 'empty'],
  [{ sizeBytes: MAX_FILE_SIZE_BYTES + 1 }, 'larger than 2 GB'],
  [{ durationSec: MAX_DURATION_SEC + 1 }, 'longer than 5 hours'],
])('names the problem of a file with %j', async (fields, cause) => {
  const [{ problem }] = await inspectFiles(picker, [createFile('talk.mp3', fields)]);
  expect(problem).toContain(cause);
});

test("accepts a file of generic type that the phone's player cannot read", async () => {
  const file = createFile('talk.bin', { mimeType: 'application/octet-stream', durationSec: null });
  expect(await inspectFiles(picker, [file])).toMatchObject([{ problem: null }]);
});

test('attaches subtitles to the file that they are named after', async () => {
  const subtitleFile = createFile('week 1.en.vtt', { text: SUBTITLES });
  const files = [createFile('week 10.mp4'), subtitleFile, createFile('week 1.mp4')];
  expect((await inspectFiles(picker, files)).map(({ subtitles }) => subtitles)).toEqual([
    null,
    { name: 'week 1.en.vtt', text: SUBTITLES, speakerCount: 1 },
  ]);
});

test('keeps a file whose subtitles do not fit, and names the cause', async () => {
  const files = [
    createFile('a.mp4', { durationSec: 3600 }),
    createFile('b.srt', { text: SUBTITLES }),
  ];
  expect(await inspectFiles(picker, files)).toMatchObject([
    { problem: null, subtitles: null, subtitleProblem: expect.stringContaining('end at 00:50') },
  ]);
});

test.each([
  ['Week 3.final.MP4', 'Week 3.final'],
  ['Lecture 3.12', 'Lecture 3.12'],
  ['.m4a', 'Untitled file'],
  [`a${'🌱'.repeat(200)}.mp3`, `a${'🌱'.repeat(149)}`],
])('derives a title from the file name %#', (name, expectedTitle) => {
  expect(getFileTitle(createFile(name))).toBe(expectedTitle);
});
