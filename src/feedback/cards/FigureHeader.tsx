import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from 'components/Row';
import { SectionLabel } from 'components/SectionLabel';
import { SplitRow } from 'components/SplitRow';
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
    <SplitRow trailing={trailing}>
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
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', rowGap: 0, marginTop: 2 },
});
