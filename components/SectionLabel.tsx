import { Text, type TextProps } from './Text';

/** The upper-case heading of a card or a list section. */
export function SectionLabel(textProps: Omit<TextProps, 'variant'>) {
  return (
    <Text role="heading" variant="label" tone="secondary" {...textProps} />
  );
}
