import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';

import type { Reminders } from './Reminders';

/** Listens from launch, and keeps a press that has no listener for the next one. */
export function createPressSubscription(): Reminders['subscribeToPress'] {
  const listeners = new Set<() => void>();
  let lastPressKey: string | null = null;
  let hasPendingPress = false;

  function deliverPendingPress(): void {
    if (hasPendingPress && listeners.size > 0) {
      hasPendingPress = false;
      listeners.forEach(listener => listener());
    }
  }

  function handlePress({ id, data }: Notification): void {
    // A press that launches the app arrives both as an event and as the initial notification.
    const pressKey = `${id} ${data?.time}`;
    if (pressKey !== lastPressKey) {
      lastPressKey = pressKey;
      hasPendingPress = true;
      deliverPendingPress();
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      handlePress(detail.notification);
    }
  }

  async function handleInitialNotification(): Promise<void> {
    const initial = await notifee.getInitialNotification();
    if (initial) {
      handlePress(initial.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    deliverPendingPress();
    void handleInitialNotification();
    return () => {
      listeners.delete(listener);
    };
  };
}
