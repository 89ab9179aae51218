import type { ObjectStorage } from '@cuebook/functions/ports/objectStorage';
import express, { type ErrorRequestHandler, type Request, type Response } from 'express';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { startHttpServer } from '../httpServer';
import {
  BODY_FILE_NAME,
  CONTENT_TYPE_FILE_NAME,
  getKeyDirectory,
  getUploadDirectory,
  isMissingFileError,
  writeFileAtomically,
} from './diskLayout';
import { createDiskStorage } from './diskStorage';
import { verifyUrl, type Grant } from './signedUrl';

export interface StorageServerOptions {
  host: string;
  port: number;
  directory: string;
  secret: string;
  /** The base of signed URLs. Defaults to the bind address. */
  publicUrl?: string;
}

/** Tests assign to these fields. */
export interface StorageFaults {
  /** Answers every request with this HTTP status while it is not null. */
  refusalStatus: number | null;
  /** Drops one connection once this many further bytes of parts have arrived. */
  dropAfterBytes: number | null;
}

export interface StorageServer {
  url: string;
  storage: ObjectStorage;
  faults: StorageFaults;
  /** The part number of each authorized PUT request, complete or not, in order of arrival. */
  receivedPartNumbers: number[];
  stop(): Promise<void>;
}

/** The browser preview runs on another origin. */
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'GET, PUT',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
};

/** The errors of `sendFile` have a status, such as 416 for a range outside the file. */
const sendError: ErrorRequestHandler = (error: { status?: number }, _request, response, _next) => {
  if (response.headersSent) response.destroy();
  else response.sendStatus(isMissingFileError(error) ? 404 : (error.status ?? 500));
};

async function* readBody(request: Request, faults: StorageFaults): AsyncGenerator<Uint8Array> {
  for await (const chunk of request as AsyncIterable<Uint8Array>) {
    if (faults.dropAfterBytes !== null && (faults.dropAfterBytes -= chunk.length) < 0) {
      faults.dropAfterBytes = null;
      request.socket.destroy();
      throw new Error('Connection dropped by faults.dropAfterBytes');
    }
    yield chunk;
  }
}

/** Serves the signed URLs of `createDiskStorage`: ranged GET of objects, and PUT of upload parts. */
export async function startStorageServer(options: StorageServerOptions): Promise<StorageServer> {
  const { host, port, directory, secret } = options;
  const faults: StorageFaults = { refusalStatus: null, dropAfterBytes: null };
  const receivedPartNumbers: number[] = [];

  async function sendObject(grant: Grant & { method: 'GET' }, response: Response): Promise<void> {
    const root = getKeyDirectory(directory, grant.key);
    const storedType = await readFile(join(root, CONTENT_TYPE_FILE_NAME), 'utf8');
    response.setHeader('Content-Type', grant.contentType ?? storedType);
    response.sendFile(BODY_FILE_NAME, { root });
  }

  async function receivePart(
    grant: Grant & { method: 'PUT' },
    request: Request,
    response: Response,
  ): Promise<void> {
    receivedPartNumbers.push(grant.partNumber);
    const path = join(getUploadDirectory(directory, grant), String(grant.partNumber));
    await writeFileAtomically(directory, path, readBody(request, faults));
    response.sendStatus(200);
  }

  async function handleRequest(request: Request, response: Response): Promise<unknown> {
    response.set(CORS_HEADERS);
    if (request.method === 'OPTIONS') return response.sendStatus(204);
    if (faults.refusalStatus !== null) return response.sendStatus(faults.refusalStatus);
    const grant = verifyUrl(new URL(request.url, 'http://localhost'), secret);
    if (grant?.method !== request.method) return response.sendStatus(403);
    if (grant.method === 'GET') return sendObject(grant, response);
    if (Number(request.get('Content-Length')) !== grant.sizeBytes) return response.sendStatus(403);
    return receivePart(grant, request, response);
  }

  const { url, stop } = await startHttpServer(express().use(handleRequest, sendError), {
    host,
    port,
  });
  return {
    url,
    storage: createDiskStorage({ directory, secret, publicUrl: options.publicUrl ?? url }),
    faults,
    receivedPartNumbers,
    stop,
  };
}
