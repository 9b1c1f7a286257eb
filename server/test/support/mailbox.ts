import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

interface ReceivedMail {
  to: string[];
  headers: string;
  subject: string;
  body: string;
}

function fromQuotedPrintable(encoded: string) {
  const bytes = encoded
    .replace(/=\r\n/g, '')
    .replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1');
}

function parse(to: string[], raw: string): ReceivedMail {
  const split = raw.indexOf('\r\n\r\n');
  const headers = raw.slice(0, split).replace(/\r\n[ \t]/g, ' ');
  const encodedBody = raw.slice(split + 4);
  const encoding = /^Content-Transfer-Encoding: (.*)$/m.exec(headers)?.[1];
  const body =
    encoding === 'base64'
      ? Buffer.from(encodedBody, 'base64')
      : encoding === 'quoted-printable'
        ? fromQuotedPrintable(encodedBody)
        : encodedBody;
  const subject = /^Subject: (.*)$/m
    .exec(headers)![1]!
    .replace(/=\?UTF-8\?([QB])\?(.*?)\?= ?/g, (_, kind, word) =>
      String(kind === 'B' ? Buffer.from(word, 'base64') : fromQuotedPrintable(word.replaceAll('_', ' '))),
    );
  return { to, headers, subject, body: String(body).replaceAll('\r\n', '\n').trim() };
}

/** An SMTP server on loopback, without TLS, that keeps what it receives. */
export async function startMailbox(host = '127.0.0.1') {
  const mailbox = {
    received: [] as ReceivedMail[],
    connections: 0,
    /** Turns every connection away. */
    down: false,
    /** The reply code for an address that is to be refused. */
    refusals: new Map<string, number>(),
    settings: {} as Record<string, string>,
    of: (address: string) => mailbox.received.filter(({ to }) => to.includes(address)),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  const refusal = (responseCode: number, message: string) => Object.assign(new Error(message), { responseCode });
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, done) {
      mailbox.connections++;
      done(mailbox.down ? refusal(421, 'Try again later') : undefined);
    },
    onRcptTo({ address }, _session, done) {
      const code = mailbox.refusals.get(address);
      done(code ? refusal(code, `Not for ${address}`) : undefined);
    },
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      mailbox.received.push(parse(to, await text(stream)));
      done();
    },
  });
  const listener = server.listen(0, host);
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  mailbox.settings = { SMTP_URL: `smtp://${host}:${port}`, MAIL_FROM: 'HR <hr@example.com>' };
  return mailbox;
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
