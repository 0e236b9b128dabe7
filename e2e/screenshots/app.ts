import { defineScreenshot } from '../harness/defineScreenshot';

defineScreenshot('app/error', {
  configure: ({ keyValueStorage }) =>
    keyValueStorage.setReadError(new Error('Storage is locked')),
  steps: ({ page }) => page.getByText('Something went wrong').waitFor(),
  isErrorExpected: true,
});
