import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useStartRecording } from 'src/record/useStartRecording';
import { selectIsRetakeUnavailable } from 'store/selectors';

export function RetakeButton({
  session,
  variant,
}: {
  session: Session;
  variant: 'solid' | 'text';
}) {
  const { t } = useTranslation('feedback');
  const startRecording = useStartRecording();
  const { id: replacedSessionId, date, challengeId } = session;
  const isUnavailable = useAccountState(state =>
    selectIsRetakeUnavailable(state, session),
  );

  if (isUnavailable) {
    return null;
  }
  return (
    <Button
      variant={variant}
      isCompact={variant === 'text'}
      label={t('actions.retake')}
      onPress={() => startRecording({ date, challengeId, replacedSessionId })}
    />
  );
}
