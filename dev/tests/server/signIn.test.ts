import {
  initializeAccountEndpoint,
  requestCodeEndpoint,
  verifyCodeEndpoint,
} from '@cuebook/core/api/account';
import { HOUR_MS, MINUTE_MS } from '@cuebook/core/time';
import { createSmtpMailer } from '@cuebook/functions/adapters/smtpMailer';
import { accountModule } from '@cuebook/functions/modules/account/module';
import { getCodeLimit } from '@cuebook/functions/modules/signIn/codeLimits';
import { signInModule } from '@cuebook/functions/modules/signIn/module';
import { countRequest } from '@cuebook/functions/modules/usage/requestLimits';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startMailServer } from '../../standIns/mail/mailServer';
import { startTestServer } from '../support/testServer';

const sender = 'Cuebook <sign-in@example.com>';
const receivedMails = [];
let mailServer;
let server;
let email;
let nowMs;

beforeAll(async () => {
  const onMail = (mail) => receivedMails.push(mail);
  mailServer = await startMailServer({ host: '127.0.0.1', port: 0, onMail });
  server = await startTestServer([signInModule, accountModule], {
    signInSecret: 'test-secret',
    getNowMs: () => nowMs,
  });
});
afterAll(() => Promise.all([server.stop(), mailServer.stop()]));
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  nowMs = Date.now();
  server.context.mailer = createSmtpMailer({ url: mailServer.url, sender });
});

async function requestCode(address = email) {
  await server.callApi(requestCodeEndpoint, { email: address });
  return /\d{6}/.exec(receivedMails.at(-1).text)[0];
}

function verifyCode(code, address = email) {
  return server.callApi(verifyCodeEndpoint, { email: address, code });
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** The user ID in the custom token that a fresh code yields. */
async function signIn(address = email) {
  const { customToken } = await verifyCode(await requestCode(address), address);
  return JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url')).uid;
}

async function readUser(userId) {
  return (await server.context.firestore.doc(`users/${userId}`).get()).data();
}

describe('requesting a code', () => {
  it('mails the code to the address', async () => {
    const code = await requestCode();
    expect(receivedMails.at(-1)).toMatchObject({
      to: [email],
      subject: `${code} is your Cuebook code`,
    });
  });

  it('stores neither the code nor the address', async () => {
    const code = await requestCode();
    const { docs } = await server.context.firestore.collection('signInCodes').get();
    const values = docs.flatMap((document) => [document.id, ...Object.values(document.data())]);

    expect(docs.length).toBeGreaterThan(0);
    expect(values.map(String)).not.toContain(code);
    expect(values.join()).not.toContain(email);
  });

  it('answers the same for a known and an unknown address', async () => {
    const account = await server.createAccount();
    expect(await server.callApi(requestCodeEndpoint, { email: account.email })).toEqual(
      await server.callApi(requestCodeEndpoint, { email }),
    );
  });

  it('refuses the sixth request of an hour and names the wait', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode();
    nowMs += 18 * MINUTE_MS;
    await expect(requestCode()).rejects.toMatchObject({
      code: 'rate_limited',
      userMessage: expect.stringContaining('42 minutes'),
    });
  });

  it('accepts requests again after the hour', async () => {
    for (let index = 0; index < 5; index += 1) await requestCode();
    nowMs += HOUR_MS;
    expect(await requestCode()).toHaveLength(6);
  });

  it('limits one client across addresses', async () => {
    const clientAddress = '192.0.2.1';
    for (let index = 0; index < 100; index += 1) {
      await countRequest(server.context, getCodeLimit(server.context, 'client', clientAddress));
    }
    await expect(
      server.callApi(requestCodeEndpoint, { email }, { 'X-Forwarded-For': clientAddress }),
    ).rejects.toMatchObject({ code: 'rate_limited' });
  });

  it('names a recipient that the mail server rejects', async () => {
    await expect(requestCode('name@example.invalid')).rejects.toMatchObject({
      userMessage: expect.stringContaining('typos'),
    });
  });

  it('reports a mail server that never answers', async () => {
    const silentServer = createServer().listen(0, '127.0.0.1');
    await once(silentServer, 'listening');
    const url = `smtp://127.0.0.1:${silentServer.address().port}`;
    server.context.mailer = createSmtpMailer({ url, sender, timeoutMs: 100 });

    await expect(requestCode()).rejects.toMatchObject({ code: 'service_unavailable' });
    silentServer.close();
  });

  describe('during a mail outage', () => {
    const failingMailer = { sendMail: () => Promise.reject(new Error('ECONNREFUSED')) };

    it('keeps the previous code valid', async () => {
      const code = await requestCode();
      server.context.mailer = failingMailer;
      await expect(requestCode()).rejects.toThrow();
      expect(await verifyCode(code)).toMatchObject({ status: 'verified' });
    });

    it('does not count the requests against the address', async () => {
      server.context.mailer = failingMailer;
      for (let index = 0; index < 6; index += 1) {
        await expect(requestCode()).rejects.toMatchObject({ code: 'service_unavailable' });
      }
    });
  });
});

