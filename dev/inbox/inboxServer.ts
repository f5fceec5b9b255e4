// An SMTP server that keeps mail in memory, with a page and a JSON API to read it.
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { ServiceAddresses } from '../ports';

/** Stand-ins for the operator's pages. */
const POLICY_VARIABLES: Record<string, string> = {
  '/terms': 'EXPO_PUBLIC_TERMS_URL',
  '/privacy': 'EXPO_PUBLIC_PRIVACY_URL',
};

interface InboxMessage {
  to: string;
  subject: string;
  text: string;
}

export async function startInbox({ host, ports }: ServiceAddresses): Promise<void> {
  const messages: InboxMessage[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        messages.unshift(...session.envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
        callback();
      }, callback);
    },
  });

  const httpServer = createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${host}`);
    if (url.pathname === '/api/messages') {
      const recipient = url.searchParams.get('to')?.toLowerCase();
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify(messages.filter(({ to }) => !recipient || to === recipient)));
    } else if (url.pathname in POLICY_VARIABLES) {
      response.setHeader('content-type', 'text/plain; charset=utf-8');
      response.end(`A deployment links to its operator’s own page, which ${POLICY_VARIABLES[url.pathname]} names.`);
    } else {
      response.setHeader('content-type', 'text/html; charset=utf-8');
      createReadStream(path.join(__dirname, 'inbox.html')).pipe(response);
    }
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, host), 'listening'),
    once(httpServer.listen(ports.inbox, host), 'listening'),
  ]);
}
