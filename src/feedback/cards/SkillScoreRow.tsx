import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ProgressBar } from 'components/ProgressBar';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { MAX_LARGE_TEXT_FONT_SCALE } from 'constants/theme/typography';
import type { Skill } from 'domain/goal';

// At a font scale of 1. Equal widths align the bars of all rows.
const NAME_WIDTH = 84;
const SCORE_WIDTH = 30;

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
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    MAX_LARGE_TEXT_FONT_SCALE,
  );
  const skillName = t(`common:skills.${skill}`);

  return (
    <Row
      accessible
      aria-label={t(
        isHighlighted ? 'summary.lowestSkillScore' : 'summary.skillScore',
        { skill: skillName, score },
      )}
    >
      <Text
        variant="caption"
        weight={isHighlighted ? 'bold' : 'regular'}
        maxFontSizeMultiplier={MAX_LARGE_TEXT_FONT_SCALE}
        style={{ minWidth: NAME_WIDTH * fontScale }}
      >
        {skillName}
      </Text>
      <ProgressBar
        fraction={score / 100}
        color={isHighlighted ? 'chartHighlight' : 'primary'}
        style={styles.bar}
      />
      <Text
        weight="semibold"
        align="right"
        maxFontSizeMultiplier={MAX_LARGE_TEXT_FONT_SCALE}
        style={{ minWidth: SCORE_WIDTH * fontScale }}
      >
        {score}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
