import { useEffect, useReducer, useState, useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from 'domain/calendar';
import { toWallClock } from 'domain/timeZone';
import type { AppServices } from 'services/AppServices';

const WIFI_PATH =
  'M0 5.6a11.3 11.3 0 0 1 16 0l-1.5 1.5a9.2 9.2 0 0 0-13 0zM2.8 8.4a7.4 7.4 0 0 1 10.4 0l-1.5 1.5a5.2 5.2 0 0 0-7.4 0zM5.5 11.2a3.5 3.5 0 0 1 5 0L8 13.7z';
const AIRPLANE_PATH =
  'M16 8q0-1.2-2-1.2h-3.5L6.2 1H4.6l2.2 5.8H3L1.6 5H.4l1 3-1 3h1.2L3 9.2h3.8L4.6 15h1.6l4.3-5.8H14q2 0 2-1.2z';

/** React Navigation sets the document's title to the name of the current route. */
function subscribeToRouteName(listener: () => void): () => void {
  const observer = new MutationObserver(listener);
  observer.observe(document.head, { childList: true, subtree: true });
  return () => observer.disconnect();
}

/** The status bar and home indicator, drawn over the app. `StatusBar` does nothing in a browser. */
export function SystemBars({ services }: { services: AppServices }) {
  const { clock, connectivity, device } = services;
  const [isOnline, setIsOnline] = useState(true);
  const [now, refreshNow] = useReducer(() => clock.now(), clock.now());
  const routeName = useSyncExternalStore(
    subscribeToRouteName,
    () => document.title,
  );

  useEffect(() => connectivity.subscribe(setIsOnline), [connectivity]);
  useEffect(() => {
    const interval = setInterval(refreshNow, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, []);

  return (
    <div className={routeName === 'Record' ? 'always-dark' : undefined}>
      <div
        className="status-bar"
        data-time={toWallClock(now, device.getTimeZone()).time.replace(
          /^0/,
          '',
        )}
      >
        <svg width="48" height="16" fill="currentColor">
          <path d={isOnline ? WIFI_PATH : AIRPLANE_PATH} />
          <rect x="23" y="2.5" width="22" height="11" rx="3.5" />
          <rect x="46" y="6" width="1.5" height="4" rx="0.75" />
        </svg>
      </div>
      <div className="home-indicator" />
    </div>
  );
}
