import Svg, { Path } from 'react-native-svg';

import { LOGO } from 'constants/logo';
import { useColors } from 'hooks/useTheme';

interface LogoProps {
  size: number;
  isOnPrimary?: boolean;
}

export function Logo({ size, isOnPrimary = false }: LogoProps) {
  const { primary, onPrimary } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
      <Path d={LOGO.bubblePath} fill={isOnPrimary ? onPrimary : primary} />
      <Path
        d={LOGO.barsPath}
        stroke={isOnPrimary ? primary : onPrimary}
        strokeWidth={LOGO.barWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
