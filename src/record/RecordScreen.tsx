import { DarkTheme } from 'components/DarkTheme';
import { findChallenge } from 'content/catalogue';
import type { Challenge } from 'domain/challenge';
import type { RecordParams, ScreenProps } from 'navigation/routes';

import { CaptureView } from './capture/CaptureView';
import { ConsentSheet } from './ConsentSheet';
import { DiscardSheets } from './DiscardSheets';
import { OutcomeNotice } from './notices/OutcomeNotice';
import { SetupNotice } from './notices/SetupNotice';
import { UnavailableNotice } from './notices/UnavailableNotice';
import { isCaptureState } from './recordingState';
import { useRecordScreen } from './useRecordScreen';

export function RecordScreen({ route: { params } }: ScreenProps<'Record'>) {
  const challenge = findChallenge(params.challengeId);
  return (
    <DarkTheme>
      {challenge ? (
        <RecordContent params={params} challenge={challenge} />
      ) : (
        <UnavailableNotice reason="unknownChallenge" />
      )}
    </DarkTheme>
  );
}

interface RecordContentProps {
  params: RecordParams;
  challenge: Challenge;
}

function RecordContent({ params, challenge }: RecordContentProps) {
  const model = useRecordScreen(params);
  const { state, setup, setupProblem } = model;

  if (!isCaptureState(state)) {
    return <OutcomeNotice state={state} params={params} model={model} />;
  }
  if (model.isRetakeUnavailable) {
    return <UnavailableNotice reason="retakeUnavailable" />;
  }
  if (setupProblem) {
    return <SetupNotice problem={setupProblem} setup={setup} />;
  }
  return (
    <>
      <CaptureView state={state} challenge={challenge} model={model} />
      <ConsentSheet
        isVisible={model.needsConsent}
        onDecline={model.closeScreen}
      />
      <DiscardSheets confirmation={model.confirmation} />
    </>
  );
}
