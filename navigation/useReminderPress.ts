import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from 'hooks/useServices';

import type { StackParamList } from './routes';

/** Opens Spin when a reminder is pressed. A press is queued until `canOpenSpin` is true. */
export function useReminderPress(
  navigation: NavigationContainerRef<StackParamList>,
  canOpenSpin: boolean,
): void {
  const { reminders } = useServices();
  const [hasQueuedPress, setHasQueuedPress] = useState(false);

  useEffect(
    () => reminders.subscribeToPress(() => setHasQueuedPress(true)),
    [reminders],
  );

  useEffect(() => {
    if (!hasQueuedPress || !canOpenSpin) {
      return;
    }
    setHasQueuedPress(false);
    // A screen above Record would hide a running recording.
    if (navigation.getCurrentRoute()?.name !== 'Record') {
      navigation.navigate('Spin', undefined, { pop: true });
    }
  }, [canOpenSpin, hasQueuedPress, navigation]);
}
