import { simpleParser } from 'mailparser';
import { once } from 'node:events';
import { appendFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
}

interface MailServerOptions {
  host: string;
  port: number;
  /** A file that gets one line of JSON per message, for tests in other processes. */
  logPath?: string;
  onMail?: (mail: ReceivedMail) => void;
}

function printMail({ to, subject, text }: ReceivedMail): void {
  console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

/** An SMTP server that delivers nothing. Like a real one, it rejects recipients at `.invalid`. */
export async function startMailServer({
  host,
  port,
  logPath,
  onMail = printMail,
}: MailServerOptions): Promise<{ url: string; stop(): Promise<void> }> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, callback) {
      callback(address.endsWith('.invalid') ? new Error('Mailbox unavailable') : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = { to: envelope.rcptTo.map(({ address }) => address), subject, text };
        if (logPath) appendFileSync(logPath, `${JSON.stringify(mail)}\n`);
        onMail(mail);
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.error(`Mail server: ${error.message}`));
  const listener = server.listen(port, host);
  await once(listener, 'listening');
  return {
    url: `smtp://${host}:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
