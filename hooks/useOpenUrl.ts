import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from './useToast';

/** The returned function shows a toast when no app on the phone can open `url`. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return url => {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('linkFailed'), tone: 'danger' }),
    );
  };
}
