import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { Icon } from 'components/Icon';
import { Row } from 'components/Row';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import {
  type Structure,
  STRUCTURE_PARTS,
  type StructurePart,
} from 'domain/feedback';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import { useColors } from 'hooks/useTheme';

export function StructureCard({ structure }: { structure: Structure }) {
  const { t } = useTranslation('feedback');
  const isNarrowLayout = useIsNarrowLayout();
  const { notes } = structure;

  return (
    <Card>
      <SectionLabel>{t('structure.title')}</SectionLabel>
      <Row gap="xs" canWrap>
        {STRUCTURE_PARTS.map(part => (
          <StructureSegment
            key={part}
            part={part}
            isPresent={structure[part]}
          />
        ))}
      </Row>
      {notes &&
        STRUCTURE_PARTS.map((part, index) => (
          <View key={part} accessible style={!isNarrowLayout && styles.note}>
            <Text variant="caption" weight="semibold" style={styles.notePart}>
              {t(`structure.present.${part}`)}
            </Text>
            <Text variant="caption" tone="secondary" style={styles.noteText}>
              {notes[index]}
            </Text>
          </View>
        ))}
    </Card>
  );
}

function StructureSegment({
  part,
  isPresent,
}: {
  part: StructurePart;
  isPresent: boolean;
}) {
  const { t } = useTranslation('feedback');
  const tone = isPresent ? 'success' : 'warning';
  const backgroundColor = useColors()[`${tone}Tint`];

  return (
    <Row
      gap="xs"
      justify="center"
      style={[styles.segment, { backgroundColor }]}
    >
      <Icon icon={isPresent ? Check : X} size={15} tone={tone} />
      <Text variant="caption" weight="semibold" tone={tone}>
        {t(`structure.${isPresent ? 'present' : 'missing'}.${part}`)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minWidth: '32%',
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
    borderRadius: 10,
  },
  note: { flexDirection: 'row', gap: spacing.md },
  notePart: { minWidth: 58 },
  noteText: { flexShrink: 1 },
});
