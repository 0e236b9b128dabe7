import { useState } from 'react';

import {
  DAYS_PER_WEEK,
  type EpochMs,
  MS_PER_DAY,
  MS_PER_HOUR,
} from 'domain/calendar';
import { toWallClock } from 'domain/timeZone';
import type { Reminder } from 'services/reminders/Reminders';

import { device } from '../adapters/device';
import { advanceClock, setClock, updateSettings } from '../settings';
import { ActionButton } from './ActionButton';
import { runInApp } from './appFrame';
import { Section, useRunAction } from './Section';

function formatDateTime(instant: EpochMs, separator: string): string {
  const { date, time } = toWallClock(instant, device.getTimeZone());
  return date + separator + time;
}

function DateTimeField({ now }: { now: EpochMs }) {
  const runAction = useRunAction();
  const [editedValue, setEditedValue] = useState<string | null>(null);

  function handleChange(input: HTMLInputElement) {
    setEditedValue(input.value);
    // A partly typed year is below `min`.
    if (input.validity.valid) {
      void runAction(() => setClock(Date.parse(input.value)));
    }
  }

  return (
    <label className="field">
      App and server
      <input
        type="datetime-local"
        required
        min="2020-01-01T00:00"
        max="2099-12-31T23:59"
        value={editedValue ?? formatDateTime(now, 'T')}
        onChange={({ target }) => handleChange(target)}
        onBlur={() => setEditedValue(null)}
      />
    </label>
  );
}

export function ClockSection({
  now,
  nextReminder,
}: {
  now: EpochMs;
  nextReminder?: Reminder;
}) {
  return (
    <Section title="Date and time">
      <DateTimeField now={now} />
      <div className="button-row">
        <ActionButton
          label="+1 hour"
          action={() => advanceClock(MS_PER_HOUR)}
        />
        <ActionButton label="+1 day" action={() => advanceClock(MS_PER_DAY)} />
        <ActionButton
          label="+1 week"
          action={() => advanceClock(DAYS_PER_WEEK * MS_PER_DAY)}
        />
        <ActionButton
          label="Now"
          action={() => updateSettings({ clockOffsetMs: 0 })}
        />
      </div>
      {nextReminder && (
        <ActionButton
          label={`Tap the reminder of ${formatDateTime(nextReminder.triggerAt, ' ')}`}
          action={() =>
            runInApp(({ services }) => services.reminders.pressReminder())
          }
        />
      )}
    </Section>
  );
}
