export const FAKE_LEGAL_URLS = {
  terms: 'https://spoke.invalid/terms',
  privacy: 'https://spoke.invalid/privacy',
};