describe('verifying a code', () => {
  it('creates a free account at the first sign-in', async () => {
    expect(await readUser(await signIn())).toMatchObject({ email, plan: 'free' });
  });

  it('opens the same account for a capitalized address with a trailing space', async () => {
    expect(await signIn(`${email.toUpperCase()} `)).toBe(await signIn());
  });

  it('accepts a code pasted with a space', async () => {
    const code = await requestCode();
    const result = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`);
    expect(result.status).toBe('verified');
  });

  it('counts down the remaining attempts', async () => {
    const wrongCode = createWrongCode(await requestCode());
    expect(await verifyCode(wrongCode)).toEqual({ status: 'incorrect', remainingAttemptCount: 4 });
  });

  it('accepts the right code on the fifth attempt', async () => {
    const code = await requestCode();
    for (let index = 0; index < 4; index += 1) await verifyCode(createWrongCode(code));
    expect((await verifyCode(code)).status).toBe('verified');
  });

  it('evaluates at most five of twenty concurrent guesses', async () => {
    const code = await requestCode();
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => verifyCode(createWrongCode(code))),
    );
    const evaluatedCount = results.filter(({ value }) => value?.status === 'incorrect').length;
    expect(evaluatedCount).toBeGreaterThan(0);
    expect(evaluatedCount).toBeLessThanOrEqual(5);
  });

  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    for (let index = 0; index < 5; index += 1) await verifyCode(createWrongCode(code));
    expect(await verifyCode(code)).toEqual({ status: 'expired' });
  });

  it('accepts a code only once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    expect(await verifyCode(code)).toEqual({ status: 'expired' });
  });

  it('refuses a code after ten minutes', async () => {
    const code = await requestCode();
    nowMs += 10 * MINUTE_MS;
    expect(await verifyCode(code)).toEqual({ status: 'expired' });
  });

  it("refuses another address's code", async () => {
    const code = await requestCode();
    expect(await verifyCode(code, `other-${email}`)).toEqual({ status: 'expired' });
  });

  it('unlinks a password that was set without verifying the address', async () => {
    const { uid } = await server.context.auth.createUser({ email, password: 'unverified' });
    await signIn();
    expect((await server.context.auth.getUser(uid)).providerData).toEqual([]);
  });

  it('refuses a disabled account', async () => {
    await server.context.auth.createUser({ email, emailVerified: true, disabled: true });
    await expect(signIn()).rejects.toMatchObject({
      userMessage: 'This account has been suspended.',
    });
  });

  it('creates a new account while the deleted one awaits its purge', async () => {
    const deletedUserId = await signIn();
    await server.context.firestore.doc(`accountTombstones/${deletedUserId}`).set({ deletedAt: 1 });
    expect(await signIn()).not.toBe(deletedUserId);
  });
});

describe('initializing an account after platform sign-in', () => {
  async function createPlatformAccount(userFields) {
    const account = await server.createAccount(userFields);
    await server.context.auth.updateUser(account.userId, { emailVerified: true });
    return { ...account, reference: server.context.firestore.doc(`users/${account.userId}`) };
  }

  it('creates the user document', async () => {
    const account = await createPlatformAccount();
    await account.reference.delete();
    await account.callApi(initializeAccountEndpoint);
    expect(await account.readUser()).toMatchObject({ email: account.email, plan: 'free' });
  });

  it('keeps the usage of an existing account', async () => {
    const account = await createPlatformAccount({ minutesUsedThisMonth: 115 });
    await account.callApi(initializeAccountEndpoint);
    expect((await account.readUser()).minutesUsedThisMonth).toBe(115);
  });

  it("creates nothing for a deleted account's token", async () => {
    const account = await createPlatformAccount();
    await account.reference.delete();
    await server.context.firestore.doc(`accountTombstones/${account.userId}`).set({ deletedAt: 1 });

    await expect(account.callApi(initializeAccountEndpoint)).rejects.toMatchObject({
      code: 'unauthenticated',
    });
    expect(await account.readUser()).toBeUndefined();
  });

  it('refuses an unverified address', async () => {
    const account = await server.createAccount();
    await server.context.auth.updateUser(account.userId, { emailVerified: false });
    await expect(account.callApi(initializeAccountEndpoint)).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  it.each([{}, { Authorization: 'Bearer not-a-token' }])(
    'refuses the headers %o',
    async (headers) => {
      await expect(server.callApi(initializeAccountEndpoint, {}, headers)).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    },
  );
});
