import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from 'constants/theme/layout';

import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';

interface ListGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows, with a divider between direct children. */
export function ListGroup({ title, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <SectionLabel style={styles.title}>{title}</SectionLabel>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider isInset />}
            {row}
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginBottom: spacing.md },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
});
