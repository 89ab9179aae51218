import {
  AbortMultipartUploadCommand,
  CompleteMultipartUploadCommand,
  CreateMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  ListMultipartUploadsCommand,
  paginateListObjectsV2,
  paginateListParts,
  S3Client,
  S3ServiceException,
  UploadPartCommand,
  type Part,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { MultipartUpload, ObjectStorage } from '../ports/objectStorage';

export interface S3StorageOptions {
  /** The server's address, without the bucket. */
  url: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const DELETE_CONCURRENCY = 16;

const partSchema = z.object({ PartNumber: z.number(), Size: z.number() });
const uploadSchema = z.object({ Key: z.string(), UploadId: z.string() });

function ignoreNotFound(error: unknown): null {
  if (error instanceof S3ServiceException && error.$metadata.httpStatusCode === 404) return null;
  throw error;
}

function parseUpload(value: unknown): MultipartUpload {
  const { Key, UploadId } = uploadSchema.parse(value);
  return { key: Key, uploadId: UploadId };
}

export function createS3Storage(options: S3StorageOptions): ObjectStorage {
  const { bucket: Bucket, accessKeyId, secretAccessKey } = options;
  const client = new S3Client({
    endpoint: options.url,
    region: options.region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The default signs the checksum of an empty body into part URLs.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 10 * SECOND_MS, socketTimeout: 2 * MINUTE_MS },
  });

  const getUploadInput = (
    upload: MultipartUpload,
  ): { Bucket: string; Key: string; UploadId: string } => ({
    Bucket,
    Key: upload.key,
    UploadId: upload.uploadId,
  });

  async function listStoredParts(upload: MultipartUpload): Promise<Part[]> {
    const parts: Part[] = [];
    for await (const page of paginateListParts({ client }, getUploadInput(upload))) {
      parts.push(...(page.Parts ?? []));
    }
    // SeaweedFS lists every copy of a part that was sent twice; the copies are identical.
    return [...new Map(parts.map((part) => [part.PartNumber, part])).values()];
  }

  async function listObjectKeys(Prefix: string): Promise<string[]> {
    const keys: string[] = [];
    for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
      keys.push(...(page.Contents ?? []).flatMap((object) => object.Key ?? []));
    }
    return keys;
  }

  async function listUploads(Prefix: string, after?: MultipartUpload): Promise<MultipartUpload[]> {
    const page = await client.send(
      new ListMultipartUploadsCommand({
        Bucket,
        Prefix,
        KeyMarker: after?.key,
        UploadIdMarker: after?.uploadId,
      }),
    );
    const uploads = (page.Uploads ?? []).map(parseUpload);
    return page.IsTruncated && uploads.length > 0
      ? [...uploads, ...(await listUploads(Prefix, uploads.at(-1)))]
      : uploads;
  }

  async function abortUpload(upload: MultipartUpload): Promise<void> {
    await client
      .send(new AbortMultipartUploadCommand(getUploadInput(upload)))
      .catch(ignoreNotFound);
  }

  return {
    async createUpload(Key, ContentType) {
      return parseUpload(
        await client.send(new CreateMultipartUploadCommand({ Bucket, Key, ContentType })),
      );
    },
    signPartUrl(upload, part, expiresIn) {
      const command = new UploadPartCommand({
        ...getUploadInput(upload),
        PartNumber: part.partNumber,
        ContentLength: part.sizeBytes,
      });
      return getSignedUrl(client, command, { expiresIn });
    },
    async listParts(upload) {
      return (await listStoredParts(upload))
        .map((part) => partSchema.parse(part))
        .map(({ PartNumber, Size }) => ({ partNumber: PartNumber, sizeBytes: Size }));
    },
    async completeUpload(upload) {
      const parts = await listStoredParts(upload);
      await client.send(
        new CompleteMultipartUploadCommand({
          ...getUploadInput(upload),
          MultipartUpload: { Parts: parts.map(({ PartNumber, ETag }) => ({ PartNumber, ETag })) },
        }),
      );
    },
    abortUpload,
    signReadUrl: (Key, expiresIn, ResponseContentType) =>
      getSignedUrl(client, new GetObjectCommand({ Bucket, Key, ResponseContentType }), {
        expiresIn,
      }),
    async putObject(Key, Body, ContentType) {
      await new Upload({ client, params: { Bucket, Key, Body, ContentType } }).done();
    },
    async getObject(Key) {
      const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
      if (!Body) throw new Error(`GetObject response for ${Key} has no body`);
      return Body.transformToByteArray();
    },
    async getObjectSize(Key) {
      const head = await client.send(new HeadObjectCommand({ Bucket, Key })).catch(ignoreNotFound);
      return head?.ContentLength ?? null;
    },
    async listKeys(prefix) {
      const [keys, uploads] = await Promise.all([listObjectKeys(prefix), listUploads(prefix)]);
      return [...new Set([...keys, ...uploads.map((upload) => upload.key)])].sort();
    },
    // Objects are deleted one by one because Google Cloud Storage lacks multi-object delete.
    async deletePrefix(prefix) {
      const limit = pLimit(DELETE_CONCURRENCY);
      await limit.map(await listUploads(prefix), abortUpload);
      await limit.map(await listObjectKeys(prefix), (Key) =>
        client.send(new DeleteObjectCommand({ Bucket, Key })).catch(ignoreNotFound),
      );
    },
  };
}
