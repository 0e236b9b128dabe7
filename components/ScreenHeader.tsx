import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from 'constants/theme/layout';
import { MAX_LARGE_TEXT_FONT_SCALE } from 'constants/theme/typography';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  /** Shows a back button. */
  onBack?: () => void;
  /** Shows a close button. */
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  onBack,
  onClose,
  trailing,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label={t('actions.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        )}
      </View>
      {title !== undefined && (
        <Text
          role="heading"
          variant="heading"
          align="center"
          maxFontSizeMultiplier={MAX_LARGE_TEXT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <View style={styles.side}>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE, alignItems: 'flex-start' },
  title: { flexShrink: 1 },
  trailing: { alignSelf: 'flex-end', marginRight: spacing.md },
});
