import { listenOnLoopback } from '../listen';
import { createControlApp } from './createControlApp';

const MESSAGES = [
  { recipients: ['ada@example.com'], text: 'Your code: 111111' },
  { recipients: ['ada@example.com'], text: 'Within 10 minutes, enter 022222.' },
  { recipients: ['bea@example.com'], text: 'Your code: 333333' },
];

let server;
let setUploadConditions;

beforeEach(async () => {
  setUploadConditions = jest.fn();
  server = await listenOnLoopback(
    createControlApp({
      bucketServer: { setUploadConditions },
      smtpServer: { messages: MESSAGES },
    }),
  );
});

afterEach(() => server.close());

async function getSignInCode(query = '') {
  return (await fetch(`${server.url}/sign-in-code${query}`)).json();
}

function patchUploadConditions(changes) {
  return fetch(`${server.url}/upload-conditions`, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
}

it('returns the latest code of any address', async () => {
  expect(await getSignInCode()).toEqual({
    email: 'bea@example.com',
    code: '333333',
  });
});

it('returns the latest code of an address in any letter case', async () => {
  expect((await getSignInCode('?email=Ada@Example.com')).code).toBe('022222');
});

it('returns null for an address without a code', async () => {
  expect(await getSignInCode('?email=eve@example.com')).toBeNull();
});

it('changes only the upload conditions in the request', async () => {
  await patchUploadConditions({ failure: 'refused' });

  expect(setUploadConditions.mock.calls).toStrictEqual([
    [{ failure: 'refused' }],
  ]);
});

it('refuses an unknown upload failure', async () => {
  expect((await patchUploadConditions({ failure: 'unknown' })).status).toBe(
    400,
  );
});

it.each([
  ['http://127.0.0.1:5180', 'http://127.0.0.1:5180'],
  ['https://example.com', null],
])(
  'answers the origin %s with the allowed origin %s',
  async (origin, expectedOrigin) => {
    const { headers } = await fetch(`${server.url}/sign-in-code`, {
      headers: { origin },
    });

    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  },
);
