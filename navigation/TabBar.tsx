import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { VerticalGradient } from 'components/VerticalGradient';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { FLOATING_SHADOW } from 'constants/theme/shadows';
import { useThemedStyles } from 'hooks/useTheme';

import type { TabParamList } from './routes';
import { TabBarItem } from './TabBarItem';

/** Fades scrolling content out above the tab bar, so that none shows around or below it. */
const BACKDROP_STOPS = [
  { offset: 0, stopOpacity: 0 },
  { offset: 0.2, stopOpacity: 0.8 },
  { offset: 0.45, stopOpacity: 1 },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useThemedStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const marginBottom = Math.max(insets.bottom, spacing.md);

  function selectTab(route: Route<string>) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      <VerticalGradient
        color="page"
        stops={BACKDROP_STOPS}
        style={styles.backdrop}
      />
      <View role="tablist" style={[styles.pill, { marginBottom }]}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            name={route.name as keyof TabParamList}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      paddingHorizontal: spacing.xl,
    },
    backdrop: { top: -spacing.lg, bottom: 0 },
    pill: {
      flexDirection: 'row',
      padding: 6,
      borderRadius: radii.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: FLOATING_SHADOW,
    },
  });
