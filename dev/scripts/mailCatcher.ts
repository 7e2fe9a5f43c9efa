import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { DEV_PORTS, LOOPBACK_HOST } from '../functions/devServer';
import type { InboxMessage } from '../functions/inbox';

const MAX_MESSAGE_COUNT = 200;

interface MailCatcherOptions {
  /** The interface of the inbox. SMTP always listens on loopback. */
  host?: string;
  shouldPrintCodes?: boolean;
}

/** Accepts the functions' mail over SMTP and serves it as JSON, newest first, at `getInboxUrl()`. */
export async function startMailCatcher({
  host = LOOPBACK_HOST,
  shouldPrintCodes = true,
}: MailCatcherOptions = {}): Promise<{ stop(): Promise<void> }> {
  let messages: InboxMessage[] = [];

  async function receiveMessage(stream: Readable, recipient: string): Promise<void> {
    const { subject = '', text = '' } = await simpleParser(stream);
    const code = /\b\d{6}\b/.exec(text)?.[0] ?? null;
    const message = { recipient, subject, text, code, receivedAt: Date.now() };
    messages = [message, ...messages].slice(0, MAX_MESSAGE_COUNT);
    if (shouldPrintCodes) console.log(`Sign-in code for ${recipient}: ${code}`);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finish) {
      const recipient = session.envelope.rcptTo.map(({ address }) => address).join(', ');
      receiveMessage(stream, recipient).then(() => finish(), finish);
    },
  });
  const inboxServer = createServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'application/json', 'Access-Control-Allow-Origin': '*' });
    response.end(JSON.stringify(messages));
  });

  await once(inboxServer.listen(DEV_PORTS.inbox, host), 'listening');
  await once(smtpServer.listen(DEV_PORTS.smtp, LOOPBACK_HOST), 'listening');

  return {
    async stop() {
      inboxServer.close();
      inboxServer.closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
