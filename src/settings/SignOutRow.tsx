import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';
import { ConfirmSheet } from 'components/ConfirmSheet';
import { ListRow } from 'components/ListRow';
import { useAccountState } from 'hooks/useAccount';
import { useAppActions } from 'hooks/useAppStore';
import { useMutation } from 'hooks/useMutation';
import { selectPendingUploadCount } from 'store/selectors';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { signOut } = useAppActions();
  const { runMutation, isPending } = useMutation();
  const uploadCount = useAccountState(selectPendingUploadCount);
  const deletionCount = useAccountState(
    state => state.outbox.deletedSessionIds.length,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = [
    uploadCount > 0 && t('signOut.pendingUploads', { count: uploadCount }),
    deletionCount > 0 &&
      t('signOut.pendingDeletions', { count: deletionCount }),
  ].filter(Boolean);

  return (
    <>
      <ListRow
        icon={LogOut}
        title={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isLoading={isPending}
        title={t('signOut.title')}
        body={t('signOut.body')}
        confirmLabel={t('signOut.action')}
        onConfirm={() => runMutation(signOut)}
        onCancel={() => setIsConfirming(false)}
      >
        {warnings.length > 0 && (
          <Banner
            icon={CloudUpload}
            tone="warning"
            title={t('signOut.pendingTitle')}
            body={[...warnings, t('signOut.pendingKept')].join(' ')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
