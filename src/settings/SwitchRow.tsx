import { Switch } from 'react-native';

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

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
        />
      }
    />
  );
}
