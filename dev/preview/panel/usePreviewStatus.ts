import { useEffect, useState } from 'react';

import {
  getBackendStatus,
  getLatestSignInCode,
  type SignInCode,
} from 'dev/servers/control/controlClient';
import type { EpochMs } from 'domain/calendar';
import type { Reminder } from 'services/reminders/Reminders';

import { previewClock, subscribeToSetting } from '../settings';
import { runInApp } from './appFrame';

const POLL_INTERVAL_MS = 1000;

interface PreviewStatus {
  isBackendReachable: boolean;
  hasRealAiService: boolean;
  now: EpochMs;
  signInCode: SignInCode | null;
  nextReminder?: Reminder;
}

async function fetchStatus(): Promise<PreviewStatus> {
  const [{ hasRealAiService }, signInCode, nextReminder] = await Promise.all([
    getBackendStatus(),
    getLatestSignInCode(),
    runInApp(({ services }) => services.reminders.getSchedule()[0]).catch(
      () => undefined,
    ),
  ]);
  return {
    isBackendReachable: true,
    hasRealAiService,
    now: previewClock.now(),
    signInCode,
    nextReminder,
  };
}

export function usePreviewStatus(): PreviewStatus {
  const [status, setStatus] = useState<PreviewStatus>({
    isBackendReachable: true,
    hasRealAiService: false,
    now: previewClock.now(),
    signInCode: null,
  });

  useEffect(() => {
    function refreshStatus() {
      fetchStatus().then(setStatus, () =>
        setStatus(previous => ({ ...previous, isBackendReachable: false })),
      );
    }
    refreshStatus();
    const interval = setInterval(refreshStatus, POLL_INTERVAL_MS);
    const unsubscribe = subscribeToSetting('clockOffsetMs', refreshStatus);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, []);

  return status;
}
