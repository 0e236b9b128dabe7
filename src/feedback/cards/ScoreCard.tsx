import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { ChangeChip } from 'components/ChangeChip';
import { Row } from 'components/Row';
import { ScoreRing } from 'components/ScoreRing';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { findChallenge } from 'content/catalogue';
import { SKILLS } from 'domain/goal';
import { calculateOverallScore } from 'domain/scores';
import {
  compareSessions,
  isScoredSession,
  type ScoredSession,
} from 'domain/session';
import { findLowestSkill } from 'domain/speakingIndex';
import { useAccountState } from 'hooks/useAccount';
import {
  formatChallengeTitle,
  formatDuration,
  formatRelativeDay,
} from 'i18n/format';
import { selectSessionsNewestFirst } from 'store/selectors';

import { SkillScoreRow } from './SkillScoreRow';

export function ScoreCard({ session }: { session: ScoredSession }) {
  const { t } = useTranslation(['feedback', 'common']);
  const today = useAccountState(state => state.today);
  const lowestSkill = useAccountState(
    ({ goal }) => goal && findLowestSkill(session.scores, goal.focusSkill),
  );
  const previousScores = useAccountState(
    state =>
      selectSessionsNewestFirst(state).find(
        other => isScoredSession(other) && compareSessions(other, session) < 0,
      )?.scores,
  );
  const challenge = findChallenge(session.challengeId);
  const overallScore = calculateOverallScore(session.scores);
  const captionParts = [
    challenge && t(`common:scenariosShort.${challenge.scenario}`),
    formatDuration(session.durationSec),
    formatRelativeDay(session.date, today),
  ];

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <ScoreRing score={overallScore} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading">
            {formatChallengeTitle(session.challengeId)}
          </Text>
          <Text variant="caption" tone="secondary">
            {captionParts.filter(Boolean).join(' · ')}
          </Text>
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
  texts: { flex: 1, gap: spacing.xs },
});
