import { defineScreenshot } from '../harness/defineScreenshot';

defineScreenshot('app/splash', {
  configure: ({ keyValueStorage }) => {
    keyValueStorage.getMany = () => new Promise(() => {});
  },
  steps: ({ page }) => page.waitForLoadState('networkidle'),
});

defineScreenshot('app/error', {
  configure: ({ keyValueStorage }) =>
    keyValueStorage.setReadError(new Error('Storage is locked')),
  steps: ({ page }) => page.getByText('Something went wrong').waitFor(),
  isErrorExpected: true,
});
