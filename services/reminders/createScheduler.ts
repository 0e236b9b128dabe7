import notifee, {
  AlarmType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import pLimit from 'p-limit';
import { AppRegistry } from 'react-native';
import { z } from 'zod';

import { lightPalette } from 'constants/theme/palette';
import {
  calendarDateSchema,
  MS_PER_SECOND,
  timeOfDaySchema,
} from 'domain/calendar';
import { toInstant, toWallClock } from 'domain/timeZone';

import type { Device } from '../device/Device';
import type { Reminder, Reminders } from './Reminders';

const CHANNEL_ID = 'daily-reminder';
/** TimeZoneReceiver.kt starts this task. An iOS trigger follows the wall clock by itself. */
const TIME_ZONE_TASK_KEY = 'RescheduleReminders';
/** notifee throws for a timestamp that has passed by the time it is validated. */
const MIN_DELAY_MS = MS_PER_SECOND;

const scheduledNotificationSchema = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  data: z.object({ date: calendarDateSchema, time: timeOfDaySchema }),
});

function toNotification(
  { id, title, body, triggerAt }: Reminder,
  timeZone: string,
): Notification {
  return {
    id,
    title,
    body,
    data: toWallClock(triggerAt, timeZone),
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.primary,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Returns the scheduled reminders, each at its original wall-clock time in `timeZone`. */
async function readReminders(timeZone: string): Promise<Reminder[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.map(({ notification }) => {
    const { data, ...content } =
      scheduledNotificationSchema.parse(notification);
    return { ...content, triggerAt: toInstant(data.date, data.time, timeZone) };
  });
}

function isUpcoming({ triggerAt }: Reminder): boolean {
  return triggerAt >= Date.now() + MIN_DELAY_MS;
}

/**
 * On Android a cancellation resolves before its database rows are deleted, and could delete
 * a reminder created right after it. An id that stays is therefore overwritten, not cancelled.
 */
async function cancelOtherReminders(keptReminders: Reminder[]): Promise<void> {
  const keptIds = new Set(keptReminders.map(({ id }) => id));
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(
    scheduledIds.filter(id => !keptIds.has(id)),
  );
}

export function createScheduler(
  channelName: string,
  device: Pick<Device, 'getTimeZone'>,
): Reminders['replaceSchedule'] {
  // An update takes many native calls, and interleaved updates would keep stale reminders.
  const enqueueUpdate = pLimit(1);

  async function writeReminders(reminders: Reminder[]): Promise<void> {
    const timeZone = device.getTimeZone();
    await notifee.cancelDisplayedNotifications();
    await cancelOtherReminders(reminders.filter(isUpcoming));
    if (reminders.length > 0) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        sound: 'default',
      });
    }
    for (const reminder of reminders) {
      if (isUpcoming(reminder)) {
        await notifee.createTriggerNotification(
          toNotification(reminder, timeZone),
          {
            type: TriggerType.TIMESTAMP,
            timestamp: reminder.triggerAt,
            // This alarm type fires in Doze and needs no exact-alarm permission.
            alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
          },
        );
      }
    }
  }

  const rescheduleReminders = () =>
    enqueueUpdate(async () =>
      writeReminders(await readReminders(device.getTimeZone())),
    );
  AppRegistry.registerHeadlessTask(
    TIME_ZONE_TASK_KEY,
    () => rescheduleReminders,
  );

  return reminders => enqueueUpdate(() => writeReminders(reminders));
}
