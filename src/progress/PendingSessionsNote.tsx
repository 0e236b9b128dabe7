import { useTranslation } from 'react-i18next';

import { Text } from 'components/Text';
import { isPendingSession } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { selectSessionsNewestFirst } from 'store/selectors';

/** Explains why the locked index ignores the sessions that have no score yet. */
export function PendingSessionsNote({ align }: { align?: 'center' }) {
  const { t } = useTranslation('progress');
  const count = useAccountState(
    state => selectSessionsNewestFirst(state).filter(isPendingSession).length,
  );

  return (
    count > 0 && (
      <Text variant="caption" tone="secondary" align={align}>
        {t('locked.pending', { count })}
      </Text>
    )
  );
}
