import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isProActive, PRO_SESSIONS_PER_DATE } from 'domain/entitlement';
import { useAccount } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import { useToast } from 'hooks/useToast';
import type { RecordParams } from 'navigation/routes';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { selectRecordingAccess } from 'store/selectors';

/** Returns the function that opens Record, or the Paywall before a free user's second session of a date. */
export function useStartRecording(): (params: RecordParams) => void {
  const { t } = useTranslation('record');
  const { clock } = useServices();
  const { store } = useAccount();
  const navigation = useAppNavigation();
  const showToast = useToast();

  return useCallback(
    params => {
      const state = store.getState();
      const isPro = isProActive(state.user, clock.now());
      switch (selectRecordingAccess(state, { ...params, isPro })) {
        case 'allowed':
          navigation.navigate('Record', params);
          break;
        case 'pro_required':
          navigation.navigate('Paywall', {
            feature: 'extraPractice',
            destination: { name: 'Record', params },
          });
          break;
        case 'limit_reached':
          showToast({
            message: t('limitReached', { sessionCount: PRO_SESSIONS_PER_DATE }),
            tone: 'danger',
          });
          break;
      }
    },
    [clock, navigation, showToast, store, t],
  );
}
