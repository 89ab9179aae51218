import { assembleSegments } from '@cuebook/core/content';
import { CuebookError, getUserMessage } from '@cuebook/core/errors';
import { spokenLanguageSchema } from '@cuebook/core/languages';
import type { Source } from '@cuebook/core/source';
import { readSourceContent } from '@cuebook/functions/modules/content/sourceStore';
import { randomUUID } from 'node:crypto';
import { statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { addFile, addLink, waitUntilProcessed } from '../stack/addSource';
import { readModelSettings } from '../stack/environment';
import { connectToStack, type StackClient } from '../stack/stackClient';
import { withStack } from '../stack/withStack';
import { resolveArgumentPath } from './resolveArgumentPath';
import { writeExportFiles } from './writeExportFiles';

const USAGE =
  'Usage: npm run --silent process-source -- <file or link> [--subtitles <file>] [--language <code>] [--export <directory>]';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    subtitles: { type: 'string' },
    language: { type: 'string', default: 'auto' },
    export: { type: 'string' },
  },
});

function isFile(path: string): boolean {
  return statSync(path, { throwIfNoEntry: false })?.isFile() ?? false;
}

/** A scheme, or a host followed by a path, anywhere in the text. */
function isLink(text: string): boolean {
  return /:\/\/|\w\.[a-z]{2,}\//i.test(text);
}

let lastProgress = '';
function printProgress({ status, stepsDone, transcriptProgress }: Source): void {
  const progress = `${status}: transcript ${Math.round(transcriptProgress * 100)}%, done [${stepsDone.join(', ')}]`;
  if (progress !== lastProgress) console.error(progress);
  lastProgress = progress;
}

async function processSource(client: StackClient, input: string): Promise<object> {
  const sourceLang = spokenLanguageSchema.safeParse(values.language).data;
  if (!sourceLang)
    throw new CuebookError(
      'language_unsupported',
      `--language ${values.language} is not a supported code`,
    );
  const account = await client.openAccount(`${randomUUID()}@example.com`, { plan: 'pro' });
  const path = resolveArgumentPath(input);
  const subtitlePath = values.subtitles && resolveArgumentPath(values.subtitles);
  const { id: sourceId } = isFile(path)
    ? await addFile(account, path, { sourceLang, subtitlePath })
    : await addLink(account, input, { sourceLang });

  const address = { userId: account.userId, sourceId };
  const source = await waitUntilProcessed(client.firestore, address, printProgress);
  if (source.errorCode)
    throw new CuebookError(source.errorCode, `Source ${sourceId} failed`, {
      userMessage: source.errorMessage ?? undefined,
    });
  const content = await readSourceContent(client, address);
  if (values.export)
    await writeExportFiles(account.callApi, source, content, resolveArgumentPath(values.export));
  const { speakers, frames, notes } = content;
  return {
    source,
    speakers,
    segments: assembleSegments(content, source.targetLang),
    sections: notes?.sections,
    summary: notes?.summary,
    frames,
    mindNodes: notes?.mindNodes,
  };
}

const [input] = positionals;
if (input === undefined || positionals.length > 1) {
  console.error(USAGE);
  process.exit(2);
}

const missingPath = [isLink(input) ? undefined : input, values.subtitles].find(
  (path) => path !== undefined && !isFile(resolveArgumentPath(path)),
);
if (missingPath !== undefined) {
  console.error(`${missingPath} is not a file`);
  console.log(JSON.stringify({ errorCode: 'invalid_request' }));
  process.exit(1);
}

const result = await withStack(async (addresses) => {
  const client = connectToStack(addresses);
  try {
    return await processSource(client, input);
  } catch (error) {
    if (!(error instanceof CuebookError)) throw error;
    console.error(getUserMessage(error));
    process.exitCode = 1;
    return { errorCode: error.code };
  } finally {
    await client.close();
  }
}, readModelSettings());
console.log(JSON.stringify(result, null, 2));
