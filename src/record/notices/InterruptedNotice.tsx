import CirclePause from 'lucide-react-native/icons/circle-pause';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { useAccountState } from 'hooks/useAccount';
import {
  formatChallengeTitle,
  formatDuration,
  formatRelativeDay,
} from 'i18n/format';
import type { RecordParams } from 'navigation/routes';

import type { FinishedDraft } from '../recordingState';
import { Notice } from './Notice';

const MEDIA_ICONS = { video: Video, audio: Mic };

interface InterruptedNoticeProps {
  draft: FinishedDraft;
  params: RecordParams;
  onSave: () => void;
  onDiscard: () => void;
}

/** Offers a kept draft, which can belong to an earlier challenge than the one in `params`. */
export function InterruptedNotice({
  draft,
  params,
  onSave,
  onDiscard,
}: InterruptedNoticeProps) {
  const { t } = useTranslation('record');
  const today = useAccountState(state => state.today);
  const isSameChallenge =
    draft.date === params.date && draft.challengeId === params.challengeId;

  return (
    <Notice
      icon={CirclePause}
      title={t('interrupted.title')}
      body={t(
        isSameChallenge ? 'interrupted.body' : 'interrupted.otherChallengeBody',
      )}
      actions={
        <>
          <Button label={t('actions.score')} onPress={onSave} />
          <Button
            variant="outline"
            label={t(
              isSameChallenge
                ? 'controls.retake'
                : 'actions.discardAndContinue',
            )}
            onPress={onDiscard}
          />
        </>
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconTile icon={MEDIA_ICONS[draft.file.kind]} />}
          title={formatChallengeTitle(draft.challengeId)}
          subtitle={t(`interrupted.${draft.file.kind}`, {
            duration: formatDuration(draft.durationSec),
            day: formatRelativeDay(draft.date, today),
          })}
        />
      </ListGroup>
    </Notice>
  );
}
