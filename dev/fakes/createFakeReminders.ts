import type { TimeOfDay } from 'domain/calendar';
import type {
  Reminder,
  Reminders,
  TimePickerProps,
} from 'services/reminders/Reminders';

import { createEmitter } from './createEmitter';
import { createPropsProbe } from './createPropsProbe';

interface FakeReminders extends Reminders {
  getSchedule(): Reminder[];
  pressReminder(): void;
  pickTime(value: TimeOfDay): void;
}

export function createFakeReminders(): FakeReminders {
  const { useProbe, requireProps } =
    createPropsProbe<TimePickerProps>('TimePicker');
  const presses = createEmitter();
  let schedule: Reminder[] = [];

  function TimePicker(props: TimePickerProps) {
    useProbe(props);
    return null;
  }

  return {
    TimePicker,
    async replaceSchedule(reminders) {
      schedule = reminders;
    },
    subscribeToPress: presses.subscribe,

    getSchedule: () => schedule,
    pressReminder: () => presses.emit(),
    pickTime: value => requireProps().onChange(value),
  };
}
