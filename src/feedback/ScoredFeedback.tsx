import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';
import { Button } from 'components/Button';
import { Row } from 'components/Row';
import { Spinner } from 'components/Spinner';
import type { ScoredSession } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useFeedback } from 'hooks/useFeedback';
import { useReturnToRoot } from 'navigation/useReturnToRoot';
import { useWalkthroughStepCompletion } from 'src/onboarding/walkthrough/useWalkthroughStepCompletion';

import { ScoreCard } from './cards/ScoreCard';
import { FeedbackDetails } from './FeedbackDetails';
import { FeedbackLayout } from './FeedbackLayout';

export function ScoredFeedback({ session }: { session: ScoredSession }) {
  const { t } = useTranslation(['feedback', 'common']);
  const { status, feedback, reloadFeedback } = useFeedback(session.id);
  const { returnToRoot, returnLabel } = useReturnToRoot();
  const isInWalkthrough = useAccountState(({ user }) => !user.walkthroughDone);
  useWalkthroughStepCompletion('feedback', feedback !== null);

  return (
    <FeedbackLayout
      footer={
        isInWalkthrough && <Button label={returnLabel} onPress={returnToRoot} />
      }
    >
      <ScoreCard session={session} />
      {feedback && <FeedbackDetails session={session} feedback={feedback} />}
      {status === 'loading' && (
        <Row justify="center">
          <Spinner />
        </Row>
      )}
      {(status === 'offline' || status === 'not_found') && (
        <Banner
          icon={CloudOff}
          title={t(`details.${status}.title`)}
          body={t(`details.${status}.body`)}
          action={{ label: t('common:actions.retry'), onPress: reloadFeedback }}
        />
      )}
    </FeedbackLayout>
  );
}
