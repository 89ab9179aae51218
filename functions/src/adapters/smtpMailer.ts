import { SECOND_MS } from '@cuebook/core/time';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import type { Mailer } from '../ports/mailer';

interface SmtpMailerOptions {
  /** `smtps://user:password@host`, or `smtp://…?requireTLS=true` for STARTTLS. */
  url: string;
  /** Such as `Cuebook <sign-in@example.com>`. */
  sender: string;
  timeoutMs?: number;
}

/** The reply codes for an unknown or malformed mailbox (RFC 5321, section 4.2.3). */
const rejectedRecipientSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 551, 553]),
});

export function createSmtpMailer({
  url,
  sender,
  timeoutMs = 10 * SECOND_MS,
}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail({ to, ...content }) {
      try {
        // An address object is not parsed as a list, so `to` stays one recipient.
        await transport.sendMail({ ...content, from: sender, to: { name: '', address: to } });
        return 'sent';
      } catch (error) {
        if (rejectedRecipientSchema.safeParse(error).success) return 'rejected';
        throw error;
      }
    },
  };
}
