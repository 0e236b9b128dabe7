import { parseReleaseConfig } from './parseReleaseConfig';

const config = {
  firebase: { apiKey: 'key', projectId: 'spoke-production' },
  sentry: { dsn: 'https://key@sentry.invalid/1' },
  legalUrls: {
    terms: 'https://spoke.invalid/terms',
    privacy: 'https://spoke.invalid/privacy',
  },
};

it('returns a complete configuration', () => {
  expect(parseReleaseConfig(config)).toEqual(config);
});

it('trims a pasted value', () => {
  const sentry = { dsn: ' https://key@sentry.invalid/1\n' };

  expect(parseReleaseConfig({ ...config, sentry })).toEqual(config);
});

it('names the file and every missing value', () => {
  expect(() =>
    parseReleaseConfig({ ...config, firebase: { apiKey: ' ' } }),
  ).toThrow(
    [
      'releaseConfig.ts is incomplete (see docs/release.md):',
      '  firebase.apiKey must be set',
      '  firebase.projectId must be set',
    ].join('\n'),
  );
});

it.each(['', 'spoke.invalid/terms', 'http://spoke.invalid/terms', 'https://'])(
  'rejects the URL "%s"',
  terms => {
    const legalUrls = { ...config.legalUrls, terms };

    expect(() => parseReleaseConfig({ ...config, legalUrls })).toThrow(
      'legalUrls.terms must be an https:// URL',
    );
  },
);
