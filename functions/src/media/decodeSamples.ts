import type { MediaPrograms } from '../context';
import { runFfmpeg } from './ffmpeg';

/** Decodes audio that is short enough to fit in memory as mono 16-bit PCM. */
export async function decodeSamples(
  programs: MediaPrograms,
  input: string | Uint8Array,
  sampleRateHz: number,
): Promise<Int16Array> {
  const bytes = await runFfmpeg(programs, {
    input,
    outputOptions: ['-vn', '-ac', '1', '-ar', String(sampleRateHz), '-f', 's16le', 'pipe:1'],
  });
  // A Buffer can be an unaligned view of a shared pool, so its bytes are copied.
  return new Int16Array(new Uint8Array(bytes).buffer);
}
