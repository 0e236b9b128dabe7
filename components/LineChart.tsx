import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { MAX_LARGE_TEXT_FONT_SCALE } from 'constants/theme/typography';
import { useColors } from 'hooks/useTheme';

import { ChartPoint, type Point } from './ChartPoint';
import { Row } from './Row';
import { Text } from './Text';

/** The top inset holds the value label of the highest point. */
const INSETS = { top: 24, bottom: 8, horizontal: 12 };

export interface ChartLayout {
  width: number;
  points: Point[];
  getY: (value: number) => number;
}

interface LineChartProps {
  /** Evenly spaced from left to right. */
  values: number[];
  minValue: number;
  maxValue: number;
  height: number;
  /** Evenly spaced from left to right. */
  axisLabels: string[];
  /** The text summary for screen readers. */
  label: string;
  /** With it, only the highlighted points show their value. */
  isHighlighted?: (value: number) => boolean;
  /** Returns the SVG elements behind the line. */
  renderBackground: (layout: ChartLayout) => ReactNode;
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
  const plotHeight = height - INSETS.top - INSETS.bottom;
  const pointSpacing =
    (width - 2 * INSETS.horizontal) / Math.max(1, values.length - 1);

  function getY(value: number): number {
    return (
      INSETS.top + ((maxValue - value) / (maxValue - minValue)) * plotHeight
    );
  }

  const points = values.map((value, index) => ({
    x: INSETS.horizontal + index * pointSpacing,
    y: getY(value),
    value,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        {width > 0 && points.length > 0 && (
          <>
            {renderBackground({ width, points, getY })}
            <Polyline
              points={points.flatMap(({ x, y }) => [x, y])}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.map((point, index) => (
              <ChartPoint
                key={index}
                isHighlighted={isHighlighted?.(point.value) ?? false}
                hasLabel={isHighlighted?.(point.value) ?? true}
                {...point}
              />
            ))}
          </>
        )}
      </Svg>
      <Row justify="space-between" gap="xs">
        {axisLabels.map(axisLabel => (
          <Text
            key={axisLabel}
            variant="micro"
            tone="secondary"
            maxFontSizeMultiplier={MAX_LARGE_TEXT_FONT_SCALE}
          >
            {axisLabel}
          </Text>
        ))}
      </Row>
    </View>
  );
}
