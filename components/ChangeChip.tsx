import { formatSignedChange } from 'i18n/format';

import { Chip } from './Chip';

interface ChangeChipProps {
  change: number;
  /** Turns the signed change, such as "+3", into the label, such as "+3 this week". */
  formatLabel?: (signedChange: string) => string;
  isLowerBetter?: boolean;
}

export function ChangeChip({
  change,
  formatLabel,
  isLowerBetter = false,
}: ChangeChipProps) {
  const signedChange = formatSignedChange(change);
  const isImprovement = isLowerBetter ? change < 0 : change > 0;
  const tone = isImprovement ? 'success' : 'warning';
  return (
    <Chip
      label={formatLabel?.(signedChange) ?? signedChange}
      tone={change === 0 ? 'neutral' : tone}
    />
  );
}
