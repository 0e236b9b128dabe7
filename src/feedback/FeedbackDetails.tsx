import BookCheck from 'lucide-react-native/icons/book-check';
import { useTranslation } from 'react-i18next';

import { Card } from 'components/Card';
import { IconText } from 'components/IconText';
import { getDailyWord } from 'content/dailyEntries';
import type { Feedback } from 'domain/feedback';
import type { ScoredSession } from 'domain/session';

import { AttemptComparisonCard } from './cards/AttemptComparisonCard';
import { ConfidenceCard } from './cards/ConfidenceCard';
import { FillerCard } from './cards/FillerCard';
import { PaceCard } from './cards/PaceCard';
import { SessionActions } from './cards/SessionActions';
import { StrongestLinesCard } from './cards/StrongestLinesCard';
import { StructureCard } from './cards/StructureCard';
import { TipPanel } from './cards/TipPanel';
import { useOpenReplay } from './useOpenReplay';

export function FeedbackDetails({
  session,
  feedback,
}: {
  session: ScoredSession;
  feedback: Feedback;
}) {
  const { t } = useTranslation('feedback');
  const { openReplay } = useOpenReplay(session);
  // The decoded `feedback.durationSec` can fall into another second than the recorder's, which every screen shows.
  const { durationSec } = session;

  return (
    <>
      <AttemptComparisonCard session={session} feedback={feedback} />
      <TipPanel tip={feedback.tip} onPlay={openReplay} />
      <PaceCard feedback={feedback} durationSec={durationSec} />
      <FillerCard
        feedback={feedback}
        durationSec={durationSec}
        onPlay={openReplay}
      />
      <ConfidenceCard feedback={feedback} />
      <StructureCard structure={feedback.structure} />
      <StrongestLinesCard feedback={feedback} onPlay={openReplay} />
      {feedback.usedDailyWord && (
        <Card>
          <IconText icon={BookCheck} tone="success" weight="semibold">
            {t('dailyWord', { word: getDailyWord(session.date).word })}
          </IconText>
        </Card>
      )}
      <SessionActions
        session={session}
        hasWordTimings={feedback.wordTimings.length > 0}
      />
    </>
  );
}
