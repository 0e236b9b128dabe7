import { getDevAiSettings } from './aiSettings';

const FAKE_URL = 'http://127.0.0.1:1/v1';
const REAL_URL = 'https://ai.example/v1';

describe('getDevAiSettings', () => {
  it('selects the real service when its URL and key are set', () => {
    const environment = { AI_BASE_URL: REAL_URL, AI_API_KEY: 'key' };

    expect(getDevAiSettings(environment, FAKE_URL)).toMatchObject({
      baseUrl: REAL_URL,
      apiKey: 'key',
    });
  });

  it.each([{ AI_BASE_URL: REAL_URL }, { AI_API_KEY: 'key' }])(
    'selects the fake server for %j',
    environment => {
      expect(getDevAiSettings(environment, FAKE_URL).baseUrl).toBe(FAKE_URL);
    },
  );
});
