import type { Page } from '@playwright/test';

/** react-native-web reports these for code that is correct on a phone. */
const BROWSER_ONLY_MESSAGES = [/^BackHandler is not supported on web/];

/** Returns a list that receives every uncaught exception, failed module and `console.error` call of `page`. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  // An import of a missing export has an empty stack.
  page.on('pageerror', error => errors.push(error.stack || error.message));
  page.on('console', message => {
    // The browser's own reports of failed requests have no arguments.
    const isScriptError =
      message.type() === 'error' && message.args().length > 0;
    if (
      isScriptError &&
      !BROWSER_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))
    ) {
      errors.push(message.text());
    }
  });
  page.on('response', response => {
    if (
      response.status() >= 400 &&
      response.request().resourceType() === 'script'
    ) {
      errors.push(
        `${response.url()} failed to compile or has an unresolved import`,
      );
    }
  });
  return errors;
}
