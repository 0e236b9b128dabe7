import { useSyncExternalStore } from 'react';

import { PHONE_SIZES } from '../phone/phoneSizes';
import { useSettings } from '../settings';
import { APP_PAGE_PATH, appFrameRef } from './appFrame';

/** The bezel and the page's padding, above and below the screen. */
const VERTICAL_MARGIN = 64;

function subscribeToResize(listener: () => void): () => void {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

/** The iframe gives the app its own window size, colour scheme and root for modals. */
export function PhoneFrame() {
  const { colorScheme, isForeground, phoneSize } = useSettings();
  const windowHeight = useSyncExternalStore(
    subscribeToResize,
    () => window.innerHeight,
  );
  const { width, height } = PHONE_SIZES[phoneSize];
  const scale = Math.min(1, (windowHeight - VERTICAL_MARGIN) / height);

  return (
    <div
      className="phone"
      style={{ width: width * scale, height: height * scale }}
      data-size={phoneSize}
    >
      <iframe
        ref={appFrameRef}
        title="Spoke"
        src={APP_PAGE_PATH}
        inert={!isForeground}
        style={{ width, height, colorScheme, transform: `scale(${scale})` }}
      />
    </div>
  );
}
