import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from 'components/Icon';
import type { SurfaceTone } from 'constants/theme/tones';

import type { BillingNotice } from './billingNotice';
import { useStoreName } from './useStoreName';

const NOTICE_STYLES: Record<
  BillingNotice,
  { icon: IconComponent; tone: SurfaceTone }
> = {
  pending: { icon: Hourglass, tone: 'primary' },
  unconfirmed: { icon: CloudOff, tone: 'primary' },
  refused: { icon: CreditCard, tone: 'warning' },
  invalid: { icon: CircleAlert, tone: 'warning' },
  otherAccount: { icon: ArrowLeftRight, tone: 'primary' },
  nothingToRestore: { icon: Info, tone: 'primary' },
  storeUnreachable: { icon: CloudOff, tone: 'warning' },
  serverUnreachable: { icon: CloudOff, tone: 'warning' },
};

/** Returns the props of a Banner or a StateView. */
export function useNoticeContent(notice: BillingNotice) {
  const { t } = useTranslation('paywall');
  const store = useStoreName();
  return {
    ...NOTICE_STYLES[notice],
    title: t(`notices.${notice}.title`, { store }),
    body: t(`notices.${notice}.body`, { store }),
  };
}
