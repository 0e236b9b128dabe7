import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Chip } from 'components/Chip';
import { SCENARIO_ICONS } from 'components/icons';
import { IconTile } from 'components/IconTile';
import { ListRow } from 'components/ListRow';
import { ScoreRing } from 'components/ScoreRing';
import { findChallenge } from 'content/catalogue';
import { calculateOverallScore } from 'domain/scores';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import {
  formatChallengeTitle,
  formatDuration,
  formatRelativeDay,
} from 'i18n/format';
import { selectSessionPhase } from 'store/sessionPhase';

interface SessionRowProps {
  session: Session;
  isPractice: boolean;
  onPress: () => void;
  onDelete: () => void;
}

export function SessionRow({
  session,
  isPractice,
  onPress,
  onDelete,
}: SessionRowProps) {
  const { t } = useTranslation('history');
  const isNarrowLayout = useIsNarrowLayout();
  const today = useAccountState(state => state.today);
  const phase = useAccountState(state => selectSessionPhase(state, session));
  const { challengeId, date, durationSec, fillerTotal, scores } = session;
  const scenario = findChallenge(challengeId)?.scenario;
  const subtitleParts = [
    formatRelativeDay(date, today, 'weekdayShort'),
    formatDuration(durationSec),
    isPractice
      ? t('practice')
      : fillerTotal !== null && t('fillers', { count: fillerTotal }),
  ];

  return (
    <ListRow
      leading={
        !isNarrowLayout &&
        scenario && <IconTile icon={SCENARIO_ICONS[scenario]} />
      }
      title={formatChallengeTitle(challengeId)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        scores && <ScoreRing score={calculateOverallScore(scores)} size={44} />
      }
      badge={
        phase !== 'scored' && (
          <Chip
            icon={phase === 'offline' ? CloudOff : undefined}
            tone={
              phase === 'failed' || phase === 'rejected' ? 'warning' : 'neutral'
            }
            label={t(`phases.${phase}`)}
          />
        )
      }
      onPress={onPress}
      accessibilityActions={[{ name: 'delete', label: t('delete.action') }]}
      onAccessibilityAction={onDelete}
    />
  );
}
