import { useTranslation } from 'react-i18next';

import { Card } from 'components/Card';
import { Divider } from 'components/Divider';
import { SectionLabel } from 'components/SectionLabel';
import type { Feedback } from 'domain/feedback';
import { calculateFillersPerMinute } from 'domain/fillers';
import { SKILLS } from 'domain/goal';
import { calculateOverallScore } from 'domain/scores';
import { isScoredSession, type Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useFeedback } from 'hooks/useFeedback';
import type { AccountState } from 'store/AccountState';
import { selectSessionsOfDate } from 'store/selectors';

import { AttemptRow } from './AttemptRow';

/** Returns undefined when `session` is itself the first attempt. */
function selectFirstAttemptId(
  state: AccountState,
  session: Session,
): string | undefined {
  const firstAttempt = selectSessionsOfDate(state, session.date)
    .filter(
      other =>
        isScoredSession(other) && other.challengeId === session.challengeId,
    )
    .at(-1);
  return firstAttempt?.id === session.id ? undefined : firstAttempt?.id;
}

export function AttemptComparisonCard({
  session,
  feedback,
}: {
  session: Session;
  feedback: Feedback;
}) {
  const { t } = useTranslation(['feedback', 'common']);
  const { feedback: firstFeedback } = useFeedback(
    useAccountState(state => selectFirstAttemptId(state, session)),
  );
  if (!firstFeedback) {
    return null;
  }

  const getValues = (getValue: (attempt: Feedback) => number) => ({
    first: getValue(firstFeedback),
    current: getValue(feedback),
  });

  return (
    <Card>
      <SectionLabel>{t('attempts.title')}</SectionLabel>
      <AttemptRow
        name={t('attempts.overall')}
        betterDirection="higher"
        {...getValues(({ scores }) => calculateOverallScore(scores))}
      />
      {SKILLS.map(skill => (
        <AttemptRow
          key={skill}
          name={t(`common:skills.${skill}`)}
          betterDirection="higher"
          {...getValues(({ scores }) => scores[skill])}
        />
      ))}
      <Divider />
      <AttemptRow name={t('attempts.wpm')} {...getValues(({ wpm }) => wpm)} />
      <AttemptRow
        name={t('attempts.fillerRate')}
        betterDirection="lower"
        {...getValues(({ fillerTotal, durationSec }) =>
          calculateFillersPerMinute(fillerTotal, durationSec),
        )}
      />
    </Card>
  );
}
