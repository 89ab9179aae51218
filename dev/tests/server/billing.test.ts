import { getEntitlementsEndpoint, redeemReceiptsEndpoint } from '@cuebook/core/api/billing';
import { getSourcePath } from '@cuebook/core/paths';
import { DAY_MS, MINUTE_MS } from '@cuebook/core/time';
import { rejectingReceiptVerifier } from '@cuebook/functions/adapters/rejectingReceiptVerifier';
import { billingModule } from '@cuebook/functions/modules/billing/module';
import { refreshPurchases } from '@cuebook/functions/modules/billing/refreshPurchases';
import { chargeUsage, readUser, refundUsage } from '@cuebook/functions/modules/usage/meters';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createFakeReceipt, fakeReceiptVerifier } from '../../standIns/billing/fakeReceipts';
import { seedSource } from '../support/seedSource';
import { startTestServer } from '../support/testServer';

const START_TIME = Date.parse('2027-01-10T12:00Z');
const purchase = {
  purchaseId: 'purchase',
  productId: 'pro.monthly',
  expiresAt: START_TIME + 30 * DAY_MS,
};
const unreachableVerifier = { verifyReceipt: () => Promise.reject(new Error('ETIMEDOUT')) };

let server;
let account;
let nowMs;

beforeEach(async () => {
  nowMs = START_TIME;
  server = await startTestServer([billingModule], {
    receiptVerifier: fakeReceiptVerifier,
    getNowMs: () => nowMs,
  });
  account = await server.createAccount();
});
afterEach(() => server.stop());

function redeemPurchases(purchases, caller = account) {
  return caller.callApi(redeemReceiptsEndpoint, { receipts: purchases.map(createFakeReceipt) });
}

describe('redeeming a receipt', () => {
  it('grants Pro until the purchase expires', async () => {
    await redeemPurchases([purchase]);
    expect(await account.readUser()).toMatchObject({
      plan: 'pro',
      planExpiresAt: purchase.expiresAt,
    });
  });

  it('writes one entitlement for a repeated receipt', async () => {
    await redeemPurchases([purchase]);
    const { entitlements } = await redeemPurchases([purchase]);
    expect(entitlements).toMatchObject([
      { userId: account.userId, product: 'pro.monthly', active: true },
    ]);
  });

  it('grants nothing for an expired purchase', async () => {
    await redeemPurchases([{ ...purchase, expiresAt: START_TIME }]);
    expect((await account.readUser()).plan).toBe('free');
  });

  it('keeps the latest expiry of several purchases', async () => {
    await redeemPurchases([
      purchase,
      { ...purchase, purchaseId: 'older', expiresAt: START_TIME + 1 },
    ]);
    expect((await account.readUser()).planExpiresAt).toBe(purchase.expiresAt);
  });

  it('binds a purchase to one of two accounts that redeem it at once', async () => {
    const accounts = [account, await server.createAccount()];
    await Promise.allSettled(accounts.map((caller) => redeemPurchases([purchase], caller)));
    const users = await Promise.all(accounts.map((caller) => caller.readUser()));
    expect(users.map((user) => user.plan).sort()).toEqual(['free', 'pro']);
  });

  it("says that a purchase is another account's", async () => {
    await redeemPurchases([purchase], await server.createAccount());
    await expect(redeemPurchases([purchase])).rejects.toMatchObject({
      userMessage: expect.stringContaining('another Cuebook account'),
    });
  });

  it('redeems a valid receipt that follows a refused one', async () => {
    const receipts = [{ store: 'appStore', payload: 'unknown' }, createFakeReceipt(purchase)];
    const { entitlements } = await account.callApi(redeemReceiptsEndpoint, { receipts });
    expect(entitlements).toMatchObject([{ active: true }]);
  });

  it.each([
    ['the production verifier', rejectingReceiptVerifier, 'invalid_request'],
    ['an unreachable store', unreachableVerifier, 'service_unavailable'],
  ])('changes nothing with %s', async (_name, verifier, code) => {
    server.context.receiptVerifier = verifier;
    await expect(redeemPurchases([purchase])).rejects.toMatchObject({ code });
    expect((await account.readUser()).plan).toBe('free');
  });
});

describe('a redeemed purchase', () => {
  beforeEach(() => redeemPurchases([purchase]));

  async function refreshWithVerifier(verifier, timeMs) {
    nowMs = timeMs;
    server.context.receiptVerifier = verifier;
    await refreshPurchases(server.context);
    return account.readUser();
  }

  it('is inactive at its expiry, before any refresh', async () => {
    nowMs = purchase.expiresAt;
    const { entitlements } = await account.callApi(getEntitlementsEndpoint);
    expect(entitlements).toMatchObject([{ active: false }]);
  });

  it('returns the account to Free at expiry and keeps its content', async () => {
    const { firestore } = server.context;
    const { address } = await seedSource(firestore, account.userId, ['Hello.']);

    const user = await refreshWithVerifier(fakeReceiptVerifier, purchase.expiresAt);

    expect(user).toMatchObject({ plan: 'free', planExpiresAt: null });
    expect((await firestore.doc(getSourcePath(address)).get()).exists).toBe(true);
  });

  it('is extended by a renewal in the store', async () => {
    const expiresAt = purchase.expiresAt + 30 * DAY_MS;
    const verifier = { verifyReceipt: async () => ({ ...purchase, expiresAt }) };
    const user = await refreshWithVerifier(verifier, purchase.expiresAt - 10 * MINUTE_MS);
    expect(user.planExpiresAt).toBe(expiresAt);
  });

  it('ends within a day of its revocation', async () => {
    expect((await refreshWithVerifier(rejectingReceiptVerifier, START_TIME + DAY_MS)).plan).toBe(
      'free',
    );
  });

  it('stays active while the store is unreachable', async () => {
    expect((await refreshWithVerifier(unreachableVerifier, START_TIME + DAY_MS)).plan).toBe('pro');
  });
});

describe('usage meters', () => {
  function updateUsage(update) {
    return server.context.firestore.runTransaction(async (transaction) =>
      update(transaction, await readUser(server.context, account.userId, transaction)),
    );
  }

  function chargeMeter(meter, amount) {
    return updateUsage((transaction, user) =>
      chargeUsage(server.context, transaction, user, meter, amount),
    );
  }

  it.each([
    ['minutes', 40, 'minutesUsedThisMonth', 120],
    ['podcasts', 1, 'podcastsUsedThisMonth', 3],
    ['chatMessages', 7, 'chatMessagesUsedToday', 20],
  ])(
    'keeps twenty concurrent charges within the limit of %s',
    async (meter, amount, field, limit) => {
      const results = await Promise.allSettled(
        Array.from({ length: 20 }, () => chargeMeter(meter, amount)),
      );
      const acceptedCount = results.filter(({ status }) => status === 'fulfilled').length;
      expect(acceptedCount).toBeGreaterThan(0);
      expect(acceptedCount * amount).toBeLessThanOrEqual(limit);
      expect((await account.readUser())[field]).toBe(acceptedCount * amount);
    },
  );

  it("does not refund January's charge to February", async () => {
    const januaryCharge = await chargeMeter('minutes', 30);
    nowMs = Date.parse('2027-02-01Z');
    await chargeMeter('minutes', 50);

    await updateUsage((transaction, user) =>
      refundUsage(server.context, transaction, user, januaryCharge),
    );

    expect((await account.readUser()).minutesUsedThisMonth).toBe(50);
  });
});
