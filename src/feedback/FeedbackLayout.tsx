import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { useAppNavigation } from 'navigation/useAppNavigation';

export function FeedbackLayout({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}) {
  const { t } = useTranslation('feedback');
  const navigation = useAppNavigation();

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('header')}
          onClose={() => navigation.popToTop()}
        />
      }
      footer={footer}
    >
      {children}
    </Screen>
  );
}
