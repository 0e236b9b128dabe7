import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useToast } from './useToast';

type MutationResult<Value> =
  { status: 'succeeded'; value: Value } | { status: 'failed' };

/** `runMutation` never rejects: it reports a failure and shows a toast. */
export function useMutation() {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const showToast = useToast();
  const [pendingCount, setPendingCount] = useState(0);

  const runMutation = useCallback(
    async <Value>(
      mutate: () => Promise<Value>,
    ): Promise<MutationResult<Value>> => {
      setPendingCount(count => count + 1);
      try {
        return { status: 'succeeded', value: await mutate() };
      } catch (error) {
        crashReporter.captureError(error);
        showToast({ message: t('saveFailed'), tone: 'danger' });
        return { status: 'failed' };
      } finally {
        setPendingCount(count => count - 1);
      }
    },
    [crashReporter, showToast, t],
  );

  return { runMutation, isPending: pendingCount > 0 };
}
