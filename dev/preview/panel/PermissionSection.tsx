import { Section } from './Section';
import { SettingField } from './SettingField';

const OPTIONS = {
  'Not asked': 'undetermined',
  Granted: 'granted',
  Denied: 'denied',
} as const;

export function PermissionSection() {
  return (
    <Section title="Permissions">
      <SettingField name="cameraPermission" label="Camera" options={OPTIONS} />
      <SettingField
        name="microphonePermission"
        label="Microphone"
        options={OPTIONS}
      />
      <SettingField
        name="notificationsPermission"
        label="Notifications"
        options={OPTIONS}
      />
      <p>A prompt is accepted. Opening the system settings grants all three.</p>
    </Section>
  );
}
