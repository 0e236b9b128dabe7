import { decodeJwt } from 'jose';

import { DEFAULT_NOW } from 'dev/fakes/createFakeClock';
import { countStatuses } from 'dev/testing/server/countStatuses';
import { createTestClient } from 'dev/testing/server/createTestClient';
import { requestSignInCode } from 'dev/testing/server/requestSignInCode';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_MINUTE } from 'domain/calendar';

const EMAIL = 'sam@example.com';

let server;
let client;
let mailedCode;
let wrongCode;

beforeEach(async () => {
  server = await startTestServer();
  client = createTestClient(server.services);
  mailedCode = await requestSignInCode(server, EMAIL);
  wrongCode = mailedCode === '000000' ? '000001' : '000000';
});
afterEach(() => server.close());

function verifyCode(code, email = EMAIL) {
  return client.call('verifyCode', { email, code });
}

async function enterWrongCode(attemptCount) {
  const responses = [];
  for (let index = 0; index < attemptCount; index += 1) {
    responses.push(await verifyCode(wrongCode));
  }
  return responses;
}

describe('a correct code', () => {
  it('creates a free account for a new address', async () => {
    expect(await verifyCode(mailedCode)).toMatchObject({
      status: 'verified',
      isNewUser: true,
      user: {
        email: EMAIL,
        createdAt: DEFAULT_NOW,
        proStatus: 'none',
        aiConsentAt: null,
      },
    });
  });

  it('returns the account of a known address', async () => {
    await server.addAccount({ user: { id: 'user-7', email: EMAIL } });

    expect(await verifyCode(mailedCode)).toMatchObject({
      isNewUser: false,
      user: { id: 'user-7' },
    });
  });

  it('returns a custom token for the stored account', async () => {
    const { customToken, user } = await verifyCode(mailedCode);
    const { uid } = decodeJwt(customToken);

    const response = await createTestClient(server.services, {
      uid,
    }).syncAccount();

    expect(response.user).toEqual(user);
  });

  it('ignores an Auth user that registered the address without proof', async () => {
    await server.services.auth.createUser({ uid: 'unverified', email: EMAIL });

    const { user } = await verifyCode(mailedCode);

    expect(user.id).not.toBe('unverified');
  });

  it.each([' ', '-'])(
    'works when pasted with the separator %p',
    async separator => {
      const pastedCode =
        mailedCode.slice(0, 3) + separator + mailedCode.slice(3);

      expect((await verifyCode(pastedCode)).status).toBe('verified');
    },
  );

  it('works 1 ms before it is 10 minutes old', async () => {
    server.clock.advanceBy(10 * MS_PER_MINUTE - 1);

    expect((await verifyCode(mailedCode)).status).toBe('verified');
  });

  it('expires after 10 minutes', async () => {
    server.clock.advanceBy(10 * MS_PER_MINUTE);

    expect(await verifyCode(mailedCode)).toEqual({ status: 'expired' });
  });

  it('does not work for another address', async () => {
    expect(await verifyCode(mailedCode, 'kim@example.com')).toEqual({
      status: 'expired',
    });
  });

  it('works for one of twenty concurrent calls', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(mailedCode)),
    );

    expect(countStatuses(responses)).toEqual({ verified: 1, expired: 19 });
  });

  it('is replaced by a resent code', async () => {
    server.clock.advanceBy(MS_PER_MINUTE);
    await requestSignInCode(server, EMAIL);

    expect((await verifyCode(mailedCode)).status).toBe('wrong_code');
  });

  it('ends the resend delay once it is used', async () => {
    await verifyCode(mailedCode);

    expect(await client.call('requestCode', { email: EMAIL })).toEqual({
      status: 'sent',
    });
  });
});

describe('the attempt limit', () => {
  it('counts down from five attempts', async () => {
    expect(await enterWrongCode(5)).toEqual([
      { status: 'wrong_code', remainingAttempts: 4 },
      { status: 'wrong_code', remainingAttempts: 3 },
      { status: 'wrong_code', remainingAttempts: 2 },
      { status: 'wrong_code', remainingAttempts: 1 },
      { status: 'too_many_attempts' },
    ]);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    await enterWrongCode(4);

    expect((await verifyCode(mailedCode)).status).toBe('verified');
  });

  it('refuses the correct code on the sixth attempt', async () => {
    await enterWrongCode(5);

    expect(await verifyCode(mailedCode)).toEqual({
      status: 'too_many_attempts',
    });
  });

  it('holds for twenty concurrent calls', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => verifyCode(wrongCode)),
    );

    expect(countStatuses(responses)).toEqual({
      wrong_code: 4,
      too_many_attempts: 16,
    });
  });

  it('makes a resend within 30 s rate_limited, as no valid code remains', async () => {
    await enterWrongCode(5);

    expect(await client.call('requestCode', { email: EMAIL })).toEqual({
      status: 'rate_limited',
      retryAfterSec: 30,
    });
  });

  it('starts again with a new code', async () => {
    await enterWrongCode(5);
    server.clock.advanceBy(MS_PER_MINUTE);
    const newCode = await requestSignInCode(server, EMAIL);

    expect((await verifyCode(newCode)).status).toBe('verified');
  });
});
