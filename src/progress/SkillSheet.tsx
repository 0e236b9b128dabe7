import { useTranslation } from 'react-i18next';

import { BottomSheet } from 'components/BottomSheet';
import { Card } from 'components/Card';
import { Panel } from 'components/Panel';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import type { Skill } from 'domain/goal';

interface SkillSheetProps {
  skill: Skill;
  isVisible: boolean;
  onClose: () => void;
}

export function SkillSheet({ skill, isVisible, onClose }: SkillSheetProps) {
  const { t } = useTranslation(['progress', 'common']);

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t(`common:skills.${skill}`)}
      onClose={onClose}
    >
      <Card>
        <SectionLabel>{t('skills.measuresTitle')}</SectionLabel>
        <Text>{t(`skills.${skill}.measures`)}</Text>
      </Card>
      <Panel>
        <SectionLabel tone="onPrimary">{t('skills.adviceTitle')}</SectionLabel>
        <Text variant="heading" tone="onPrimary">
          {t(`skills.${skill}.advice`)}
        </Text>
      </Panel>
    </BottomSheet>
  );
}
