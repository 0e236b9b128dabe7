import { CHALLENGES } from 'content/catalogue';
import { createSubscription } from 'dev/seed/createSeedAccount';
import { createScoredSession } from 'dev/seed/sessions';
import { readAllDocuments } from 'dev/testing/server/readAllDocuments';
import { startHeldAnalysis } from 'dev/testing/server/startHeldAnalysis';
import { startTestServer } from 'dev/testing/server/startTestServer';

const PRO_FIELDS = ['notes', 'strongestLines', 'strongestLineRanges'];
const PRO_CHALLENGE_ID = CHALLENGES.find(({ proOnly }) => proOnly).id;

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

function findProFields(value) {
  return PRO_FIELDS.filter(field =>
    JSON.stringify(value).includes(`"${field}":`),
  );
}

function updateSubscription(subscription) {
  return server.services.firestore.doc('users/user-1').update(subscription);
}

function createExpiredSubscription(expiryDate) {
  return {
    proStatus: 'expired',
    proExpiresAt: Date.parse(`${expiryDate}T12:00:00Z`),
  };
}

describe('a free user with a scored session', () => {
  let client;
  let firstResponse;

  beforeEach(async () => {
    client = await server.addAccount();
    firstResponse = await client.submitSession({ id: 'a' });
  });

  it.each([
    ['the first analyseSession', () => firstResponse],
    ['a repeated analyseSession', () => client.analyseSession({ id: 'a' })],
    ['getFeedback', () => client.call('getFeedback', { sessionId: 'a' })],
  ])('gets feedback without Pro fields from %s', async (_name, getResponse) => {
    const response = await getResponse();

    expect(response.feedback.sessionId).toBe('a');
    expect(findProFields(response)).toEqual([]);
  });

  it('gets no Pro field from syncAccount', async () => {
    expect(findProFields(await client.syncAccount())).toEqual([]);
  });

  it('has Pro fields only in the server-only feedback document', async () => {
    const documents = await readAllDocuments(server.services.firestore);

    const paths = Object.keys(documents).filter(
      path => findProFields(documents[path]).length > 0,
    );

    expect(paths).toEqual(['users/user-1/feedback/a']);
  });

  it('gets the Pro fields of that session after an upgrade', async () => {
    await updateSubscription(createSubscription('active'));

    const response = await client.call('getFeedback', { sessionId: 'a' });

    expect(findProFields(response)).toEqual(PRO_FIELDS);
  });

  it('does not share the feedback with another account', async () => {
    const otherClient = await server.addAccount({ user: { id: 'user-2' } });

    expect(await otherClient.call('getFeedback', { sessionId: 'a' })).toEqual({
      status: 'not_found',
    });
  });
});

it.each(['trial', 'active'])(
  'returns the Pro fields for the status %s',
  async proStatus => {
    const client = await server.addAccount({
      user: createSubscription(proStatus),
    });

    expect(findProFields(await client.submitSession())).toEqual(PRO_FIELDS);
  },
);

it('omits the Pro fields when the subscription is revoked during the analysis', async () => {
  const client = await server.addAccount({
    user: createSubscription('active'),
  });
  const finishAnalysis = await startHeldAnalysis(server, client);
  await updateSubscription({ proStatus: 'none', proExpiresAt: null });

  expect(findProFields((await finishAnalysis()).feedback)).toEqual([]);
});

it.each([
  [
    'keeps the Pro fields of a session from before expiry',
    '2027-01-04',
    PRO_FIELDS,
  ],
  ['omits the Pro fields of a session from after expiry', '2027-01-06', []],
])('%s', async (_title, date, expectedFields) => {
  const client = await server.addAccount({
    user: createExpiredSubscription('2027-01-05'),
    sessions: [createScoredSession({ id: 'a', date })],
  });

  const { feedback } = await client.call('getFeedback', { sessionId: 'a' });

  expect(findProFields(feedback)).toEqual(expectedFields);
});

describe('a Pro challenge recorded on 2027-01-05 and submitted on 2027-01-14', () => {
  it.each([
    ['fails for a free user', {}, 'pro_required'],
    ['is scored for a subscriber', createSubscription('active'), null],
    [
      'is scored within 7 days of expiry',
      createExpiredSubscription('2027-01-07'),
      null,
    ],
    [
      'fails more than 7 days after expiry',
      createExpiredSubscription('2027-01-06'),
      'pro_required',
    ],
  ])('%s', async (_title, user, expectedFailureReason) => {
    const client = await server.addAccount({ user });

    const { session } = await client.submitSession({
      challengeId: PRO_CHALLENGE_ID,
      date: '2027-01-05',
    });

    expect(session.failureReason).toBe(expectedFailureReason);
  });
});
