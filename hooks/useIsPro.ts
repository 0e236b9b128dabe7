import { isProActive } from 'domain/entitlement';

import { useAccountState } from './useAccount';
import { useServices } from './useServices';

export function useIsPro(): boolean {
  const { clock } = useServices();
  return useAccountState(state => isProActive(state.user, clock.now()));
}
