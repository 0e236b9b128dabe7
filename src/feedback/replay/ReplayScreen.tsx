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
  const { source, feedback, durationSec, handlePlayerError, retryReplay } =
    useReplay(sessionId);
  const header = (
    <ScreenHeader title={t('header')} onBack={navigation.goBack} />
  );

  return source.status === 'found' ? (
    <Screen layout="fixed" header={header}>
      <ReplayContent
        source={source}
        durationSec={durationSec}
        startSec={startSec}
        feedback={feedback}
        onError={handlePlayerError}
      />
    </Screen>
  ) : (
    <ReplayNotice
      header={header}
      status={source.status}
      onRetry={retryReplay}
    />
  );
}
