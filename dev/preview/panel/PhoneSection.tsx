import { LOW_STORAGE_BYTES } from 'domain/media';

import { DEFAULT_SETTINGS } from '../PreviewSettings';
import { updateSettings } from '../settings';
import { ActionButton } from './ActionButton';
import { relaunchApp, runInApp } from './appFrame';
import { Section } from './Section';
import { SettingField } from './SettingField';

export function PhoneSection() {
  return (
    <Section title="Phone">
      <SettingField
        name="isOnline"
        label="Network"
        options={{ Online: true, Offline: false }}
      />
      <SettingField
        name="isForeground"
        label="App state"
        options={{ Foreground: true, Background: false }}
      />
      <SettingField
        name="freeBytes"
        label="Free space"
        options={{
          Normal: DEFAULT_SETTINGS.freeBytes,
          Low: LOW_STORAGE_BYTES / 2,
        }}
      />
      <SettingField
        name="hasFrontCamera"
        label="Front camera"
        options={{ Present: true, Missing: false }}
      />
      <div className="button-row">
        <ActionButton label="Relaunch" action={relaunchApp} />
        <ActionButton
          label="Erase phone"
          action={() => runInApp(controls => controls.erasePhone())}
        />
        <ActionButton
          label="Reset panel"
          action={() => updateSettings(DEFAULT_SETTINGS)}
        />
      </div>
    </Section>
  );
}
