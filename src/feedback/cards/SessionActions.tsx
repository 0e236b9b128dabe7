import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { ProBadge } from 'components/ProBadge';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useIsPro } from 'hooks/useIsPro';
import { useStartRecording } from 'src/record/useStartRecording';

import { useOpenReplay } from '../useOpenReplay';

export function SessionActions({
  session,
  hasWordTimings,
}: {
  session: Session;
  hasWordTimings: boolean;
}) {
  const { t } = useTranslation('feedback');
  const isPro = useIsPro();
  const startRecording = useStartRecording();
  const { canReplay, openReplay } = useOpenReplay(session);
  const { date, challengeId } = session;
  const isToday = useAccountState(state => state.today === date);
  const replayHint = hasWordTimings ? 'wordHint' : 'plainHint';

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Play} tone="solid" isRound isFilled />}
        title={t('replay.title')}
        subtitle={t(`replay.${canReplay ? replayHint : 'lockedHint'}`)}
        badge={!canReplay && <ProBadge isLocked />}
        onPress={() => openReplay()}
      />
      {isToday && (
        <ListRow
          leading={<IconTile icon={RotateCcw} tone="primary" isRound />}
          title={t('tryAgain.title')}
          subtitle={t('tryAgain.body')}
          badge={!isPro && <ProBadge isLocked />}
          onPress={() => startRecording({ date, challengeId })}
        />
      )}
    </ListGroup>
  );
}
