import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { Text } from 'components/Text';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Challenge } from 'domain/challenge';
import { STRUCTURE_PARTS } from 'domain/feedback';
import { useThemedStyles } from 'hooks/useTheme';

export function AnswerOutline({ hints }: Pick<Challenge, 'hints'>) {
  const { t } = useTranslation('spin');
  const styles = useThemedStyles(createStyles);

  return (
    <>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('challenge.outlineTitle')}
      </Text>
      <ListGroup>
        {STRUCTURE_PARTS.map((part, index) => (
          <ListRow
            key={part}
            title={t(`challenge.parts.${part}`)}
            subtitle={hints[part]}
            leading={
              <View aria-hidden style={styles.number}>
                <Text weight="semibold" tone="primary" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </View>
            }
          />
        ))}
      </ListGroup>
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    title: { marginTop: spacing.sm },
    number: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryTint,
    },
  });
