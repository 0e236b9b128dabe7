import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { StaggeredEntrance } from 'components/StaggeredEntrance';
import { StateView } from 'components/StateView';
import { findChallenge } from 'content/catalogue';
import type { DailyDraw } from 'domain/draw';
import type { Session } from 'domain/session';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { useStartRecording } from 'src/record/useStartRecording';

import { AnswerOutline } from './AnswerOutline';
import { AnswerReminders } from './AnswerReminders';
import { ChallengePanel } from './ChallengePanel';

interface ChallengeViewProps {
  draw: DailyDraw;
  session: Session | undefined;
}

export function ChallengeView({
  draw: { date, challengeId },
  session,
}: ChallengeViewProps) {
  const { t } = useTranslation('spin');
  const navigation = useAppNavigation();
  const startRecording = useStartRecording();
  const challenge = findChallenge(challengeId);
  const header = (
    <ScreenHeader title={t('challenge.header')} onBack={navigation.goBack} />
  );

  if (!challenge) {
    return (
      <Screen header={header}>
        <StateView
          icon={CircleArrowUp}
          title={t('unknownChallenge.title')}
          body={t('unknownChallenge.body')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={
        session ? (
          <Button
            label={t('challenge.seeFeedback')}
            onPress={() =>
              navigation.navigate('Feedback', { sessionId: session.id })
            }
          />
        ) : (
          <Button
            icon={Mic}
            label={t('challenge.record')}
            onPress={() => startRecording({ date, challengeId })}
          />
        )
      }
    >
      <StaggeredEntrance>
        <ChallengePanel challenge={challenge} />
        <AnswerOutline hints={challenge.hints} />
        <AnswerReminders date={date} />
      </StaggeredEntrance>
    </Screen>
  );
}
