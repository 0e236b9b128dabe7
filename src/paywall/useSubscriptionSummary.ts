import { useTranslation } from 'react-i18next';

import type { EpochMs } from 'domain/calendar';
import { getProStatus } from 'domain/entitlement';
import { toCalendarDate } from 'domain/timeZone';
import type { Subscription } from 'domain/user';
import { useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import { formatShortDate } from 'i18n/format';

/** `cancelled` has Pro until `proExpiresAt` and does not renew. */
type SubscriptionPhase = 'free' | 'trial' | 'active' | 'cancelled' | 'expired';

function getPhase(subscription: Subscription, now: EpochMs): SubscriptionPhase {
  const status = getProStatus(subscription, now);
  if (status === 'none') {
    return 'free';
  }
  return status === 'expired' || subscription.proWillRenew
    ? status
    : 'cancelled';
}

/** `label` is the short status of the Settings row, such as "Renews 3 Dec". */
export function useSubscriptionSummary() {
  const { t } = useTranslation('paywall');
  const { clock } = useServices();
  const phase = useAccountState(({ user }) => getPhase(user, clock.now()));
  const { proExpiresAt, timezone } = useAccountState(state => state.user);
  const today = useAccountState(state => state.today);
  const date =
    proExpiresAt === null
      ? ''
      : formatShortDate(toCalendarDate(proExpiresAt, timezone), today);

  return {
    phase,
    label: t(`subscription.${phase}.label`, { date }),
    title: t(`subscription.${phase}.title`, { date }),
    body: t(`subscription.${phase}.body`),
  };
}
