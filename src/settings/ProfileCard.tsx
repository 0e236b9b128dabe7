import UserIcon from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { ProBadge } from 'components/ProBadge';
import { useAccountState } from 'hooks/useAccount';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import { useIsPro } from 'hooks/useIsPro';

export function ProfileCard() {
  const { t } = useTranslation('settings');
  const isNarrowLayout = useIsNarrowLayout();
  const isPro = useIsPro();
  const email = useAccountState(state => state.user.email);
  const count = useAccountState(state => state.streak.longest);

  return (
    <ListGroup>
      <ListRow
        leading={
          !isNarrowLayout && <IconTile icon={UserIcon} tone="primary" isRound />
        }
        title={email}
        subtitle={t('longestStreak', { count })}
        badge={isPro && <ProBadge />}
      />
    </ListGroup>
  );
}
