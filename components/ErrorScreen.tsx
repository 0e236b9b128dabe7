import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <Button label={t('actions.retry')} onPress={resetErrorBoundary} />
      }
    >
      <StateView
        icon={TriangleAlert}
        tone="warning"
        title={t('crash.title')}
        body={t('crash.body')}
      />
    </Screen>
  );
}
