import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
/** The longest address that SMTP carries (RFC 5321). */
export const MAX_EMAIL_LENGTH = 254;

/** NFKC converts the full-width letters and `＠` of East Asian keyboards to ASCII. */
export const emailSchema = z
  .string()
  .max(2 * MAX_EMAIL_LENGTH)
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email({ pattern: z.regexes.html5Email }).max(MAX_EMAIL_LENGTH).regex(/@.+\./));

/** The digit zero of each script that number pads produce: ASCII, Arabic, Persian, Devanagari, Thai. */
const ZERO_CODE_POINTS = [0x30, 0x660, 0x6f0, 0x966, 0xe50];

/** The digits of `text` in ASCII: `123 456` and `１２３-４５６` both give `123456`. */
export function extractDigits(text: string): string {
  return [...text.normalize('NFKC')]
    .flatMap((character) => ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero))
    .filter((digit) => digit >= 0 && digit <= 9)
    .join('');
}

export const signInCodeSchema = z
  .string()
  .max(100)
  .transform(extractDigits)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH));
