import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { NumberBadge } from 'components/NumberBadge';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import type { Challenge } from 'domain/challenge';
import { STRUCTURE_PARTS } from 'domain/feedback';

export function AnswerOutline({ hints }: Pick<Challenge, 'hints'>) {
  const { t } = useTranslation('spin');

  return (
    <>
      <Text role="heading" variant="heading" style={styles.title}>
        {t('challenge.outlineTitle')}
      </Text>
      <ListGroup>
        {STRUCTURE_PARTS.map((part, index) => (
          <ListRow
            key={part}
            leading={<NumberBadge value={index + 1} />}
            title={t(`challenge.parts.${part}`)}
            subtitle={hints[part]}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
