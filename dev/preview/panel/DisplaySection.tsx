import { Section } from './Section';
import { SettingField } from './SettingField';

export function DisplaySection() {
  return (
    <Section title="Display">
      <SettingField
        name="colorScheme"
        label="Colour scheme"
        options={{ System: 'light dark', Light: 'light', Dark: 'dark' }}
      />
      <SettingField
        name="phoneSize"
        label="Screen"
        options={{ '390 × 844': 'regular', '320 × 568': 'small' }}
      />
      <SettingField
        name="platform"
        label="Store and widget texts"
        options={{ iOS: 'ios', Android: 'android' }}
      />
    </Section>
  );
}
