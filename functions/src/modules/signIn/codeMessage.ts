import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@cuebook/core/signIn';
import type { MailMessage } from '../../ports/mailer';

/** The subject starts with the code, so that a notification shows it and iOS offers to fill it in. */
export function createCodeMessage(email: string, code: string): MailMessage {
  const instruction = 'Enter this code in Cuebook to sign in:';
  const footnote = `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this email.`;
  return {
    to: email,
    subject: `${code} is your Cuebook code`,
    text: `${instruction}\n\n${code}\n\n${footnote}\n`,
    html: `<div lang="en" style="max-width:420px;margin:0 auto;padding:24px;font:16px/1.45 system-ui,sans-serif">
  <p style="font-size:24px;font-weight:800;margin:0 0 16px">Cuebook</p>
  <p>${instruction}</p>
  <p style="font-size:36px;font-weight:700;letter-spacing:6px;margin:16px 0">${code}</p>
  <p style="font-size:14px">${footnote}</p>
</div>`,
  };
}
