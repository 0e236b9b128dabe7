import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { connectBucket } from 'dev/servers/bucket/connectBucket';
import { startBucketServer } from 'dev/servers/bucket/startBucketServer';
import { createTempDirectory, removeDirectory } from 'dev/tempDirectory';

const OBJECT_NAME = 'users/ada/session-1/audio';
const LIFETIME_MS = 600_000;
const LIMITS = {
  contentType: 'audio/mp4',
  maxBytes: 10,
  lifetimeMs: LIFETIME_MS,
};

let server;
let bucket;
let clockOffsetMs;

beforeEach(async () => {
  clockOffsetMs = 0;
  server = await startBucketServer({
    clock: { now: () => Date.now() + clockOffsetMs },
  });
  bucket = connectBucket(server.url);
});

afterEach(() => server.close());

async function sendPut({ url, headers }, body = 'recording') {
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}

async function uploadObject(objectName, body = 'recording') {
  return sendPut(await bucket.createUploadUrl(objectName, LIMITS), body);
}

async function fetchObject(options = {}) {
  return fetch(
    await bucket.createDownloadUrl(OBJECT_NAME, LIFETIME_MS),
    options,
  );
}

describe('createUploadUrl', () => {
  it('accepts a body of maxBytes', async () => {
    expect(await uploadObject(OBJECT_NAME, '0123456789')).toBe(200);
    expect(await bucket.hasObject(OBJECT_NAME)).toBe(true);
  });

  it('refuses a body one byte over maxBytes', async () => {
    expect(await uploadObject(OBJECT_NAME, '0123456789A')).toBe(400);
    expect(await bucket.hasObject(OBJECT_NAME)).toBe(false);
  });

  it('does not overwrite an existing object', async () => {
    await uploadObject(OBJECT_NAME, 'first');

    expect(await uploadObject(OBJECT_NAME, 'second')).toBe(412);
    expect(await (await fetchObject()).text()).toBe('first');
  });

  it.each([
    ['content-type', 'text/html'],
    ['x-goog-content-length-range', '0,1000'],
    ['x-goog-if-generation-match', '1'],
  ])('signs the %s header', async (name, value) => {
    const { url, headers } = await bucket.createUploadUrl(OBJECT_NAME, LIMITS);

    expect(await sendPut({ url, headers: { ...headers, [name]: value } })).toBe(
      403,
    );
  });

  it('signs the object name', async () => {
    const { url, headers } = await bucket.createUploadUrl(OBJECT_NAME, LIMITS);

    expect(await sendPut({ url: url.replace('/ada/', '/eve/'), headers })).toBe(
      403,
    );
  });

  it('expires after lifetimeMs', async () => {
    const upload = await bucket.createUploadUrl(OBJECT_NAME, LIMITS);
    clockOffsetMs = 601_000;

    expect(await sendPut(upload)).toBe(400);
  });
});

describe('createDownloadUrl', () => {
  beforeEach(() => uploadObject(OBJECT_NAME));

  it('serves the object with its content type', async () => {
    const response = await fetchObject();

    expect(response.headers.get('content-type')).toBe('audio/mp4');
    expect(await response.text()).toBe('recording');
  });

  it('serves a byte range, which a player needs to seek', async () => {
    const response = await fetchObject({ headers: { range: 'bytes=2-5' } });

    expect(response.status).toBe(206);
    expect(await response.text()).toBe('cord');
  });

  it('does not allow a write', async () => {
    expect((await fetchObject({ method: 'PUT', body: 'other' })).status).toBe(
      403,
    );
  });

  it('expires after lifetimeMs', async () => {
    clockOffsetMs = 601_000;

    expect((await fetchObject()).status).toBe(400);
  });

  it('returns HTTP 404 after the object is deleted', async () => {
    await bucket.deleteObjects(OBJECT_NAME);

    expect((await fetchObject()).status).toBe(404);
  });
});

describe('downloadObject', () => {
  const directory = createTempDirectory('download');
  const destinationPath = path.join(directory, 'audio');

  afterAll(() => removeDirectory(directory));

  it.each(['recording', ''])(
    'writes the content %j to destinationPath',
    async content => {
      await uploadObject(OBJECT_NAME, content);

      await bucket.downloadObject(OBJECT_NAME, destinationPath);

      expect(await readFile(destinationPath, 'utf8')).toBe(content);
    },
  );

  it('rejects when the object does not exist', async () => {
    await expect(
      bucket.downloadObject(OBJECT_NAME, destinationPath),
    ).rejects.toMatchObject({ code: 404 });
  });
});

describe('deleteObjects', () => {
  beforeEach(async () => {
    await uploadObject('users/ada/session-1/audio');
    await uploadObject('users/ada/session-1/video');
    await uploadObject('users/ada/session-10/audio');
  });

  it('deletes only the objects under the prefix', async () => {
    await bucket.deleteObjects('users/ada/session-1/');

    expect(await server.listObjectNames()).toEqual([
      'users/ada/session-10/audio',
    ]);
  });

  it('succeeds when concurrent calls delete the same objects', async () => {
    await Promise.all(
      Array.from({ length: 5 }, () => bucket.deleteObjects('users/ada/')),
    );

    expect(await server.listObjectNames()).toEqual([]);
  });
});
