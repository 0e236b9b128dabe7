import { SAMPLES } from 'dev/samples/catalogue';
import { MS_PER_SECOND } from 'domain/calendar';

import { advanceClock, useSettings } from '../settings';
import { ActionButton } from './ActionButton';
import { runInApp } from './appFrame';
import { CustomAnswerForm } from './CustomAnswerForm';
import { Section } from './Section';
import { SettingField } from './SettingField';

const SKIP_SEC = 30;
const SAMPLE_OPTIONS = Object.fromEntries(
  SAMPLES.map(({ id, title }) => [title, id]),
);

const interruptButton = (
  <ActionButton
    label="Incoming call"
    action={() => runInApp(({ services }) => services.recorder.interrupt())}
  />
);

export function AnswerSection({
  hasRealAiService,
}: {
  hasRealAiService: boolean;
}) {
  const isCustom = useSettings(({ answer }) => answer === 'custom');

  if (hasRealAiService) {
    return (
      <Section title="Recording">
        <p>
          Your microphone and camera are recorded, and the service at
          AI_BASE_URL transcribes and scores the audio.
        </p>
        {interruptButton}
      </Section>
    );
  }
  return (
    <Section title="Recording">
      <p>
        <strong>Your microphone is not used.</strong> The recorder supplies this
        answer, cut to the recorded length. A fake AI service returns its
        transcript and derives scores by simple rules. Set AI_BASE_URL and
        AI_API_KEY to use your own voice.
      </p>
      <SettingField
        name="answer"
        label="Answer"
        options={
          isCustom
            ? { ...SAMPLE_OPTIONS, 'Your own file': 'custom' }
            : SAMPLE_OPTIONS
        }
      />
      <div className="button-grid">
        <ActionButton
          label={`Skip ${SKIP_SEC} seconds`}
          action={() => advanceClock(SKIP_SEC * MS_PER_SECOND)}
        />
        {interruptButton}
      </div>
      <CustomAnswerForm />
    </Section>
  );
}
