import { inspect } from 'node:util';

import { logger } from 'firebase-functions/logger';

import { requestSignInCode } from 'dev/testing/server/requestSignInCode';
import { startTestServer } from 'dev/testing/server/startTestServer';

const email = 'sam@example.com';
const TRANSCRIPT = 'My best mistake\n at work was a confidential one.';

let server;
let logEntries;

beforeEach(async () => {
  logEntries = [];
  for (const method of Object.keys(logger)) {
    jest.spyOn(logger, method).mockImplementation((...values) => {
      logEntries.push(inspect(values, { depth: null }));
    });
  }
  server = await startTestServer();
});
afterEach(() => server.close());

it('logs nothing from sign-in through analysis to account deletion', async () => {
  const client = await server.addAccount({ user: { email } });
  const code = await requestSignInCode(server, email);

  await client.call('verifyCode', { email, code });
  await client.submitSession();
  await client.syncAccount();
  await client.call('deleteAccount', {});

  expect(logEntries).toEqual([]);
});

it('logs a network error without the purchase token in its URL', async () => {
  server.services.storeVerifier = {
    async verifyReceipt({ purchaseToken }) {
      // The message format of google-auth-library's transport.
      throw new Error(
        `request to https://play.example.com/tokens/${purchaseToken} failed, reason: socket hang up`,
      );
    },
  };
  const client = await server.addAccount();
  const receipt = { store: 'play', purchaseToken: 'token-1' };

  await Promise.allSettled([
    client.call('validateStoreTransaction', { receipt, isRestore: false }),
  ]);

  expect(logEntries).toEqual([
    expect.stringContaining('request to [redacted] failed'),
  ]);
});

describe('a mail error that quotes the address and the code', () => {
  let code;
  let apiError;

  beforeEach(async () => {
    server.services.mailer = {
      async sendMail(message) {
        code = message.subject.slice(0, 6);
        const error = new Error(
          `550 <${message.to}> refused: ${message.subject}`,
        );
        throw Object.assign(error, {
          rejected: [message.to],
          content: message.text,
        });
      },
    };
    apiError = await requestSignInCode(server, email).catch(error => error);
  });

  it('is logged with its cause', () => {
    expect(logEntries).toEqual([
      expect.stringContaining('550 [redacted] refused'),
    ]);
  });

  it('is logged without the address or the code', () => {
    expect(logEntries.join()).not.toMatch(new RegExp(`${email}|${code}`));
  });

  it('reaches the phone without its message', () => {
    expect(apiError.message).toBe('Error: requestCode failed');
  });
});

describe('an analysis error that quotes the transcript', () => {
  beforeEach(async () => {
    server.analyser.intercept(() => {
      throw Object.assign(new SyntaxError(TRANSCRIPT), { body: TRANSCRIPT });
    });
    const client = await server.addAccount();
    await client.submitSession();
  });

  it('is logged with its name and stack frames', () => {
    expect(logEntries).toEqual([
      expect.stringMatching(/SyntaxError.*analyseSession\.ts/s),
    ]);
  });

  it('is logged without the transcript', () => {
    expect(logEntries.join()).not.toMatch(/mistake|confidential/);
  });
});
