import { createHmac } from 'node:crypto';

/** What a signed URL permits. A PUT grant names one part of one upload, and its exact size. */
export type Grant =
  | { method: 'GET'; key: string; contentType?: string }
  | { method: 'PUT'; key: string; uploadId: string; partNumber: number; sizeBytes: number };

interface SignedGrant {
  grant: Grant;
  expiresAt: number;
}

function computeSignature(secret: string, encodedGrant: string): string {
  return createHmac('sha256', secret).update(encodedGrant).digest('base64url');
}

function getUrlPath(key: string): string {
  return `/${key.split('/').map(encodeURIComponent).join('/')}`;
}

export function signUrl(
  baseUrl: string,
  secret: string,
  grant: Grant,
  expiresInSec: number,
): string {
  const signedGrant: SignedGrant = { grant, expiresAt: Date.now() + expiresInSec * 1000 };
  const encodedGrant = Buffer.from(JSON.stringify(signedGrant)).toString('base64url');
  const query = new URLSearchParams({
    grant: encodedGrant,
    signature: computeSignature(secret, encodedGrant),
  });
  return `${baseUrl}${getUrlPath(grant.key)}?${query}`;
}

/** Null when the URL is unsigned, altered or expired. */
export function verifyUrl(url: URL, secret: string): Grant | null {
  const encodedGrant = url.searchParams.get('grant') ?? '';
  if (url.searchParams.get('signature') !== computeSignature(secret, encodedGrant)) return null;
  const { grant, expiresAt }: SignedGrant = JSON.parse(
    Buffer.from(encodedGrant, 'base64url').toString(),
  );
  return expiresAt > Date.now() && url.pathname === getUrlPath(grant.key) ? grant : null;
}
