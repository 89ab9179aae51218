import { measureAdtsDurationMs } from '@cuebook/mobile/features/recorder/adtsDuration';
import { execa } from 'execa';
import { describe, expect, test } from 'vitest';
import { createMemoryFileStore } from '../support/memoryFileStore';

const files = createMemoryFileStore();

describe('measureAdtsDurationMs', () => {
  test('equals what ffmpeg decodes from a file that was cut inside a frame', async () => {
    const runFfmpeg = async (options, input) =>
      (await execa('ffmpeg', options.split(' '), { input, encoding: 'buffer' })).stdout;
    const adts = await runFfmpeg(
      '-f lavfi -i anoisesrc=r=44100:d=60:seed=1 -b:a 192k -aac_coder fast -f adts -',
    );
    const truncatedAdts = adts.subarray(0, 1_200_001);
    const pcm = await runFfmpeg('-f aac -i - -f u8 -', truncatedAdts);
    await files.write('cut.aac', truncatedAdts);
    expect((await measureAdtsDurationMs(files, 'cut.aac')) / 1000).toBeCloseTo(
      pcm.length / 44_100,
      1,
    );
  });

  test('is zero for another format', async () => {
    await files.write('other', 'RIFF and more bytes');
    expect(await measureAdtsDurationMs(files, 'other')).toBe(0);
  });
});
