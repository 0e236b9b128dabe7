import Svg, { Path } from 'react-native-svg';

import { useColors } from 'hooks/useTheme';

const BUBBLE_PATH =
  'M32 4a28 28 0 1 1 0 56H8a4 4 0 0 1-4-4V32A28 28 0 0 1 32 4Z';
const BARS_PATH = 'M18.5 28v8M27.5 19v26M36.5 24v16M45.5 29v6';

interface LogoProps {
  size: number;
  isOnPrimary?: boolean;
}

export function Logo({ size, isOnPrimary = false }: LogoProps) {
  const { primary, onPrimary } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={BUBBLE_PATH} fill={isOnPrimary ? onPrimary : primary} />
      <Path
        d={BARS_PATH}
        stroke={isOnPrimary ? primary : onPrimary}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
