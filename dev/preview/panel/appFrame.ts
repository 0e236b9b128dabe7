import { createRef } from 'react';

import type { PreviewControls } from '../createPreviewControls';

export const APP_PAGE_PATH = '/app.html';

export const appFrameRef = createRef<HTMLIFrameElement>();

/** Waits for a loading app page before it runs `action`. */
export async function runInApp<Result>(
  action: (controls: PreviewControls) => Result,
): Promise<Result> {
  const frame = appFrameRef.current;
  if (frame && !frame.contentWindow?.previewControls) {
    await new Promise(resolve =>
      frame.addEventListener('load', resolve, { once: true }),
    );
  }
  const controls = await frame?.contentWindow?.previewControls;
  if (!controls) {
    throw new Error('The app failed to load; see the browser console');
  }
  return action(controls);
}

export function relaunchApp(): void {
  appFrameRef.current?.contentWindow?.location.replace(APP_PAGE_PATH);
}
