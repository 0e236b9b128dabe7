import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';

import { useColors } from 'hooks/useTheme';

import { Row } from './Row';
import { Text } from './Text';

const POINT_RADIUS = 4;
const INSET = 8;

export interface ChartScale {
  width: number;
  getY: (value: number) => number;
}

interface LineChartProps {
  /** Evenly spaced from left to right. */
  values: number[];
  minValue: number;
  maxValue: number;
  height: number;
  axisLabels: string[];
  /** The text summary for screen readers. */
  label: string;
  isHighlighted?: (value: number) => boolean;
  /** Returns the SVG elements behind the line. */
  renderBackground: (scale: ChartScale) => ReactNode;
}

export function LineChart({
  values,
  minValue,
  maxValue,
  height,
  axisLabels,
  label,
  isHighlighted,
  renderBackground,
}: LineChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);

  function getX(index: number): number {
    return values.length === 1
      ? width / 2
      : INSET + (index / (values.length - 1)) * (width - 2 * INSET);
  }

  function getY(value: number): number {
    return (
      INSET +
      ((maxValue - value) / (maxValue - minValue)) * (height - 2 * INSET)
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {width > 0 && (
          <>
            {renderBackground({ width, getY })}
            <Polyline
              points={values
                .map((value, index) => `${getX(index)},${getY(value)}`)
                .join(' ')}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {values.map((value, index) => (
              <Circle
                key={index}
                cx={getX(index)}
                cy={getY(value)}
                r={POINT_RADIUS}
                fill={colors.card}
                stroke={
                  isHighlighted?.(value) ? colors.warning : colors.primary
                }
                strokeWidth={2}
              />
            ))}
          </>
        )}
      </Svg>
      <Row justify={axisLabels.length === 1 ? 'center' : 'space-between'}>
        {axisLabels.map(axisLabel => (
          <Text key={axisLabel} variant="micro" tone="secondary">
            {axisLabel}
          </Text>
        ))}
      </Row>
    </View>
  );
}
