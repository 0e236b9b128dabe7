import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';

import { Chip } from 'components/Chip';
import { SplitRow } from 'components/SplitRow';
import { Text } from 'components/Text';
import { MS_PER_MINUTE, type TimeOfDay } from 'domain/calendar';
import { toWallClock } from 'domain/timeZone';
import { useAccountState } from 'hooks/useAccount';
import { useNow } from 'hooks/useNow';
import { useServices } from 'hooks/useServices';
import { formatDate } from 'i18n/format';

function getDayPeriod(time: TimeOfDay) {
  if (time < '04:00' || time >= '18:00') {
    return 'evening';
  }
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function HomeHeader() {
  const { t } = useTranslation('home');
  const { device } = useServices();
  const today = useAccountState(state => state.today);
  const streakLength = useAccountState(state => state.streak.current);
  const { time } = toWallClock(useNow(MS_PER_MINUTE), device.getTimeZone());

  return (
    <SplitRow
      trailing={
        <Chip
          isLarge
          icon={Flame}
          tone={streakLength > 0 ? 'warning' : 'card'}
          label={String(streakLength)}
          aria-label={t('streakLabel', { count: streakLength })}
        />
      }
    >
      <Text variant="caption" tone="secondary">
        {formatDate(today, 'full')}
      </Text>
      <Text role="heading" variant="display">
        {t(`greeting.${getDayPeriod(time)}`)}
      </Text>
    </SplitRow>
  );
}
