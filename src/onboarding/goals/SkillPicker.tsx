import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from 'components/FieldError';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { typography } from 'constants/theme/typography';
import { type Goal, SKILLS } from 'domain/goal';
import { useThemedStyles } from 'hooks/useTheme';

export function SkillPicker({ control }: { control: Control<Goal> }) {
  const { t } = useTranslation(['goals', 'common']);
  const styles = useThemedStyles(createStyles);
  const { field, fieldState } = useController({ control, name: 'focusSkill' });

  return (
    <>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('skillTitle')}
      </Text>
      <Row role="radiogroup" aria-label={t('skillTitle')} canWrap>
        {SKILLS.map(skill => {
          const isSelected = field.value === skill;
          return (
            <Touchable
              key={skill}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(skill)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text weight="semibold" tone={isSelected ? 'onPrimary' : 'basic'}>
                {t(`common:skills.${skill}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <View style={styles.note}>
        {fieldState.invalid && <FieldError message={t('missingSkill')} />}
        {field.value && (
          <Text variant="caption" tone="secondary">
            {t(`skillDescriptions.${field.value}`)}
          </Text>
        )}
      </View>
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    title: { marginTop: spacing.sm },
    note: { minHeight: typography.caption.lineHeight },
    option: {
      justifyContent: 'center',
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
