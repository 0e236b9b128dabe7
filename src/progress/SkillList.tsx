import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from 'components/Chip';
import { Icon } from 'components/Icon';
import { SKILL_ICONS } from 'components/icons';
import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { type Skill, SKILLS } from 'domain/goal';
import type { Scores } from 'domain/scores';
import { useAccountState } from 'hooks/useAccount';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import { selectBiggestOpportunity } from 'store/selectors';

import { SkillSheet } from './SkillSheet';

/** Repeats the scores of the radar chart as text that follows the system's text size. */
export function SkillList({ scores }: { scores: Scores }) {
  const { t } = useTranslation(['progress', 'common']);
  const isNarrowLayout = useIsNarrowLayout();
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
            leading={
              !isNarrowLayout && <IconTile icon={Target} tone="warning" />
            }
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
            leading={!isNarrowLayout && <IconTile icon={SKILL_ICONS[skill]} />}
            title={t(`common:skills.${skill}`)}
            subtitle={t(`skills.${skill}.summary`)}
            badge={
              <Chip
                label={String(scores[skill])}
                tone={skill === opportunity ? 'warning' : 'primary'}
              />
            }
            trailing={<Icon icon={ChevronRight} size={18} tone="secondary" />}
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
