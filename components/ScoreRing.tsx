import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressRing } from './ProgressRing';
import { Text } from './Text';

const FONT_SIZE_RATIO = 0.33;

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  size?: number;
  isOnPrimary?: boolean;
}

export function ScoreRing({
  score,
  size = 92,
  isOnPrimary = false,
}: ScoreRingProps) {
  const { t } = useTranslation();
  const fontSize = Math.round(size * FONT_SIZE_RATIO);
  return (
    <View accessible role="img" aria-label={t('scoreLabel', { score })}>
      <ProgressRing
        fraction={score / 100}
        size={size}
        color={isOnPrimary ? 'onPrimary' : 'primary'}
        trackColor={isOnPrimary ? 'translucentTrack' : 'inset'}
      >
        <Text
          weight="bold"
          tone={isOnPrimary ? 'onPrimary' : 'basic'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
        >
          {score}
        </Text>
      </ProgressRing>
    </View>
  );
}
