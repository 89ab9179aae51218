import { MINUTE_MS, SECOND_MS } from '@cuebook/core/time';
import { SignJWT } from 'jose';
import { createHash, createPrivateKey } from 'node:crypto';
import { connect, type ClientHttp2Stream, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import type { PushMessage, PushResult } from '../ports/pushSender';

export interface ApnsOptions {
  /** `https://api.push.apple.com`, or `https://api.sandbox.push.apple.com` for development builds. */
  url: string;
  teamId: string;
  keyId: string;
  /** The contents of the `.p8` file. */
  privateKey: string;
  bundleId: string;
  timeoutMs?: number;
}

/** APNs refuses a provider token older than an hour, and a new one more often than every 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * MINUTE_MS;
const UNREGISTERED_STATUS = 410;

interface ApnsResponse {
  status: number | undefined;
  body: string;
}

function readStatus(stream: ClientHttp2Stream): Promise<number | undefined> {
  return new Promise((resolve, reject) => {
    stream
      .on('response', (headers) => resolve(headers[':status']))
      .on('error', reject)
      .on('close', () => reject(new Error('APNs closed the stream without a response')));
  });
}

/** A connection per request: an idle function instance cannot keep one alive. */
async function postRequest(
  { url, timeoutMs = 10 * SECOND_MS }: ApnsOptions,
  headers: OutgoingHttpHeaders,
  body: string,
): Promise<ApnsResponse> {
  const session = connect(url);
  const stream = session.request(
    { ...headers, ':method': 'POST' },
    { signal: AbortSignal.timeout(timeoutMs) },
  );
  session.on('error', (error) => stream.destroy(error));
  try {
    return { status: await readStatus(stream.end(body)), body: await text(stream) };
  } finally {
    session.destroy();
  }
}

export interface ApnsClient {
  send(deviceToken: string, message: PushMessage): Promise<PushResult>;
}

export function createApnsClient(options: ApnsOptions): ApnsClient {
  const privateKey = createPrivateKey(options.privateKey);
  let providerToken: { value: Promise<string>; expiresAt: number } | undefined;

  function getProviderToken(): Promise<string> {
    if (!providerToken || providerToken.expiresAt <= Date.now()) {
      const value = new SignJWT({})
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuer(options.teamId)
        .setIssuedAt()
        .sign(privateKey);
      providerToken = { value, expiresAt: Date.now() + PROVIDER_TOKEN_LIFETIME_MS };
    }
    return providerToken.value;
  }

  return {
    async send(deviceToken, { title, body, sourceId }) {
      const headers = {
        ':path': `/3/device/${deviceToken}`,
        authorization: `bearer ${await getProviderToken()}`,
        'apns-topic': options.bundleId,
        'apns-push-type': 'alert',
        // The limit is 64 bytes, and a source ID can be longer.
        'apns-collapse-id': createHash('sha256').update(sourceId).digest('hex'),
      };
      // expo-notifications exposes the top-level `body` object as the notification's `data`.
      const payload = { aps: { alert: { title, body }, sound: 'default' }, body: { sourceId } };
      const response = await postRequest(options, headers, JSON.stringify(payload));
      if (response.status === 200) return 'sent';
      if (response.status === UNREGISTERED_STATUS) return 'unregistered';
      throw new Error(`APNs answered with status ${response.status}: ${response.body}`);
    },
  };
}
