import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { renderInboxPage } from './inboxPage.mjs';

/**
 * Receives mail on `ports.smtp` and serves it on `ports.inbox`: a page at `/`, and JSON at
 * `/messages?to=<address>`, newest first. Both servers end with the process.
 */
export async function startInbox({ ports, host, onMessage }) {
  const messages = [];

  async function storeMessage(stream) {
    const { to, subject, text } = await simpleParser(stream);
    const message = { to: to.text, subject, text, receivedAt: Date.now() };
    messages.unshift(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => storeMessage(stream).then(callback, callback),
  });

  const httpServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://inbox');
    if (pathname === '/messages') {
      response.setHeader('Content-Type', 'application/json');
      response.end(JSON.stringify(messages.filter(({ to }) => to === searchParams.get('to'))));
    } else {
      response.setHeader('Content-Type', 'text/html; charset=utf-8');
      response.end(renderInboxPage(messages));
    }
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, '127.0.0.1'), 'listening'),
    once(httpServer.listen(ports.inbox, host), 'listening'),
  ]);
}
