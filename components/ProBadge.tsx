import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';

export function ProBadge({ isLocked = false }: { isLocked?: boolean }) {
  const { t } = useTranslation();
  return (
    <Chip label={t('pro')} tone="pro" icon={isLocked ? Lock : undefined} />
  );
}
