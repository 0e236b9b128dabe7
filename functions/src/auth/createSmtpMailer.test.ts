import { inspect } from 'node:util';

import { startSmtpServer } from 'dev/servers/smtp/startSmtpServer';

import { createSmtpMailer } from './createSmtpMailer';

const FROM = 'Spoke <hello@spoke.test>';
const MESSAGE = {
  to: 'ada@example.com',
  subject: 'Your code – 123456',
  text: 'Your code is 123456.',
  html: '<p>Your code is <b>123456</b>.</p>',
};

let server;
let mailer;

beforeEach(async () => {
  server = await startSmtpServer();
  mailer = createSmtpMailer({ url: server.url, from: FROM });
});

afterEach(() => server.close());

it('delivers the subject, text and HTML from the configured sender', async () => {
  await mailer.sendMail(MESSAGE);

  expect(server.messages).toEqual([
    {
      sender: 'hello@spoke.test',
      recipients: ['ada@example.com'],
      subject: 'Your code – 123456',
      text: 'Your code is 123456.',
      html: '<p>Your code is <b>123456</b>.</p>',
    },
  ]);
});

it('keeps an apostrophe and a plus sign in the recipient', async () => {
  await mailer.sendMail({ ...MESSAGE, to: "o'neil+spoke@example.com" });

  expect(server.messages[0].recipients).toEqual(["o'neil+spoke@example.com"]);
});

it('does not split a recipient that contains a comma into two', async () => {
  await Promise.allSettled([
    mailer.sendMail({ ...MESSAGE, to: 'ada@example.com,eve@example.com' }),
  ]);

  expect(server.messages.flatMap(message => message.recipients)).not.toContain(
    'eve@example.com',
  );
});

it('rejects with the response code when the server refuses the recipient', async () => {
  server.setRefusing(true);

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(
    'SMTP delivery failed with code EENVELOPE and response code 550',
  );
});

it('omits the address of a refused recipient from the error', async () => {
  server.setRefusing(true);

  const error = await mailer.sendMail(MESSAGE).catch(reason => reason);

  expect(inspect(error)).toContain('SMTP delivery failed');
  expect(inspect(error)).not.toContain('ada@example.com');
});

it('does not send a password to a server without TLS', async () => {
  const url = server.url.replace('smtp://', 'smtp://spoke:password@');

  await expect(
    createSmtpMailer({ url, from: FROM }).sendMail(MESSAGE),
  ).rejects.toThrow('code ETLS');
});
