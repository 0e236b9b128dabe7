import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { TEXT_TONES, type TextTone } from 'constants/theme/tones';
import { useColors } from 'hooks/useTheme';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: TextTone;
}

export function Spinner({ size = 'small', tone = 'primary' }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      size={size}
      color={colors[TEXT_TONES[tone]]}
    />
  );
}
