export interface MailMessage {
  to: string;
  subject: string;
  /** Plain text only, so that nothing a user typed can become markup. */
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mail {
  send(message: MailMessage): Promise<void>;
}
