export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** `rejected` means that the server refuses the recipient permanently. Other failures throw. */
  sendMail(message: MailMessage): Promise<'sent' | 'rejected'>;
}
