import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { type Skill, SKILLS } from 'domain/goal';
import type { IndexSnapshot } from 'domain/speakingIndex';
import { OverallIndex } from 'src/progress/OverallIndex';

import { SkillColumn } from './SkillColumn';

interface IndexSummaryProps {
  snapshot: IndexSnapshot;
  highlightedSkill?: Skill;
}

export function IndexSummary({
  snapshot,
  highlightedSkill,
}: IndexSummaryProps) {
  const { t } = useTranslation('home');

  return (
    <Row>
      <View style={styles.figures}>
        <Text variant="label" tone="secondary">
          {t('index.title')}
        </Text>
        <OverallIndex score={snapshot.overall} />
      </View>
      <Row aria-hidden gap="xs">
        {SKILLS.map(skill => (
          <SkillColumn
            key={skill}
            score={snapshot.scores[skill]}
            isHighlighted={skill === highlightedSkill}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flex: 1, gap: 2 },
});
