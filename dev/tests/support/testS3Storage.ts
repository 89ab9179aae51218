import { createS3Storage } from '@cuebook/functions/adapters/s3Storage';

const TEST_NAME = 'cuebook-test';

/** The SeaweedFS of docs/pipeline.md, which creates the bucket at the first write. */
export function createTestS3Storage() {
  return createS3Storage({
    url: process.env.STORAGE_TEST_URL,
    bucket: TEST_NAME,
    region: 'us-east-1',
    accessKeyId: TEST_NAME,
    secretAccessKey: TEST_NAME,
  });
}
