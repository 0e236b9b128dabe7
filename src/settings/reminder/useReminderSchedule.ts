import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getDailyWord } from 'content/dailyEntries';
import { listReminderTimes } from 'domain/reminderTimes';
import { useAccount, useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import { selectIsTodayCompleted } from 'store/selectors';

/**
 * Synchronises the scheduled reminders with the account. Unmounting cancels nothing,
 * because Android unmounts the app when it is closed; the store cancels at sign-out.
 */
export function useReminderSchedule(): void {
  const { t } = useTranslation('reminders');
  const { clock, crashReporter, device, reminders } = useServices();
  const { store } = useAccount();
  const reminderTime = useAccountState(state => state.user.reminderTime);
  const isTodayCompleted = useAccountState(selectIsTodayCompleted);

  useEffect(() => {
    function scheduleReminders() {
      const { draws } = store.getState();
      const times = reminderTime
        ? listReminderTimes({
            reminderTime,
            draws,
            timeZone: device.getTimeZone(),
            now: clock.now(),
          })
        : [];
      reminders
        .replaceSchedule(
          times.map(({ date, triggerAt }) => ({
            id: `reminder-${date}`,
            triggerAt,
            title: t('notification.title'),
            body: t('notification.body', { word: getDailyWord(date).word }),
          })),
        )
        .catch(error => crashReporter.captureError(error));
    }

    scheduleReminders();
    return device.subscribeToForeground(
      isForeground => isForeground && scheduleReminders(),
    );
  }, [
    clock,
    crashReporter,
    device,
    isTodayCompleted,
    reminderTime,
    reminders,
    store,
    t,
  ]);
}
