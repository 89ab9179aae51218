import { expect, it } from 'vitest';
import { getClientKey } from './codeLimits';

it('treats the addresses of one IPv6 /64 network as one client', () => {
  expect(getClientKey('2001:db8:0:1::1')).toBe(getClientKey('2001:db8:0:1:ffff::2'));
});

it('separates IPv6 networks', () => {
  expect(getClientKey('2001:db8:0:1::1')).not.toBe(getClientKey('2001:db8:0:2::1'));
});

it('treats an IPv4-mapped address as its IPv4 address', () => {
  expect(getClientKey('::ffff:192.0.2.1')).toBe('192.0.2.1');
});
