import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from 'components/Card';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { getDailyInsight, getDailyWord } from 'content/dailyEntries';
import { useAccountState } from 'hooks/useAccount';

import {
  type DailyContentKind,
  DailyContentSheets,
} from './DailyContentSheets';

/** Below this width, in unscaled points, the word's column cannot hold a long word. */
const MIN_TWO_COLUMN_WIDTH = 375;
/** A longer word takes the smaller type size in its column. */
const MAX_TITLE_WORD_LENGTH = 8;

export function DailyCards() {
  const { t } = useTranslation('home');
  const { width, fontScale } = useWindowDimensions();
  const today = useAccountState(state => state.today);
  const [visibleSheet, setVisibleSheet] = useState<DailyContentKind | null>(
    null,
  );
  const { word, definition } = getDailyWord(today);
  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;

  return (
    <View style={[styles.cards, hasTwoColumns && styles.columns]}>
      <Card
        onPress={() => setVisibleSheet('word')}
        style={[styles.card, hasTwoColumns && styles.wordColumn]}
      >
        <Text variant="label" tone="secondary">
          {t('word.title')}
        </Text>
        <Text
          variant={
            hasTwoColumns && word.length > MAX_TITLE_WORD_LENGTH
              ? 'heading'
              : 'title'
          }
          weight="bold"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {word}
        </Text>
        <Text variant="caption" tone="secondary">
          {definition}
        </Text>
      </Card>
      <Card
        onPress={() => setVisibleSheet('insight')}
        style={[styles.card, hasTwoColumns && styles.insightColumn]}
      >
        <Text variant="label" tone="secondary">
          {t('insight.title')}
        </Text>
        <Text variant="caption" weight="medium">
          {getDailyInsight(today).text}
        </Text>
      </Card>
      <DailyContentSheets
        visibleSheet={visibleSheet}
        onClose={() => setVisibleSheet(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  columns: { flexDirection: 'row' },
  card: { gap: spacing.xs },
  wordColumn: { width: '45%' },
  insightColumn: { flex: 1 },
});
