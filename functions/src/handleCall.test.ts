import { createQueuedSession, createSpunDraw } from 'dev/seed/sessions';
import { requestSchemas } from 'domain/api';

import { handleCall } from './handleCall';

const CALLABLE_NAMES = Object.keys(requestSchemas);
const SIGN_IN_NAMES = ['requestCode', 'verifyCode'];

/** A request that reaches its handler fails on these as `internal`, so a refusal proves that no I/O ran. */
const NO_SERVICES = {};

const OVERSIZED_TEXT = 'a'.repeat(10_000_000);

const email = 'sam@example.com';
const sync = { cursor: null, profile: {}, goal: {}, draws: [] };
const upload = { sessionId: 'a', kind: 'audio', contentType: 'audio/mp4' };

function createAnalysisRequest(metadata) {
  return { session: createQueuedSession(metadata), sourceKind: 'audio' };
}

function createReceiptRequest(store, fields) {
  return { receipt: { store, ...fields }, isRestore: false };
}

function callAsUser(name, data) {
  return handleCall(NO_SERVICES, { uid: 'user-1' }, name, data);
}

it.each(CALLABLE_NAMES.filter(name => !SIGN_IN_NAMES.includes(name)))(
  'refuses %s for a signed-out client',
  async name => {
    await expect(
      handleCall(NO_SERVICES, { uid: null }, name, { uid: 'user-1' }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
  },
);

describe.each(CALLABLE_NAMES)('%s', name => {
  it.each([[null], [undefined], ['text'], [1], [[]], [{ uid: 'user-2' }]])(
    'refuses the data %j',
    async data => {
      await expect(callAsUser(name, data)).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );

  it('refuses an oversized unknown field', async () => {
    await expect(
      callAsUser(name, { padding: OVERSIZED_TEXT }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

it.each([
  ['requestCode', 'email', { email: `${email}\r\nBcc: kim@example.com` }],
  ['requestCode', 'email', { email: `${email}, kim@example.com` }],
  ['requestCode', 'email', { email: `${OVERSIZED_TEXT}@example.com` }],
  ['verifyCode', 'code', { email, code: '12345' }],
  ['verifyCode', 'code', { email, code: ['123456', '123457'] }],
  ['verifyCode', 'code', { email, code: OVERSIZED_TEXT }],
  ['syncAccount', 'cursor', { ...sync, cursor: OVERSIZED_TEXT }],
  [
    'syncAccount',
    'profile.timezone',
    { ...sync, profile: { timezone: 'Unknown' } },
  ],
  ['syncAccount', 'goal.scenarios', { ...sync, goal: { scenarios: [] } }],
  [
    'syncAccount',
    'draws',
    { ...sync, draws: Array(101).fill(createSpunDraw()) },
  ],
  ['createUploadUrl', 'sessionId', { ...upload, sessionId: '../../user-2' }],
  ['createUploadUrl', 'contentType', { ...upload, contentType: 'text/html' }],
  ['createUploadUrl', 'sessionId', { ...upload, sessionId: OVERSIZED_TEXT }],
  ['createDownloadUrl', 'sessionId', { sessionId: OVERSIZED_TEXT }],
  ['createDownloadUrl', 'sessionId', { sessionId: 'a/b' }],
  [
    'analyseSession',
    'session.date',
    createAnalysisRequest({ date: '2027-02-30' }),
  ],
  [
    'analyseSession',
    'session.durationSec',
    createAnalysisRequest({ durationSec: -1 }),
  ],
  [
    'analyseSession',
    'session.challengeId',
    createAnalysisRequest({ challengeId: OVERSIZED_TEXT }),
  ],
  ['getFeedback', 'sessionId', { sessionId: OVERSIZED_TEXT }],
  ['deleteSession', 'sessionId', { sessionId: OVERSIZED_TEXT }],
  ['deleteSession', 'sessionId', { sessionId: '' }],
  ['validateStoreTransaction', 'receipt.store', createReceiptRequest('other')],
  [
    'validateStoreTransaction',
    'receipt.signedTransaction',
    createReceiptRequest('app_store', { signedTransaction: OVERSIZED_TEXT }),
  ],
  [
    'validateStoreTransaction',
    'receipt.signedRenewalInfo',
    createReceiptRequest('app_store', {
      signedTransaction: 'a',
      signedRenewalInfo: OVERSIZED_TEXT,
    }),
  ],
  [
    'validateStoreTransaction',
    'receipt.purchaseToken',
    createReceiptRequest('play', { purchaseToken: OVERSIZED_TEXT }),
  ],
  [
    'validateStoreTransaction',
    'receipt.purchaseToken',
    createReceiptRequest('play', { purchaseToken: '..' }),
  ],
])(
  'refuses %s with an invalid %s, naming the field but not its value',
  async (name, fieldPath, data) => {
    await expect(callAsUser(name, data)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringMatching(
        `^request.${fieldPath} is invalid: [a-z_]+$`,
      ),
    });
  },
);

it('does not echo an unrecognised key', async () => {
  await expect(
    callAsUser('deleteAccount', { [email]: true }),
  ).rejects.toMatchObject({
    message: 'request is invalid: unrecognized_keys',
  });
});
