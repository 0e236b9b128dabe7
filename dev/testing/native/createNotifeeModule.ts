import type { Notification, TimestampTrigger } from '@notifee/react-native';

interface TriggerEntry {
  notification: Notification;
  trigger: TimestampTrigger;
}

/** An in-memory NotifeeApiModule, on which notifee's own JavaScript validates every call. */
export function createNotifeeModule() {
  let entries: TriggerEntry[] = [];
  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotifications: async () => entries,
    getTriggerNotificationIds: async () =>
      entries.map(entry => entry.notification.id),
    cancelDisplayedNotifications: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(
      async (ids: Notification['id'][]) => {
        entries = entries.filter(entry => !ids.includes(entry.notification.id));
      },
    ),
    reset() {
      entries = [];
    },
    async createTriggerNotification(
      notification: Notification,
      trigger: TimestampTrigger,
    ) {
      const otherEntries = entries.filter(
        entry => entry.notification.id !== notification.id,
      );
      entries = [...otherEntries, { notification, trigger }];
    },
  };
}
