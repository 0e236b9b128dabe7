import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { ChangeChip } from 'components/ChangeChip';
import { Row } from 'components/Row';
import { ScoreRing } from 'components/ScoreRing';
import { spacing } from 'constants/theme/layout';
import { SKILLS } from 'domain/goal';
import { calculateOverallScore } from 'domain/scores';
import {
  compareSessions,
  isScoredSession,
  type ScoredSession,
} from 'domain/session';
import { findLowestSkill } from 'domain/speakingIndex';
import { useAccountState } from 'hooks/useAccount';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import type { AccountState } from 'store/AccountState';
import {
  selectCountedSession,
  selectSessionsNewestFirst,
} from 'store/selectors';

import { SessionHeading } from '../SessionHeading';
import { SkillScoreRow } from './SkillScoreRow';

/** A date's first take is compared with the previous first take, never with rehearsed practice. */
function selectPreviousSession(state: AccountState, session: ScoredSession) {
  const previous = selectSessionsNewestFirst(state).find(
    other => isScoredSession(other) && compareSessions(other, session) < 0,
  );
  return previous && previous.date < session.date
    ? selectCountedSession(state, previous.date)
    : previous;
}

export function ScoreCard({ session }: { session: ScoredSession }) {
  const { t } = useTranslation('feedback');
  const isNarrowLayout = useIsNarrowLayout();
  const lowestSkill = useAccountState(
    ({ goal }) => goal && findLowestSkill(session.scores, goal.focusSkill),
  );
  const previousScores = useAccountState(
    state => selectPreviousSession(state, session)?.scores,
  );
  const overallScore = calculateOverallScore(session.scores);

  return (
    <Card style={styles.card}>
      <Row gap="lg" canWrap={isNarrowLayout}>
        <ScoreRing score={overallScore} />
        <View style={isNarrowLayout ? styles.stackedTexts : styles.texts}>
          <SessionHeading session={session} />
          {previousScores && (
            <ChangeChip
              change={overallScore - calculateOverallScore(previousScores)}
              formatLabel={change => t('summary.change', { change })}
            />
          )}
        </View>
      </Row>
      {SKILLS.map(skill => (
        <SkillScoreRow
          key={skill}
          skill={skill}
          score={session.scores[skill]}
          isHighlighted={skill === lowestSkill}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  texts: { flex: 1 },
  stackedTexts: { width: '100%' },
});
