import { useEffect, useState } from 'react';

import type { TimeOfDay } from 'domain/calendar';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';
import { useServices } from 'hooks/useServices';

const DEFAULT_REMINDER_TIME = '08:30';

export function useReminderSettings() {
  const { crashReporter, device, permissions } = useServices();
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  const reminderTime = useAccountState(state => state.user.reminderTime);
  const [isDenied, setIsDenied] = useState(false);
  const isEnabled = reminderTime !== null;

  // This also asks on a new phone, where the reminder arrives enabled from the account.
  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    function storeStatus(status: Promise<string>) {
      status
        .then(value => setIsDenied(value !== 'granted'))
        .catch(error => crashReporter.captureError(error));
    }
    storeStatus(permissions.request('notifications'));
    return device.subscribeToForeground(
      isForeground =>
        isForeground && storeStatus(permissions.getStatus('notifications')),
    );
  }, [crashReporter, device, isEnabled, permissions]);

  function saveReminderTime(time: TimeOfDay | null) {
    void runMutation(() => actions.updateProfile({ reminderTime: time }));
  }

  return {
    reminderTime,
    isBlocked: isEnabled && isDenied,
    saveReminderTime,
    setEnabled: (isOn: boolean) =>
      saveReminderTime(isOn ? DEFAULT_REMINDER_TIME : null),
    openSettings: () => permissions.openSettings(),
  };
}
