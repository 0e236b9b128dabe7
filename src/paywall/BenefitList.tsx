import { useTranslation } from 'react-i18next';

import { Icon } from 'components/Icon';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import type { ProFeature } from 'domain/entitlement';

import { listBenefits } from './benefits';

interface BenefitListProps {
  title?: string;
  firstFeature?: ProFeature;
}

export function BenefitList({ title, firstFeature }: BenefitListProps) {
  const { t } = useTranslation('paywall');
  return (
    <ListGroup title={title}>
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
