import { countStatuses } from 'dev/testing/server/countStatuses';
import { createTestClient } from 'dev/testing/server/createTestClient';
import { readAllDocuments } from 'dev/testing/server/readAllDocuments';
import { requestSignInCode } from 'dev/testing/server/requestSignInCode';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_MINUTE, MS_PER_SECOND } from 'domain/calendar';

const EMAIL = 'sam@example.com';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

function requestCode(email = EMAIL, forwardedFor = '203.0.113.7') {
  const client = createTestClient(server.services, { uid: null, forwardedFor });
  return client.call('requestCode', { email });
}

async function requestOneCodePerMinute(codeCount) {
  for (let index = 0; index < codeCount; index += 1) {
    await requestCode();
    server.clock.advanceBy(MS_PER_MINUTE);
  }
}

it('mails a six-digit code in the subject, the text and the HTML', async () => {
  const code = await requestSignInCode(server, EMAIL);

  expect(server.smtpServer.messages).toMatchObject([
    {
      subject: expect.stringMatching(/^\d{6} is your Spoke sign-in code$/),
      text: expect.stringContaining(`Your sign-in code: ${code}`),
      html: expect.stringContaining(`>${code}<`),
    },
  ]);
});

it('trims and lower-cases the address', async () => {
  await requestCode('  Sam@Example.COM ');

  expect(server.smtpServer.messages[0].recipients).toEqual([EMAIL]);
});

it('responds identically for a known and an unknown address', async () => {
  await server.addAccount({ user: { email: EMAIL } });

  const responses = [await requestCode(), await requestCode('new@example.com')];

  expect(responses).toEqual([{ status: 'sent' }, { status: 'sent' }]);
});

it('stores no code, e-mail address or IP address', async () => {
  await requestCode();
  const code = server.smtpServer.messages[0].subject.slice(0, 6);

  const documents = await readAllDocuments(server.services.firestore);

  expect(JSON.stringify(documents)).not.toMatch(
    new RegExp(`\\b${code}\\b|example|203\\.0`),
  );
});

describe('the resend delay', () => {
  it('refuses a second code within 30 s', async () => {
    await requestCode();
    server.clock.advanceBy(12 * MS_PER_SECOND);

    expect(await requestCode()).toEqual({
      status: 'already_sent',
      retryAfterSec: 18,
    });
  });

  it('ends after 30 s', async () => {
    await requestCode();
    server.clock.advanceBy(30 * MS_PER_SECOND);

    expect(await requestCode()).toEqual({ status: 'sent' });
  });

  it('lets one of twenty concurrent calls send a code', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => requestCode()),
    );

    expect(countStatuses(responses)).toEqual({ sent: 1, already_sent: 19 });
    expect(server.smtpServer.messages).toHaveLength(1);
  });
});

describe('the limit per e-mail address', () => {
  beforeEach(() => requestOneCodePerMinute(5));

  it('refuses the sixth code of an hour from any IP address', async () => {
    expect(await requestCode(EMAIL, '198.51.100.1')).toEqual({
      status: 'rate_limited',
      retryAfterSec: 3300,
    });
  });

  it('allows a code once the first is an hour old', async () => {
    server.clock.advanceBy(55 * MS_PER_MINUTE);

    expect(await requestCode()).toEqual({ status: 'sent' });
  });
});

describe('the limit per IP address', () => {
  beforeEach(async () => {
    for (let index = 0; index < 30; index += 1) {
      await requestCode(`user${index}@example.com`, '203.0.113.7');
    }
  });

  it('refuses the 31st code of an hour despite a client-set header entry', async () => {
    expect(await requestCode(EMAIL, '192.0.2.1, 203.0.113.7')).toEqual({
      status: 'rate_limited',
      retryAfterSec: 3600,
    });
  });

  it('does not affect another IP address', async () => {
    expect(await requestCode(EMAIL, '203.0.113.8')).toEqual({ status: 'sent' });
  });
});
