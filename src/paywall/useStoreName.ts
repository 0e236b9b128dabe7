import { useTranslation } from 'react-i18next';

import { useServices } from 'hooks/useServices';

export function useStoreName(): string {
  const { t } = useTranslation('paywall');
  return t(`stores.${useServices().device.platform}`);
}
