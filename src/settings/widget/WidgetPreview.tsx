import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Logo } from 'components/Logo';
import { Panel } from 'components/Panel';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { getDailyWord } from 'content/dailyEntries';
import { useAccountState } from 'hooks/useAccount';

/** Today's word as the small Home Screen widget shows it. */
export function WidgetPreview() {
  const { t } = useTranslation('home');
  const { word, definition } = useAccountState(state =>
    getDailyWord(state.today),
  );

  return (
    <Panel accessible style={styles.widget}>
      <Row justify="space-between">
        <Text variant="label" tone="onPrimary" allowFontScaling={false}>
          {t('word.title')}
        </Text>
        <Logo size={22} isOnPrimary />
      </Row>
      <View>
        <Text
          variant="title"
          tone="onPrimary"
          allowFontScaling={false}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {word}
        </Text>
        <Text variant="caption" tone="onPrimary" allowFontScaling={false}>
          {definition}
        </Text>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  widget: {
    alignSelf: 'center',
    justifyContent: 'space-between',
    width: 176,
    height: 176,
    marginVertical: spacing.sm,
    padding: spacing.lg,
  },
});
