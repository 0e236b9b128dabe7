import { StyleSheet, Switch, View } from 'react-native';

import type { IconComponent } from 'components/Icon';
import { ListRow } from 'components/ListRow';
import { useColors } from 'hooks/useTheme';

interface SwitchRowProps {
  icon: IconComponent;
  title: string;
  subtitle?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the platform's switch only shows the state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            thumbColor={colors.onPrimary}
            trackColor={{ false: colors.controlBorder, true: colors.primary }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
