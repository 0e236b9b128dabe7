import { NativeModules } from 'react-native';

import { ApiError } from '../api/Api';

const PRIVATE_VALUES = [
  ['a transcript', 'Um, my manager Priya fired me last spring', 'Priya'],
  ['an e-mail address', 'amara@example.com', 'amara'],
  [
    'a media path',
    '/var/mobile/Documents/recordings/uid-1/session-7/audio.m4a',
    'session-7',
  ],
  [
    'a signed URL',
    'https://bucket.invalid/audio?X-Goog-Signature=c0ffee',
    'Signature',
  ],
];

// Sentry's own JavaScript builds each event, and this module receives the bytes that it would send.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  addBreadcrumb: jest.fn(),
  disableNativeFramesTracking: jest.fn(),
  setContext: jest.fn(),
  setTag: jest.fn(),
  fetchModules: async () => null,
  fetchNativeDeviceContexts: jest.fn(async () => ({})),
  fetchNativeRelease: async () => ({
    id: 'com.spokecoach.app',
    version: '1.0.0',
    build: '7',
  }),
  fetchNativeSdkInfo: async () => null,
  closeNativeSdk: async () => {},
};
NativeModules.RNSentry = nativeModule;
const Sentry = jest.requireActual('@sentry/react-native');
const { createCrashReporter } = jest.requireActual('./createCrashReporter');

let crashReporter;

beforeAll(() => {
  // In development, Sentry asks Metro to symbolicate every event.
  jest.replaceProperty(globalThis, '__DEV__', false);
  crashReporter = createCrashReporter({ dsn: 'https://key@sentry.invalid/1' });
});

afterAll(() => Sentry.close());

async function captureEnvelope(error) {
  nativeModule.captureEnvelope.mockClear();
  crashReporter.captureError(error);
  await Sentry.flush();
  const [base64Envelope] = nativeModule.captureEnvelope.mock.lastCall;
  return Buffer.from(base64Envelope, 'base64').toString();
}

async function captureEvent(error) {
  const [, , payload] = (await captureEnvelope(error)).split('\n');
  return JSON.parse(payload);
}

describe.each(PRIVATE_VALUES)('%s', (_name, value, marker) => {
  it.each([
    ['a message', new Error(`Cannot process ${value}`)],
    ['a later line of a message', new Error(`Invalid input:\n${value}`)],
    ['a cause', new Error('The upload failed', { cause: new Error(value) })],
    ['an error code', Object.assign(new TypeError('Failed'), { code: value })],
    ['a thrown string', value],
    ['a thrown object', { details: value, [value]: true }],
  ])('in %s does not reach the event', async (_source, error) => {
    expect(await captureEnvelope(error)).not.toContain(marker);
  });

  it('in the native scope does not reach the event', async () => {
    nativeModule.fetchNativeDeviceContexts.mockResolvedValueOnce({
      breadcrumbs: [{ category: 'http', message: value }],
      extra: { value },
      user: { email: value },
    });

    expect(await captureEnvelope(new RangeError('Failed'))).not.toContain(
      marker,
    );
  });
});

it('keeps the type, the stack and the release', async () => {
  const event = await captureEvent(new SyntaxError('Unexpected token'));

  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe('SyntaxError');
  expect(stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
  expect(event.release).toBe('com.spokecoach.app@1.0.0+7');
});

it.each([
  ['ENOENT', Object.assign(new Error('No such file'), { code: 'ENOENT' })],
  ['refused', new ApiError('refused', 'The upload returned HTTP 403')],
  ['[message redacted]', new Error('No code')],
])('replaces the message with %s', async (expectedValue, error) => {
  const event = await captureEvent(error);

  expect(event.exception.values[0].value).toBe(expectedValue);
});

it('gives the native SDK no breadcrumb to attach to a crash', () => {
  Sentry.addBreadcrumb({
    category: 'xhr',
    data: { url: 'https://bucket.invalid' },
  });

  expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
});

it("turns off the native SDK's own breadcrumbs, screenshots and sessions", () => {
  expect(nativeModule.initNativeSdk.mock.lastCall[0]).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableNetworkBreadcrumbs: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

it('installs no tracing, profiling or replay integration', () => {
  const { integrations } = Sentry.getClient().getOptions();

  expect(integrations.map(({ name }) => name).join()).not.toMatch(
    /tracing|profiling|replay/i,
  );
});
