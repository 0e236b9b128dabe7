import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeChip } from 'components/ChangeChip';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { type Skill, SKILLS } from 'domain/goal';
import type { IndexSnapshot } from 'domain/speakingIndex';
import type { WeeklyChange } from 'domain/weeklyTrend';

import { SkillColumn } from './SkillColumn';

interface IndexSummaryProps {
  snapshot: IndexSnapshot;
  weeklyChange: WeeklyChange | null;
  highlightedSkill?: Skill;
}

export function IndexSummary({
  snapshot,
  weeklyChange,
  highlightedSkill,
}: IndexSummaryProps) {
  const { t } = useTranslation('home');

  return (
    <Row>
      <View style={styles.figures}>
        <Text variant="label" tone="secondary">
          {t('index.title')}
        </Text>
        <Row canWrap>
          <Text variant="figure">{snapshot.overall}</Text>
          {weeklyChange && (
            <ChangeChip
              change={weeklyChange.overall}
              formatLabel={change => t('index.weeklyChange', { change })}
            />
          )}
        </Row>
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
