import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from 'components/Row';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';

interface FigureHeaderProps {
  title: string;
  value: number;
  unit: string;
  trailing: ReactNode;
}

export function FigureHeader({
  title,
  value,
  unit,
  trailing,
}: FigureHeaderProps) {
  return (
    <Row>
      <View style={styles.texts}>
        <SectionLabel>{title}</SectionLabel>
        <Row
          accessible
          aria-label={`${value} ${unit}`}
          canWrap
          style={styles.figure}
        >
          <Text variant="figure">{value}</Text>
          <Text tone="secondary">{unit}</Text>
        </Row>
      </View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 2 },
  figure: { alignItems: 'baseline', rowGap: 0 },
});
