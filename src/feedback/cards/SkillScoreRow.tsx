import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProgressBar } from 'components/ProgressBar';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import type { Skill } from 'domain/goal';

interface SkillScoreRowProps {
  skill: Skill;
  score: number;
  isHighlighted: boolean;
}

export function SkillScoreRow({
  skill,
  score,
  isHighlighted,
}: SkillScoreRowProps) {
  const { t } = useTranslation(['feedback', 'common']);
  const skillName = t(`common:skills.${skill}`);

  return (
    <Row
      accessible
      aria-label={t('summary.skillScore', { skill: skillName, score })}
    >
      <Text variant="caption" style={styles.name}>
        {skillName}
      </Text>
      <ProgressBar
        fraction={score / 100}
        color={isHighlighted ? 'chartHighlight' : 'primary'}
        style={styles.bar}
      />
      <Text weight="semibold" align="right" style={styles.score}>
        {score}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 84 },
  bar: { flex: 1 },
  score: { minWidth: 30 },
});
