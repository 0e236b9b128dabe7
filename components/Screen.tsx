import { type ReactNode, type Ref, useState } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useBottomInset } from 'hooks/useBottomInset';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import { useThemedStyles } from 'hooks/useTheme';

import { BackgroundGradient } from './BackgroundGradient';
import { SCROLL_EDGE_HEIGHT, ScrollEdgeFade } from './ScrollEdgeFade';

/** The space below the caret that keeps the rest of a field and its error visible. */
const FIELD_CLEARANCE = 64;

interface ScreenProps {
  /**
   * `scroll`: the children scroll.
   * `form`: they scroll, and the focused field and the footer stay above the keyboard.
   * `fixed`: they fill the screen.
   * `list`: they fill it without padding; the list applies the gutter and `useBottomInset`.
   */
  layout?: 'scroll' | 'form' | 'fixed' | 'list';
  /** Pinned above the children. */
  header?: ReactNode;
  /** Pinned below the children. With very large text it scrolls with them, so it cannot fill the screen. */
  footer?: ReactNode;
  /** The scroll view of the `scroll` layout. */
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  layout = 'scroll',
  header,
  footer,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isNarrowLayout = useIsNarrowLayout();

  const isScrollable = layout === 'scroll' || layout === 'form';
  const hasPinnedFooter = Boolean(footer) && !(isScrollable && isNarrowLayout);
  const scrollingFooter = footer && !hasPinnedFooter && (
    <View style={styles.scrollingFooter}>{footer}</View>
  );
  const paddedStyle = [
    styles.content,
    { paddingBottom: hasPinnedFooter ? SCROLL_EDGE_HEIGHT : bottomInset },
    contentStyle,
  ];
  const footerStyle = [styles.footer, { paddingBottom: bottomInset }];

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <BackgroundGradient />
      {header && (
        <View style={[styles.header, isScrolled && styles.dividedHeader]}>
          {header}
        </View>
      )}
      {layout === 'scroll' && (
        <ScrollView
          ref={scrollRef}
          onScroll={event =>
            setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)
          }
          scrollEventThrottle={16}
          contentContainerStyle={paddedStyle}
        >
          {children}
          {scrollingFooter}
        </ScrollView>
      )}
      {layout === 'form' && (
        <KeyboardAwareScrollView
          bottomOffset={
            Math.max(0, footerHeight - insets.bottom) + FIELD_CLEARANCE
          }
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={paddedStyle}
        >
          {children}
          {scrollingFooter}
        </KeyboardAwareScrollView>
      )}
      {layout === 'fixed' && (
        <View style={[styles.filling, paddedStyle]}>{children}</View>
      )}
      {layout === 'list' && (
        <View style={[styles.filling, contentStyle]}>{children}</View>
      )}
      {hasPinnedFooter &&
        (layout === 'form' ? (
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={footerStyle}
          >
            <ScrollEdgeFade color="page" />
            {footer}
          </KeyboardStickyView>
        ) : (
          <View style={footerStyle}>
            <ScrollEdgeFade color="page" />
            {footer}
          </View>
        ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    header: {
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderColor: 'transparent',
    },
    dividedHeader: { borderColor: colors.strongTrack },
    filling: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
    },
    scrollingFooter: {
      alignSelf: 'stretch',
      gap: spacing.sm,
      marginTop: 'auto',
    },
    footer: {
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      backgroundColor: colors.page,
    },
  });
