import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import {
  callControlServer,
  setServerTime,
  setUploadFailure,
  setUploadSpeed,
} from 'dev/servers/control/controlClient';
import type { AiConfigurationChanges } from 'dev/servers/ai/configuration';
import type { EpochMs } from 'domain/calendar';
import type { Clock } from 'services/clock/Clock';

import {
  DEFAULT_SETTINGS,
  type PreviewSettings,
  SETTINGS_STORAGE_KEY,
} from './PreviewSettings';

export const useSettings = create(
  persist(() => DEFAULT_SETTINGS, { name: SETTINGS_STORAGE_KEY }),
);
export const getSettings = useSettings.getState;

// The panel and the app are separate documents, which share the settings through localStorage.
window.addEventListener('storage', ({ key }) => {
  if (key === SETTINGS_STORAGE_KEY) {
    void useSettings.persist.rehydrate();
  }
});

export const previewClock: Clock = {
  now: () => Date.now() + getSettings().clockOffsetMs,
};

export function subscribeToSetting<Name extends keyof PreviewSettings>(
  name: Name,
  listener: (value: PreviewSettings[Name]) => void,
): () => void {
  return useSettings.subscribe((settings, previousSettings) => {
    if (settings[name] !== previousSettings[name]) {
      listener(settings[name]);
    }
  });
}

export async function configureServers(
  settings: PreviewSettings,
): Promise<void> {
  const aiConfiguration: AiConfigurationChanges = {
    scoring: { failure: settings.aiFailure, delayMs: settings.aiDelayMs },
  };
  await Promise.all([
    setServerTime(Date.now() + settings.clockOffsetMs),
    setUploadFailure(settings.uploadFailure),
    setUploadSpeed(settings.uploadBytesPerSecond),
    callControlServer('PATCH', '/ai', aiConfiguration),
  ]);
}

/** Configures the servers first, so that `changes` applies to any request that it triggers. */
export async function updateSettings(
  changes: Partial<PreviewSettings>,
): Promise<void> {
  await configureServers({ ...getSettings(), ...changes });
  useSettings.setState(changes);
}

export function setClock(now: EpochMs): Promise<void> {
  return updateSettings({ clockOffsetMs: now - Date.now() });
}

export function advanceClock(durationMs: number): Promise<void> {
  return updateSettings({
    clockOffsetMs: getSettings().clockOffsetMs + durationMs,
  });
}
