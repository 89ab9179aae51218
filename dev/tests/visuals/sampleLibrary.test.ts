import { parseSubtitles } from '@cuebook/core/subtitles';
import { execa } from 'execa';
import { readFile, stat } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { generateSampleLibrary } from '../../samples/sampleLibrary';

const SAMPLE_DIRECTORY = 'dev/output/samples';

let samples;

beforeAll(async () => {
  samples = await generateSampleLibrary(SAMPLE_DIRECTORY);
});

describe('generateSampleLibrary', () => {
  it('makes a lecture that bills as ten minutes', async () => {
    const options = '-v error -show_entries format=duration -of csv=p=0'.split(' ');
    const { stdout } = await execa('ffprobe', [...options, samples[0].mediaPath]);
    expect(Math.ceil(Number(stdout) / 60)).toBe(10);
  });

  it('names three speakers in the meeting and two in the interview', async () => {
    const speakerCounts = [];
    for (const { subtitlePath } of samples.slice(1)) {
      const sentences = parseSubtitles(await readFile(subtitlePath, 'utf8'));
      speakerCounts.push(new Set(sentences.map((sentence) => sentence.speakerName)).size);
    }
    expect(speakerCounts).toEqual([3, 2]);
  });

  it('reuses the media of an earlier run', async () => {
    const { mtimeMs } = await stat(samples[0].mediaPath);
    const [lecture] = await generateSampleLibrary(SAMPLE_DIRECTORY);
    expect((await stat(lecture.mediaPath)).mtimeMs).toBe(mtimeMs);
  });
});
