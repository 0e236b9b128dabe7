import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';

export type RequestFailure =
  { status: 'unreachable' } | { status: 'rate_limited'; retryAfterSec: number };

export function RequestFailureBanner({ failure }: { failure: RequestFailure }) {
  const { t } = useTranslation('auth');
  return failure.status === 'unreachable' ? (
    <Banner
      icon={CloudOff}
      tone="warning"
      title={t('unreachable.title')}
      body={t('unreachable.body')}
    />
  ) : (
    <Banner
      icon={Hourglass}
      tone="warning"
      title={t('rateLimited.title')}
      body={t('rateLimited.body', {
        count: Math.ceil(failure.retryAfterSec / 60),
      })}
    />
  );
}
