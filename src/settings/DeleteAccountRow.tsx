import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';
import { Button } from 'components/Button';
import { ConfirmSheet } from 'components/ConfirmSheet';
import { ListRow } from 'components/ListRow';
import { useAccountState } from 'hooks/useAccount';
import { useAppActions } from 'hooks/useAppStore';
import { useMutation } from 'hooks/useMutation';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useServices } from 'hooks/useServices';

export function DeleteAccountRow() {
  const { t } = useTranslation('settings');
  const { billing } = useServices();
  const { deleteAccount } = useAppActions();
  const { runMutation, isPending } = useMutation();
  const openUrl = useOpenUrl();
  const willRenew = useAccountState(state => state.user.proWillRenew);
  const [sheetState, setSheetState] = useState<
    'hidden' | 'confirming' | 'failed'
  >('hidden');

  async function handleConfirm() {
    setSheetState('confirming');
    const result = await runMutation(deleteAccount);
    if (
      result.status === 'succeeded' &&
      result.value.status === 'unreachable'
    ) {
      setSheetState('failed');
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('deleteAccount.action')}
        trailing={null}
        onPress={() => setSheetState('confirming')}
      />
      <ConfirmSheet
        isDestructive
        isVisible={sheetState !== 'hidden'}
        isLoading={isPending}
        title={t('deleteAccount.title')}
        body={t('deleteAccount.body')}
        confirmLabel={t('deleteAccount.confirm')}
        cancelLabel={t('deleteAccount.cancel')}
        onConfirm={handleConfirm}
        onCancel={() => setSheetState('hidden')}
      >
        {willRenew && (
          <Button
            variant="text"
            isCompact
            label={t('deleteAccount.manageSubscription')}
            onPress={() => openUrl(billing.manageUrl)}
          />
        )}
        {sheetState === 'failed' && (
          <Banner
            icon={CloudOff}
            tone="danger"
            title={t('deleteAccount.failedTitle')}
            body={t('deleteAccount.failedBody')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
