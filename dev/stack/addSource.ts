import {
  addLinkEndpoint,
  completeUploadEndpoint,
  listMissingPartsEndpoint,
  startUploadEndpoint,
  type SourceOptions,
} from '@cuebook/core/api/sources';
import { CuebookError } from '@cuebook/core/errors';
import { MAX_TITLE_LENGTH, UPLOAD_PART_SIZE_BYTES } from '@cuebook/core/limits';
import { getSourcePath, type SourceAddress } from '@cuebook/core/paths';
import { sourceSchema, type Source } from '@cuebook/core/source';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { parse } from 'node:path';
import type { Sample } from '../samples/sampleLibrary';
import type { TestAccount } from './stackClient';

const DEFAULT_OPTIONS: SourceOptions = {
  sourceLang: 'auto',
  targetLang: null,
  speakerCount: null,
  collectionId: null,
};

export async function addLink(
  { callApi }: TestAccount,
  text: string,
  options: Partial<SourceOptions> = {},
): Promise<Source> {
  return (
    await callApi(addLinkEndpoint, { ...DEFAULT_OPTIONS, ...options, sourceId: randomUUID(), text })
  ).source;
}

interface FileOptions extends Partial<SourceOptions> {
  title?: string;
  kind?: 'file' | 'recording';
  subtitlePath?: string;
}

/** Uploads a file in parts through the API, as the app does. */
export async function addFile(
  { callApi }: TestAccount,
  path: string,
  { title = parse(path).name, kind = 'file', subtitlePath, ...options }: FileOptions = {},
): Promise<Source> {
  const file = await openAsBlob(path);
  const { source, mediaKey } = await callApi(startUploadEndpoint, {
    ...DEFAULT_OPTIONS,
    ...options,
    sourceId: randomUUID(),
    kind,
    title: title.slice(0, MAX_TITLE_LENGTH),
    mimeType: 'application/octet-stream',
    sizeBytes: file.size,
    durationSec: null,
    subtitles: subtitlePath ? await readFile(subtitlePath, 'utf8') : null,
  });
  for (const { partNumber, url } of (await callApi(listMissingPartsEndpoint, { mediaKey })).parts) {
    const offset = (partNumber - 1) * UPLOAD_PART_SIZE_BYTES;
    const response = await fetch(url, {
      method: 'PUT',
      body: await file.slice(offset, offset + UPLOAD_PART_SIZE_BYTES).arrayBuffer(),
    });
    if (!response.ok)
      throw new CuebookError('upload_refused', `Part ${partNumber} got HTTP ${response.status}`);
  }
  await callApi(completeUploadEndpoint, { mediaKey });
  return source;
}

export function addSample(
  account: TestAccount,
  { title, kind, mediaPath, subtitlePath, video }: Sample,
): Promise<Source> {
  if (kind === 'link') return addLink(account, `https://youtu.be/${video?.videoId}`);
  return addFile(account, mediaPath, { title, kind, subtitlePath });
}

/** Resolves when the source is ready or has failed. */
export function waitUntilProcessed(
  firestore: Firestore,
  address: SourceAddress,
  onChange?: (source: Source) => void,
): Promise<Source> {
  return new Promise((resolve, reject) => {
    const unsubscribe = firestore.doc(getSourcePath(address)).onSnapshot((snapshot) => {
      const source = sourceSchema.safeParse(snapshot.data()).data;
      if (source) onChange?.(source);
      if (source && source.status !== 'ready' && source.status !== 'failed') return;
      unsubscribe();
      if (source) resolve(source);
      else reject(new CuebookError('not_found', `Source ${address.sourceId} was deleted`));
    }, reject);
  });
}
