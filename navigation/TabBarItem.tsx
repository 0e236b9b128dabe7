import History from 'lucide-react-native/icons/history';
import House from 'lucide-react-native/icons/house';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from 'components/Icon';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { MAX_SINGLE_ROW_FONT_SCALE } from 'constants/theme/typography';
import { useThemedStyles } from 'hooks/useTheme';

import type { TabParamList } from './routes';

const ICONS = { Home: House, Index: Radar, History, Settings };

interface TabBarItemProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const label = t(`tabs.${name}`);
  const tone = isSelected ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selected]}
    >
      <Icon icon={ICONS[name]} size={22} tone={tone} />
      <Text
        variant="micro"
        weight="semibold"
        tone={tone}
        maxFontSizeMultiplier={MAX_SINGLE_ROW_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    item: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: 54,
      borderRadius: radii.pill,
    },
    selected: { backgroundColor: colors.primaryTint },
  });
