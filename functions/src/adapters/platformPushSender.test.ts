import { FirebaseMessagingError } from 'firebase-admin/messaging';
import { jwtVerify } from 'jose';
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createPlatformPushSender } from './platformPushSender';

const keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const message = { title: 'Your notes are ready', body: '光合作用 "1"', sourceId: 'lecture' };
const iphone = { platform: 'ios', token: 'ab'.repeat(32) };
const androidPhone = { platform: 'android', token: 'fcm:token' };

let apnsServer;
let requests;
let respond;
let messaging;

function createSender(apnsOptions = {}) {
  return createPlatformPushSender({
    messaging,
    apns: {
      url: `http://127.0.0.1:${apnsServer.address().port}`,
      teamId: 'TEAM',
      keyId: 'KEY',
      privateKey: keyPair.privateKey.export({ type: 'pkcs8', format: 'pem' }),
      bundleId: 'com.example.cuebook',
      ...apnsOptions,
    },
  });
}

beforeEach(async () => {
  requests = [];
  respond = (response) => response.end();
  messaging = { send: vi.fn(async () => 'message-id') };
  apnsServer = createServer(async (request, response) => {
    requests.push({ headers: request.headers, payload: await json(request) });
    respond(response);
  }).listen(0, '127.0.0.1');
  await once(apnsServer, 'listening');
});
afterEach(() => {
  apnsServer.close();
  vi.useRealTimers();
});

describe('APNs', () => {
  it('posts an alert for the device token', async () => {
    expect(await createSender().sendPush(iphone, message)).toBe('sent');
    expect(requests).toMatchObject([
      {
        headers: {
          ':method': 'POST',
          ':path': `/3/device/${iphone.token}`,
          'apns-topic': 'com.example.cuebook',
          'apns-push-type': 'alert',
        },
        payload: {
          aps: { alert: { title: message.title, body: message.body } },
          body: { sourceId: 'lecture' },
        },
      },
    ]);
  });

  it('signs the provider token with ES256', async () => {
    await createSender().sendPush(iphone, message);
    const token = requests[0].headers.authorization.replace('bearer ', '');
    expect(await jwtVerify(token, keyPair.publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', iat: expect.any(Number) },
    });
  });

  it('reuses a provider token for 20 minutes and replaces it within an hour', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    const sender = createSender();
    for (const minute of [0, 20, 59]) {
      vi.setSystemTime(Date.UTC(2027, 0, 1, 0, minute));
      await sender.sendPush(iphone, message);
    }
    const [first, second, third] = requests.map(({ headers }) => headers.authorization);
    expect(second).toBe(first);
    expect(third).not.toBe(first);
  });

  it('reports status 410 as unregistered', async () => {
    respond = (response) => response.writeHead(410).end('{"reason":"Unregistered"}');
    expect(await createSender().sendPush(iphone, message)).toBe('unregistered');
  });

  it('throws the reason of any other refusal', async () => {
    respond = (response) => response.writeHead(403).end('{"reason":"InvalidProviderToken"}');
    await expect(createSender().sendPush(iphone, message)).rejects.toThrow('InvalidProviderToken');
  });

  it('throws when the server does not answer within the timeout', async () => {
    respond = () => {};
    await expect(createSender({ timeoutMs: 100 }).sendPush(iphone, message)).rejects.toThrow();
  });

  it('throws when the connection is refused', async () => {
    const sender = createSender();
    await once(apnsServer.close(), 'close');
    await expect(sender.sendPush(iphone, message)).rejects.toThrow('ECONNREFUSED');
  });
});

describe('FCM', () => {
  it('sends a notification that names the source', async () => {
    expect(await createSender().sendPush(androidPhone, message)).toBe('sent');
    expect(messaging.send.mock.calls).toMatchObject([
      [{ token: 'fcm:token', notification: { body: message.body }, data: { sourceId: 'lecture' } }],
    ]);
  });

  it('reports an unregistered token', async () => {
    const code = 'registration-token-not-registered';
    messaging.send.mockRejectedValue(new FirebaseMessagingError({ code, message: code }));
    expect(await createSender().sendPush(androidPhone, message)).toBe('unregistered');
  });

  it('throws any other failure', async () => {
    const code = 'server-unavailable';
    messaging.send.mockRejectedValue(new FirebaseMessagingError({ code, message: code }));
    await expect(createSender().sendPush(androidPhone, message)).rejects.toThrow(code);
  });
});
