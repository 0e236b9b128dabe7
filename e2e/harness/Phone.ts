import type { JSHandle, Locator, Page } from '@playwright/test';

import type { PreviewControls } from 'dev/preview/createPreviewControls';
import type { PreviewSettings } from 'dev/preview/PreviewSettings';

import { openTab, pressButton, type TabName } from './pageSteps';

/** The app in one browser context, with the controls of the dev panel. */
export class Phone {
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  /** Also relaunches a running app, which keeps its storage and settings. */
  async launchApp(): Promise<void> {
    await this.page.goto('/app.html', { timeout: 0 });
    const isLaunched = await this.page.evaluate(async () =>
      Boolean(await window.previewControls),
    );
    if (!isLaunched) {
      throw new Error('app.html failed to load its modules');
    }
  }

  getControls(): Promise<JSHandle<PreviewControls>> {
    return this.page.evaluateHandle(() => window.previewControls);
  }

  /** Ignores the screens that are mounted below the current one. */
  getByText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return pressButton(this.page, name);
  }

  openTab(name: TabName): Promise<void> {
    return openTab(this.page, name);
  }

  async updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      ({ updateSettings }, value) => updateSettings(value),
      changes,
    );
  }
}
