import { connectBucket } from './connectBucket';
import { startBucketServer } from './startBucketServer';

const LIMITS = { contentType: 'audio/mp4', maxBytes: 100, lifetimeMs: 600_000 };

let server;
let upload;

beforeEach(async () => {
  server = await startBucketServer();
  upload = await connectBucket(server.url).createUploadUrl('audio', LIMITS);
});

afterEach(() => server.close());

function sendUpload() {
  return fetch(upload.url, {
    method: 'PUT',
    headers: upload.headers,
    body: 'recording',
  }).then(
    response => response.status,
    () => 'no response',
  );
}

it.each([
  [{ failure: 'refused' }, 403, []],
  [{ failure: 'server_error' }, 503, []],
  [{ failure: 'connection_lost' }, 'no response', []],
  [{ failure: 'response_lost' }, 'no response', ['audio']],
  [{ bytesPerSecond: 1000 }, 200, ['audio']],
])(
  'under %j returns %s and stores %j',
  async (conditions, expectedStatus, expectedNames) => {
    server.setUploadConditions(conditions);

    expect(await sendUpload()).toBe(expectedStatus);
    expect(await server.listObjectNames()).toEqual(expectedNames);
  },
);

it('refuses a URL without a signature', async () => {
  await sendUpload();

  expect((await fetch(upload.url.split('?')[0])).status).toBe(403);
});

it('allows the signed headers in a CORS preflight', async () => {
  const response = await fetch(upload.url, {
    method: 'OPTIONS',
    headers: { 'access-control-request-headers': 'x-goog-if-generation-match' },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'x-goog-if-generation-match',
  });
});
