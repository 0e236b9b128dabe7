import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';

import { Chip } from 'components/Chip';
import { SCENARIO_ICONS } from 'components/icons';
import { Panel } from 'components/Panel';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import type { Challenge } from 'domain/challenge';
import { useAnnouncement } from 'hooks/useAnnouncement';

export function ChallengePanel({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation(['spin', 'common']);
  const { title, prompt, scenario, skill, targetSeconds: seconds } = challenge;
  useAnnouncement(title);

  return (
    <Panel>
      <Row canWrap>
        <Chip
          tone="primaryShade"
          icon={SCENARIO_ICONS[scenario]}
          label={t(`common:scenariosShort.${scenario}`)}
        />
        <Chip
          tone="primaryShade"
          icon={Timer}
          label={t('challenge.targetLength', { seconds })}
          aria-label={t('challenge.targetLengthLabel', { seconds })}
        />
        <Chip
          tone="primaryShade"
          icon={Target}
          label={t(`common:skills.${skill}`)}
        />
      </Row>
      <Text role="heading" variant="display" tone="onPrimary">
        {title}
      </Text>
      <Text variant="bodyLarge" tone="onPrimary">
        {prompt}
      </Text>
    </Panel>
  );
}
