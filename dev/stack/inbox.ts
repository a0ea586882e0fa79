import { once } from 'node:events';
import { createServer } from 'node:http';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { InboxMessage } from './types';

const MAX_MESSAGE_COUNT = 500;

/**
 * Receives what the real senders deliver: mail over SMTP, and SMS at Kannel's
 * `/cgi-bin/sendsms`. Any other HTTP path lists the messages, newest first.
 * Returns a function that stops both servers.
 */
export async function startInbox(
  host: string,
  ports: { smtp: number; inbox: number }
): Promise<() => void> {
  let messages: InboxMessage[] = [];
  function addMessage(to: string, text: string): void {
    const message = { to, text: text.trim(), at: new Date().toISOString() };
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        envelope.rcptTo.forEach(({ address }) =>
          addMessage(address, mail.text ?? '')
        );
        done();
      }, done);
    },
  });
  const httpServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(
      request.url ?? '',
      `http://${host}`
    );
    if (pathname === '/cgi-bin/sendsms') {
      addMessage(searchParams.get('to') ?? '', searchParams.get('text') ?? '');
      response.writeHead(202).end('0: Accepted for delivery');
    } else {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(messages));
    }
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, host), 'listening'),
    once(httpServer.listen(ports.inbox, host), 'listening'),
  ]);
  return () => {
    smtpServer.close();
    httpServer.close();
  };
}
