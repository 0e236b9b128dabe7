import { createSpunDraw } from 'dev/seed/sessions';
import { readAllDocuments } from 'dev/testing/server/readAllDocuments';
import { startHeldAnalysis } from 'dev/testing/server/startHeldAnalysis';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { addSavedSession } from 'domain/draw';

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

function deleteSession() {
  return client.call('deleteSession', { sessionId: 'a' });
}

async function readDocument(path) {
  return (
    await server.services.firestore.doc(`users/user-1/${path}`).get()
  ).data();
}

describe('deleting a scored session', () => {
  beforeEach(async () => {
    await client.syncAccount({
      draws: [addSavedSession(createSpunDraw(), 'a')],
    });
    await client.submitSession({ id: 'a', mediaKind: 'video' });
    await client.uploadFile('a', 'video');
  });

  it('leaves a tombstone without content', async () => {
    await deleteSession();

    expect(await readDocument('sessions/a')).toEqual({
      id: 'a',
      status: 'deleted',
      revision: expect.any(Number),
    });
  });

  it('removes the feedback', async () => {
    await deleteSession();

    expect(await readDocument('feedback/a')).toBeUndefined();
  });

  it('removes its media, but not that of a session whose id starts with its own', async () => {
    await client.uploadFile('a2');

    await deleteSession();

    expect(await server.bucketServer.listObjectNames()).toEqual([
      'users/user-1/sessions/a2/audio',
    ]);
  });

  it('makes an earlier download URL return HTTP 404', async () => {
    const { url } = await client.call('createDownloadUrl', { sessionId: 'a' });

    await deleteSession();

    expect((await fetch(url)).status).toBe(404);
  });

  it.each(['createDownloadUrl', 'getFeedback'])(
    'makes %s return not_found',
    async name => {
      await deleteSession();

      expect(await client.call(name, { sessionId: 'a' })).toEqual({
        status: 'not_found',
      });
    },
  );

  it('keeps the draw completed', async () => {
    await deleteSession();

    expect((await client.syncAccount()).draws).toMatchObject([
      { completed: true },
    ]);
  });

  it('changes no document when repeated', async () => {
    await deleteSession();
    const expectedDocuments = await readAllDocuments(server.services.firestore);

    await deleteSession();

    expect(await readAllDocuments(server.services.firestore)).toEqual(
      expectedDocuments,
    );
  });
});

it('refuses a late analysis request for a session that was deleted before the server saw it', async () => {
  await deleteSession();

  expect(await client.analyseSession({ id: 'a' })).toEqual({
    status: 'deleted',
  });
});

describe('deleting a session during its analysis', () => {
  let analysisResponse;

  beforeEach(async () => {
    const finishAnalysis = await startHeldAnalysis(server, client, { id: 'a' });
    await deleteSession();
    analysisResponse = await finishAnalysis();
  });

  it('makes the analysis return deleted', () => {
    expect(analysisResponse).toEqual({ status: 'deleted' });
  });

  it('stores no feedback', async () => {
    expect(await readDocument('feedback/a')).toBeUndefined();
  });

  it('syncs only the deletion', async () => {
    expect(await client.syncAccount()).toMatchObject({
      sessions: [],
      deletedSessionIds: ['a'],
    });
  });

  it('uses no quota', async () => {
    expect((await client.submitSession({ id: 'b' })).status).toBe('scored');
  });
});
