import { Circle, Text as SvgText } from 'react-native-svg';

import { fonts } from 'constants/theme/typography';
import { useColors } from 'hooks/useTheme';

const RADIUS = 4;
const LABEL_OFFSET = 11;

export interface Point {
  x: number;
  y: number;
  value: number;
}

interface ChartPointProps extends Point {
  isHighlighted: boolean;
  hasLabel: boolean;
}

/** The SVG elements of one point of a LineChart. */
export function ChartPoint({
  x,
  y,
  value,
  isHighlighted,
  hasLabel,
}: ChartPointProps) {
  const colors = useColors();
  const labelProps = {
    x,
    y: y - LABEL_OFFSET,
    textAnchor: 'middle' as const,
    fontSize: 11,
    ...fonts.semibold,
  };

  return (
    <>
      <Circle
        cx={x}
        cy={y}
        r={RADIUS}
        fill={colors.card}
        stroke={isHighlighted ? colors.warning : colors.primary}
        strokeWidth={2}
      />
      {hasLabel && (
        <>
          {/* The outline keeps the label legible where a line crosses it. */}
          <SvgText
            stroke={colors.card}
            strokeWidth={5}
            strokeLinejoin="round"
            {...labelProps}
          >
            {value}
          </SvgText>
          <SvgText
            fill={isHighlighted ? colors.warning : colors.text}
            {...labelProps}
          >
            {value}
          </SvgText>
        </>
      )}
    </>
  );
}
