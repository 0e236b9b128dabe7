import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from '../../ports';

export interface ReceivedMessage {
  sender: string;
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

export interface SmtpServer {
  url: string;
  /** Oldest first. */
  messages: ReceivedMessage[];
  /** While true, every recipient is refused with response code 550. */
  setRefusing(isRefusing: boolean): void;
  close(): Promise<void>;
}

/** Accepts mail and keeps it in memory. A `port` of 0 selects an ephemeral port. */
export async function startSmtpServer({ port = 0 } = {}): Promise<SmtpServer> {
  const messages: ReceivedMessage[] = [];
  let isRefusing = false;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(isRefusing ? new Error(`<${address}> is unknown`) : null);
    },
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(mail => {
        messages.push({
          sender: envelope.mailFrom ? envelope.mailFrom.address : '',
          recipients: envelope.rcptTo.map(({ address }) => address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
        });
        callback();
      }, callback);
    },
  });
  // The event also fires when a client resets its connection, which must not end the process.
  server.on('error', error => console.warn(`SMTP server: ${error.message}`));
  const listener = server.listen(port, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${LOOPBACK_HOST}:${(listener.address() as AddressInfo).port}`,
    messages,
    setRefusing(value) {
      isRefusing = value;
    },
    close: () => new Promise(resolve => server.close(resolve)),
  };
}
