import { useTranslation } from 'react-i18next';

import { addDays, MS_PER_HOUR, MS_PER_MINUTE } from 'domain/calendar';
import { toInstant } from 'domain/timeZone';
import { useAccountState } from 'hooks/useAccount';
import { useNow } from 'hooks/useNow';
import { useServices } from 'hooks/useServices';

export function useNextSpinText(): string {
  const { t } = useTranslation('home');
  const { device } = useServices();
  const today = useAccountState(state => state.today);
  const remainingMs =
    toInstant(addDays(today, 1), '00:00', device.getTimeZone()) -
    useNow(MS_PER_MINUTE);

  return remainingMs < MS_PER_HOUR
    ? t('today.nextSpinMinutes', {
        count: Math.max(1, Math.floor(remainingMs / MS_PER_MINUTE)),
      })
    : t('today.nextSpinHours', {
        count: Math.round(remainingMs / MS_PER_HOUR),
      });
}
