import { withTemporaryDirectory } from '@cuebook/functions/media/temporaryDirectory';
import { execa } from 'execa';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const SPEECH_TEXT = 'Rivers carry sand to the sea and build new land there over many centuries.';

/** ffmpeg input arguments. Each input is endless, so the output needs `-t`. */
export const SPEECH = ['-f', 'lavfi', '-i', `flite=voice=slt:text=${SPEECH_TEXT},aloop=-1:160000`];
export const SILENCE = ['-f', 'lavfi', '-i', 'anullsrc=r=16000:cl=mono'];
export const MUSIC = ['-f', 'lavfi', '-i', 'sine=f=440:b=2:r=16000'];
export const PICTURE = ['-f', 'lavfi', '-i', 'smptebars=s=320x180:r=2'];

/**
 * Runs ffmpeg with `options` and resolves to the bytes of `fileName`, whose extension selects the
 * format. `inputFiles` maps the names that `options` refers to onto their contents.
 */
export function generateMedia(fileName, durationSec, options, inputFiles = {}) {
  return withTemporaryDirectory(async (cwd) => {
    for (const [name, content] of Object.entries(inputFiles)) {
      await writeFile(join(cwd, name), content);
    }
    await execa('ffmpeg', ['-v', 'error', ...options, '-t', String(durationSec), fileName], {
      cwd,
    });
    return readFile(join(cwd, fileName));
  });
}

/** `cues` holds `[startSec, endSec, text]`. */
export function formatSrt(cues) {
  const formatTime = (seconds) =>
    new Date(seconds * 1000).toISOString().slice(11, 23).replace('.', ',');
  return cues
    .map(
      ([start, end, text], index) =>
        `${index + 1}\n${formatTime(start)} --> ${formatTime(end)}\n${text}\n`,
    )
    .join('\n');
}
