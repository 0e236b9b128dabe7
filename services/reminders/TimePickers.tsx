import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { uses24HourClock } from 'react-native-localize';

import type { TimeOfDay } from 'domain/calendar';

import type { TimePickerProps } from './Reminders';

// `Date` on Hermes misses a time-zone change that the native picker sees, so both use UTC.
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'UTC' } as const;

function toPickerDate(time: TimeOfDay): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function toTimeOfDay(date: Date): TimeOfDay {
  return date
    .toISOString()
    .slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length);
}

export function IosTimePicker({ value, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      {...PICKER_OPTIONS}
      display="spinner"
      value={toPickerDate(value)}
      onValueChange={(_event, date) => onChange(toTimeOfDay(date))}
    />
  );
}

/** Opens the dialog once. The library's component would reset it whenever a callback changes. */
export function AndroidTimePicker({
  value,
  onChange,
  onClose,
}: TimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...PICKER_OPTIONS,
      is24Hour: uses24HourClock(),
      value: toPickerDate(value),
      onValueChange(_event, date) {
        onChange(toTimeOfDay(date));
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss('time');
    };
  }, []);

  return null;
}
