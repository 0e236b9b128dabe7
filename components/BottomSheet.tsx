import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useThemedStyles } from 'hooks/useTheme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { SCROLL_EDGE_HEIGHT, ScrollEdgeFade } from './ScrollEdgeFade';
import { Text } from './Text';
import { useSheetDrag } from './useSheetDrag';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the close button, the scrim, a downward drag and the system's back action. */
  onClose: () => void;
  /** Pinned below the scrolling children. */
  footer?: ReactNode;
  children: ReactNode;
}

/** At most one sheet may be visible: two open Modals freeze Android. */
export function BottomSheet(props: BottomSheetProps) {
  return (
    <Modal
      visible={props.isVisible}
      onRequestClose={props.onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <SheetContent {...props} />
    </Modal>
  );
}

function SheetContent({
  isVisible,
  title,
  onClose,
  footer,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { gesture, animatedStyle } = useSheetDrag(isVisible, onClose);

  return (
    <GestureHandlerRootView
      style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { paddingBottom: insets.bottom + spacing.md },
          animatedStyle,
        ]}
      >
        <GestureDetector gesture={gesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label={t('actions.close')}
                tone="neutral"
                size={34}
                onPress={onClose}
              />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={styles.footer}>
            <ScrollEdgeFade color="card" />
            {footer}
          </View>
        )}
      </Animated.View>
    </GestureHandlerRootView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    scrim: {
      flex: 1,
      justifyContent: 'flex-end',
      backgroundColor: colors.scrim,
    },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.panel,
      borderTopRightRadius: radii.panel,
      backgroundColor: colors.card,
      // The outline separates a dark sheet from the dimmed camera preview.
      boxShadow: `0 0 0 1px ${colors.strongTrack}`,
    },
    handle: {
      alignSelf: 'center',
      width: 36,
      height: 5,
      marginVertical: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.border,
    },
    header: { paddingLeft: spacing.xl, paddingRight: spacing.lg },
    title: { flex: 1 },
    content: {
      gap: spacing.md,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.sm,
      paddingBottom: SCROLL_EDGE_HEIGHT,
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.xl,
      paddingTop: spacing.sm,
    },
  });
