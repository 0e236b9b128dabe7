import { useTranslation } from 'react-i18next';

import { Icon } from 'components/Icon';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import type { ProFeature } from 'domain/entitlement';

import { listBenefits } from './benefits';

export function BenefitList({ firstFeature }: { firstFeature?: ProFeature }) {
  const { t } = useTranslation('paywall');
  return (
    <ListGroup title={t('benefitsTitle')}>
      {listBenefits(firstFeature).map(({ feature, icon }) => (
        <ListRow
          key={feature}
          leading={<Icon icon={icon} tone="primary" />}
          title={t(`benefits.${feature}`)}
        />
      ))}
    </ListGroup>
  );
}
