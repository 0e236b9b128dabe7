import { AI_FAILURES } from 'dev/servers/ai/configuration';
import { UPLOAD_FAILURES } from 'dev/servers/bucket/UploadConditions';

import { createOptions } from './createOptions';
import { Section } from './Section';
import { SettingField } from './SettingField';

export function FailureSection({
  hasRealAiService,
}: {
  hasRealAiService: boolean;
}) {
  return (
    <Section title="Failures">
      <SettingField
        name="uploadFailure"
        label="Upload failure"
        options={{ None: null, ...createOptions(UPLOAD_FAILURES) }}
      />
      <SettingField
        name="uploadBytesPerSecond"
        label="Upload speed"
        options={{ Unlimited: null, '20 kB/s': 20_000 }}
      />
      {!hasRealAiService && (
        <>
          <SettingField
            name="aiFailure"
            label="AI failure"
            options={{ None: null, ...createOptions(AI_FAILURES) }}
          />
          <SettingField
            name="aiDelayMs"
            label="AI delay"
            options={{ None: 0, '5 s': 5000, '20 s': 20_000 }}
          />
        </>
      )}
    </Section>
  );
}
