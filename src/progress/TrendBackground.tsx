import { useId } from 'react';
import { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import type { ChartLayout } from 'components/LineChart';
import { BASELINE_MEAN } from 'domain/percentile';
import { useColors } from 'hooks/useTheme';

function createAreaPath(points: ChartLayout['points'], height: number): string {
  const lines = points.map(({ x, y }) => `L${x} ${y}`).join('');
  return `M${points[0]?.x ?? 0} ${height}${lines}V${height}Z`;
}

/** The SVG elements behind the trend line: its area and the average speaker. */
export function TrendBackground({
  width,
  height,
  points,
  getY,
}: ChartLayout & { height: number }) {
  const colors = useColors();
  const gradientId = useId();
  const baselineY = getY(BASELINE_MEAN);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(points, height)} fill={`url(#${gradientId})`} />
      <Line
        x2={width}
        y1={baselineY}
        y2={baselineY}
        stroke={colors.secondaryText}
        strokeDasharray="4 4"
      />
    </>
  );
}
