import { useTranslation } from 'react-i18next';

import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import type { ScreenProps } from 'navigation/routes';

import { ReplayContent } from './ReplayContent';
import { ReplayNotice } from './ReplayNotice';
import { useReplay } from './useReplay';

export function ReplayScreen({ navigation, route }: ScreenProps<'Replay'>) {
  const { t } = useTranslation('replay');
  const { sessionId, startSec } = route.params;
  const {
    source,
    feedback,
    isFeedbackLoading,
    session,
    handlePlayerError,
    retryReplay,
  } = useReplay(sessionId);
  const header = (
    <ScreenHeader title={t('header')} onBack={navigation.goBack} />
  );

  if (source.status !== 'found') {
    return (
      <ReplayNotice
        header={header}
        status={source.status}
        onRetry={retryReplay}
      />
    );
  }
  // The layout depends on whether there is a transcript, so the player waits for the feedback.
  if (!session || isFeedbackLoading) {
    return (
      <ReplayNotice
        header={header}
        status={session ? 'loading' : 'not_found'}
        onRetry={retryReplay}
      />
    );
  }
  return (
    <Screen layout="fixed" header={header}>
      <ReplayContent
        session={session}
        source={source}
        startSec={startSec}
        feedback={feedback}
        onError={handlePlayerError}
      />
    </Screen>
  );
}
