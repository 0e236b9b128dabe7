import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { SegmentColors } from 'constants/theme/palette';

import {
  createSegmentPath,
  getPolarPoint,
  getSegmentAngle,
} from './wheelGeometry';

const CONTENT_RADIUS_RATIO = 0.65;
const SEPARATOR_WIDTH_RATIO = 0.012;

interface WheelFaceProps {
  size: number;
  segmentColors: readonly SegmentColors[];
  separatorColor: string;
  /** Returns the content that is centred, upright, in a segment. */
  renderSegment: (index: number, foregroundColor: string) => ReactNode;
  /** The hub. */
  children: ReactNode;
}

export function WheelFace({
  size,
  segmentColors,
  separatorColor,
  renderSegment,
  children,
}: WheelFaceProps) {
  const radius = size / 2;
  const separatorWidth = size * SEPARATOR_WIDTH_RATIO;

  return (
    <View style={[styles.face, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}
      >
        {segmentColors.map(({ fill }, index) => (
          <Path
            key={index}
            d={createSegmentPath(index, radius - separatorWidth / 2)}
            fill={fill}
            stroke={separatorColor}
            strokeWidth={separatorWidth}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {segmentColors.map(({ foreground }, index) => {
        const { x, y } = getPolarPoint(
          radius * CONTENT_RADIUS_RATIO,
          getSegmentAngle(index),
        );
        return (
          <View
            key={index}
            style={[
              styles.centered,
              { transform: [{ translateX: x }, { translateY: y }] },
            ]}
          >
            {renderSegment(index, foreground)}
          </View>
        );
      })}
      <View style={styles.centered}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  centered: { position: 'absolute' },
});
