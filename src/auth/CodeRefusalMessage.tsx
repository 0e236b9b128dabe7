import { useTranslation } from 'react-i18next';

import { FieldError } from 'components/FieldError';
import type { CodeRefusal } from 'domain/api';

export function CodeRefusalMessage({ refusal }: { refusal: CodeRefusal }) {
  const { t } = useTranslation('auth');
  if (refusal.status === 'expired') {
    return <FieldError message={t('code.expired')} />;
  }
  if (refusal.status === 'wrong_code' && refusal.remainingAttempts > 0) {
    return (
      <FieldError
        message={t('code.wrong', { count: refusal.remainingAttempts })}
      />
    );
  }
  return <FieldError message={t('code.tooManyAttempts')} />;
}
