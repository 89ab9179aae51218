import { describe, expect, it } from 'vitest';
import { emailSchema, signInCodeSchema } from './signIn';

describe('emailSchema', () => {
  it.each([
    ['Name@Example.com ', 'name@example.com'],
    ['\u00a0name@example.com\n', 'name@example.com'],
    ['ｎａｍｅ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'name@example.com'],
    ["o'brien+notes@mail.example.co.uk", "o'brien+notes@mail.example.co.uk"],
    ['name@example.xn--p1ai', 'name@example.xn--p1ai'],
  ])('reads %j as %s', (input, expected) => {
    expect(emailSchema.parse(input)).toBe(expected);
  });

  it.each([
    '',
    'name',
    'name@example',
    'first@example.com,second@example.com',
    'name@example.com\r\nBcc: other@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('refuses %j', (input) => {
    expect(emailSchema.safeParse(input).success).toBe(false);
  });
});

describe('signInCodeSchema', () => {
  it.each(['012 456', '012-456\n', '０１２４５６', '٠١٢٤٥٦', '012456 is your Cuebook code'])(
    'reads %j',
    (input) => {
      expect(signInCodeSchema.parse(input)).toBe('012456');
    },
  );

  it.each(['12345', '1234567', 'abcdef'])('refuses %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false);
  });
});
