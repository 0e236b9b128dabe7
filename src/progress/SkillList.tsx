import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SKILL_ICONS } from 'components/icons';
import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { type Skill, SKILLS } from 'domain/goal';
import { useAccountState } from 'hooks/useAccount';
import { selectBiggestOpportunity } from 'store/selectors';

import { SkillSheet } from './SkillSheet';

export function SkillList() {
  const { t } = useTranslation(['progress', 'common']);
  const opportunity = useAccountState(selectBiggestOpportunity);
  // The skill outlasts `isVisible`, so the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{
    skill: Skill;
    isVisible: boolean;
  } | null>(null);

  return (
    <>
      {opportunity && (
        <ListGroup>
          <ListRow
            leading={<IconTile icon={Target} tone="warning" />}
            title={t('opportunity.title', {
              skill: t(`common:skills.${opportunity}`),
            })}
            subtitle={t('opportunity.body')}
            onPress={() => setSheet({ skill: opportunity, isVisible: true })}
          />
        </ListGroup>
      )}
      <ListGroup title={t('skills.title')}>
        {SKILLS.map(skill => (
          <ListRow
            key={skill}
            leading={<IconTile icon={SKILL_ICONS[skill]} />}
            title={t(`common:skills.${skill}`)}
            subtitle={t(`skills.${skill}.summary`)}
            onPress={() => setSheet({ skill, isVisible: true })}
          />
        ))}
      </ListGroup>
      {sheet && (
        <SkillSheet
          {...sheet}
          onClose={() => setSheet({ ...sheet, isVisible: false })}
        />
      )}
    </>
  );
}
