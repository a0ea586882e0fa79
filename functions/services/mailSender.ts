import type { CodeSender } from './codeSender';

const SMTP_TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  auth?: { user: string; pass: string };
  /** Defaults to true. Turn it off only for a relay on the same host. */
  requireTLS?: boolean;
}

export function createMailSender({ from, ...relay }: SmtpSettings): CodeSender {
  return async (address, { subject, text }) => {
    // Imported on use, to keep it out of every other function's cold start.
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      requireTLS: true,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
      ...relay,
    });
    await transport.sendMail({
      from,
      to: { name: '', address },
      subject,
      text,
    });
  };
}
