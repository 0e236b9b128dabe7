import { StyleSheet } from 'react-native';

import { spacing } from 'constants/theme/layout';

import { Card, type CardProps } from './Card';
import { CheckCircle } from './CheckCircle';

interface OptionCardProps extends Omit<CardProps, 'isHighlighted'> {
  /** A radio has its check circle before the children; a checkbox has it after them. */
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

/** A selectable card whose children are laid out in a row. */
export function OptionCard({
  role,
  isSelected,
  style,
  children,
  ...cardProps
}: OptionCardProps) {
  return (
    <Card
      role={role}
      aria-checked={isSelected}
      isHighlighted={isSelected}
      style={[styles.card, style]}
      {...cardProps}
    >
      {role === 'radio' && <CheckCircle isChecked={isSelected} />}
      {children}
      {role === 'checkbox' && <CheckCircle isChecked={isSelected} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
