import type { TimeOfDay } from 'domain/calendar';
import type {
  Reminder,
  Reminders,
  TimePickerProps,
} from 'services/reminders/Reminders';

import { createEmitter } from './createEmitter';
import { createPropsProbe } from './createPropsProbe';

export interface FakeReminders extends Reminders {
  getSchedule(): Reminder[];
  pressReminder(): void;
  /** Null while the time picker is not mounted. */
  getPickerValue(): TimeOfDay | null;
  pickTime(value: TimeOfDay): void;
  closePicker(): void;
}

export function createFakeReminders(): FakeReminders {
  const { useProbe, getProps, requireProps } =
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
    getPickerValue: () => getProps()?.value ?? null,
    pickTime: value => requireProps().onChange(value),
    closePicker: () => requireProps().onClose(),
  };
}
