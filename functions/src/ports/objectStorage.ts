import type { Readable } from 'node:stream';

export interface MultipartUpload {
  key: string;
  uploadId: string;
}

export interface UploadedPart {
  partNumber: number;
  sizeBytes: number;
}

export interface ObjectStorage {
  createUpload(key: string, contentType: string): Promise<MultipartUpload>;
  /** The URL accepts a PUT of exactly `part.sizeBytes`. */
  signPartUrl(upload: MultipartUpload, part: UploadedPart, expiresInSec: number): Promise<string>;
  listParts(upload: MultipartUpload): Promise<UploadedPart[]>;
  completeUpload(upload: MultipartUpload): Promise<void>;
  /** Discards the parts. Idempotent. */
  abortUpload(upload: MultipartUpload): Promise<void>;
  /** The URL serves GET requests with ranges. `contentType` overrides the stored one. */
  signReadUrl(key: string, expiresInSec: number, contentType?: string): Promise<string>;
  /** Stores nothing when a `body` stream fails. */
  putObject(key: string, body: Uint8Array | Readable, contentType: string): Promise<void>;
  /** For objects that fit in memory. */
  getObject(key: string): Promise<Uint8Array>;
  /** Null when the object does not exist. */
  getObjectSize(key: string): Promise<number | null>;
  /** The keys of objects and of unfinished uploads under `prefix`. */
  listKeys(prefix: string): Promise<string[]>;
  /** Deletes the objects and aborts the unfinished uploads under `prefix`, which ends with `/`. Idempotent. */
  deletePrefix(prefix: string): Promise<void>;
}
