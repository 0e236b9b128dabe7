import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeChip } from 'components/ChangeChip';
import { Chip } from 'components/Chip';
import { Icon } from 'components/Icon';
import { Row } from 'components/Row';
import { SplitRow } from 'components/SplitRow';
import { Text } from 'components/Text';
import { formatSignedChange } from 'i18n/format';

interface AttemptRowProps {
  name: string;
  first: number;
  current: number;
  /** Omitted when neither direction is an improvement in itself. */
  betterDirection?: 'higher' | 'lower';
}

export function AttemptRow({
  name,
  first,
  current,
  betterDirection,
}: AttemptRowProps) {
  const { t } = useTranslation('feedback');
  const change = Math.round((current - first) * 10) / 10;

  const values = (
    <Row gap="xs">
      <Text tone="secondary">{first}</Text>
      <Icon icon={ArrowRight} size={14} tone="secondary" />
      <Text weight="semibold" style={styles.current}>
        {current}
      </Text>
      <View style={styles.change}>
        {betterDirection ? (
          <ChangeChip
            change={change}
            isLowerBetter={betterDirection === 'lower'}
          />
        ) : (
          <Chip label={formatSignedChange(change)} />
        )}
      </View>
    </Row>
  );

  return (
    <SplitRow
      accessible
      aria-label={t('attempts.rowLabel', { name, first, current })}
      trailing={values}
    >
      <Text>{name}</Text>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  current: { minWidth: 30 },
  change: { minWidth: 52, alignItems: 'flex-end' },
});
