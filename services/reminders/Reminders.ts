import type { ComponentType } from 'react';

import type { EpochMs, TimeOfDay } from 'domain/calendar';

export interface Reminder {
  id: string;
  triggerAt: EpochMs;
  title: string;
  body: string;
}

export interface TimePickerProps {
  value: TimeOfDay;
  onChange: (value: TimeOfDay) => void;
  /** The picker closed itself, as the Android dialog does. */
  onClose: () => void;
}

export interface Reminders {
  TimePicker: ComponentType<TimePickerProps>;
  /** Replaces every scheduled reminder; an empty array cancels them all. */
  replaceSchedule(reminders: Reminder[]): Promise<void>;
  /** Calls `listener` when a reminder is pressed, including the one that launched the app. */
  subscribeToPress(listener: () => void): () => void;
}
