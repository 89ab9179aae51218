import type { LanguageCode } from '@cuebook/core/languages';
import type { Translator } from '@cuebook/functions/ports/translator';
import { execa, execaSync } from 'execa';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withTemporaryDirectory } from '@cuebook/functions/media/temporaryDirectory';

/** Apertium reorders words within a paragraph, but never across a blank line. */
const SEGMENT_SEPARATOR = '\n\n';

function getApertiumLanguages(): LanguageCode[] {
  const directions = execaSync('apertium', ['-l'], { reject: false });
  return !directions.failed && directions.stdout.includes('eng-spa') ? ['en', 'es'] : [];
}

/** Apertium opens `/dev/stdin` by path, which fails on Node's pipes, so the input is a file. */
function runApertium(direction: string, input: string): Promise<string> {
  return withTemporaryDirectory(async (directory) => {
    const inputPath = join(directory, 'input.txt');
    await writeFile(inputPath, input);
    // `-u` leaves unknown words unmarked.
    return (await execa('apertium', ['-u', direction, inputPath])).stdout;
  });
}

/** Rule-based translation between English and Spanish. */
export function createApertiumTranslator(): Translator {
  return {
    languages: getApertiumLanguages(),
    async translateSegments({ segments, sourceLanguage }) {
      const direction = sourceLanguage === 'en' ? 'eng-spa' : 'spa-eng';
      const input = segments.map(({ text }) => text.replace(/\s+/g, ' ')).join(SEGMENT_SEPARATOR);
      const texts = (await runApertium(direction, input)).split(SEGMENT_SEPARATOR);
      if (texts.length !== segments.length) {
        throw new Error(`apertium returned ${texts.length} texts, expected ${segments.length}`);
      }
      return Object.fromEntries(
        segments.map(({ id, text }, index) => [
          id,
          texts[index]?.replace(/ +/g, ' ').trim() || text,
        ]),
      );
    },
  };
}
