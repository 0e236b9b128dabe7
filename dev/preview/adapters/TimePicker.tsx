import type { CSSProperties } from 'react';

import type { TimePickerProps } from 'services/reminders/Reminders';

export function TimePicker({ value, onChange }: TimePickerProps) {
  return (
    <input
      type="time"
      aria-label="Time"
      defaultValue={value}
      // The value is empty while a field is incomplete.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={style}
    />
  );
}

const style: CSSProperties = {
  alignSelf: 'center',
  margin: 16,
  padding: '12px 20px',
  border: 0,
  borderRadius: 12,
  background: '#76768022',
  font: '28px PlusJakartaSans-SemiBold',
};
