import type { Device } from '../device/Device';
import { createPressSubscription } from './createPressSubscription';
import { createScheduler } from './createScheduler';
import type { Reminders } from './Reminders';
import { AndroidTimePicker, IosTimePicker } from './TimePickers';

interface RemindersOptions {
  /** The notification category that Android's settings show. */
  channelName: string;
  device: Pick<Device, 'getTimeZone' | 'platform'>;
}

/** Registers background handlers, so it must be called once, at an entry point's module scope. */
export function createReminders({
  channelName,
  device,
}: RemindersOptions): Reminders {
  return {
    TimePicker: device.platform === 'ios' ? IosTimePicker : AndroidTimePicker,
    replaceSchedule: createScheduler(channelName, device),
    subscribeToPress: createPressSubscription(),
  };
}
