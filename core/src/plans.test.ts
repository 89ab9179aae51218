import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addUsage,
  getActivePlan,
  getBillableMinutes,
  getMonthlyResetTime,
  getUsage,
  isFeatureIncluded,
} from './plans';
import { createUser } from './user';

const JANUARY_END = Date.parse('2027-01-31T23:59:59.999Z');
const user = {
  ...createUser('user', 'name@example.com', JANUARY_END),
  minutesUsedThisMonth: 115,
  podcastsUsedThisMonth: 2,
  chatMessagesUsedToday: 6,
};

describe('getUsage', () => {
  it.each([
    ['minutes', { used: 115, limit: 120, remaining: 5 }],
    ['podcasts', { used: 2, limit: 3, remaining: 1 }],
    ['chatMessages', { used: 6, limit: 20, remaining: 14 }],
  ])('applies the free limit of %s', (meter, expected) => {
    expect(getUsage(user, meter, JANUARY_END)).toEqual(expected);
  });

  it.each([
    ['minutes', 3000],
    ['podcasts', Infinity],
    ['chatMessages', Infinity],
  ])('applies the pro limit of %s', (meter, limit) => {
    expect(getUsage({ ...user, plan: 'pro' }, meter, JANUARY_END).limit).toBe(limit);
  });

  it.each(['minutes', 'podcasts', 'chatMessages'])('resets %s with the UTC month', (meter) => {
    expect(getUsage(user, meter, JANUARY_END + 1).used).toBe(0);
  });

  it('resets only chat messages with the UTC day', () => {
    const previousDayUser = { ...user, usageDay: '2027-01-30' };
    expect(addUsage(previousDayUser, 'chatMessages', 1, JANUARY_END)).toMatchObject({
      minutesUsedThisMonth: 115,
      podcastsUsedThisMonth: 2,
      chatMessagesUsedToday: 1,
    });
  });

  it('leaves no minutes when Pro expires above the free limit', () => {
    const expiredUser = { ...user, plan: 'pro', planExpiresAt: 1, minutesUsedThisMonth: 900 };
    expect(getUsage(expiredUser, 'minutes', JANUARY_END).remaining).toBe(0);
  });
});

it('restores the counters when a charge is refunded', () => {
  const meters = fc.constantFrom('minutes', 'podcasts', 'chatMessages');
  fc.assert(
    fc.property(meters, fc.nat(300), (meter, amount) => {
      const chargedUser = { ...user, ...addUsage(user, meter, amount, JANUARY_END) };
      expect(user).toMatchObject(addUsage(chargedUser, meter, -amount, JANUARY_END));
    }),
    { seed: 1 },
  );
});

it('ends Pro at its expiry time', () => {
  const proUser = { ...user, plan: 'pro', planExpiresAt: 1000 };
  expect([getActivePlan(proUser, 999), getActivePlan(proUser, 1000)]).toEqual(['pro', 'free']);
});

it('includes only PDF and Markdown in the free plan', () => {
  const features = ['pdf', 'markdown', 'word', 'html', 'notion'];
  expect(features.filter((name) => isFeatureIncluded('free', name))).toEqual(['pdf', 'markdown']);
});

it('bills every started minute', () => {
  expect([1, 60, 60.1, 600].map(getBillableMinutes)).toEqual([1, 1, 2, 10]);
});

it('resets in January after December', () => {
  expect(getMonthlyResetTime(Date.parse('2027-12-31T12:00Z'))).toBe(Date.parse('2028-01-01Z'));
});
