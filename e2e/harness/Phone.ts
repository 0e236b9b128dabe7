import { readFileSync } from 'node:fs';

import type { JSHandle, Locator, Page } from '@playwright/test';

import type { PreviewControls } from 'dev/preview/createPreviewControls';
import type { PreviewSettings } from 'dev/preview/PreviewSettings';
import type { EpochMs } from 'domain/calendar';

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

  async pressButton(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async openTab(
    name: 'Home' | 'Index' | 'History' | 'Settings',
  ): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async updateSettings(changes: Partial<PreviewSettings>): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      ({ updateSettings }, value) => updateSettings(value),
      changes,
    );
  }

  /** Sets the clocks of this phone and the server, which keep running. */
  async setClock(now: EpochMs): Promise<void> {
    await this.updateSettings({ clockOffsetMs: now - Date.now() });
  }

  async advanceClock(durationMs: number): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      ({ advanceClock }, value) => advanceClock(value),
      durationMs,
    );
  }

  /** Makes the recorder supply the file at `recordingPath`, and the fake AI server `transcript`. */
  async selectCustomAnswer(
    recordingPath: string,
    transcript: string,
  ): Promise<void> {
    const controls = await this.getControls();
    await controls.evaluate(
      ({ saveCustomAnswer }, answer) =>
        saveCustomAnswer({
          recording: new File([answer.bytes], 'recording'),
          transcript: answer.transcript,
        }),
      { bytes: new Uint8Array(readFileSync(recordingPath)), transcript },
    );
    await this.updateSettings({ answer: 'custom' });
  }
}
