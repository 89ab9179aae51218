import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MediaPrograms } from '../context';
import { runFfmpeg } from './ffmpeg';
import { withTemporaryDirectory } from './temporaryDirectory';
import { encodeWav } from './wav';

/** Mono speech as AAC. Fast start rewrites the file, so the output cannot be a pipe. */
export function encodeM4a(
  programs: MediaPrograms,
  samples: Int16Array,
  sampleRateHz: number,
): Promise<Uint8Array> {
  return withTemporaryDirectory(async (directory) => {
    const outputPath = join(directory, 'audio.m4a');
    await runFfmpeg(programs, {
      input: encodeWav(samples, sampleRateHz),
      outputOptions: ['-c:a', 'aac', '-b:a', '64k', '-movflags', '+faststart', outputPath],
    });
    return readFile(outputPath);
  });
}
