import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import { Logo } from 'components/Logo';
import { Screen } from 'components/Screen';
import { Spinner } from 'components/Spinner';
import { StateView } from 'components/StateView';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useAppActions } from 'hooks/useAppStore';
import { useMutation } from 'hooks/useMutation';

/** Shown until the first sync of an existing account on this phone completes. */
export function RestoringScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { signOut } = useAppActions();
  const { syncNow } = useAccountActions();
  const { runMutation, isPending } = useMutation();
  const isUnreachable = useAccountState(
    state => !state.isOnline || state.isServerUnreachable,
  );

  if (!isUnreachable) {
    return (
      <Screen>
        <StateView
          illustration={<Logo size={88} />}
          title={t('restoring.title')}
          body={t('restoring.body')}
        >
          <Spinner />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('common:actions.retry')}
            isLoading={isPending}
            onPress={() => runMutation(syncNow)}
          />
          <Button
            variant="outline"
            label={t('restoring.signOut')}
            onPress={() => runMutation(signOut)}
          />
        </>
      }
    >
      <StateView
        icon={CloudOff}
        title={t('restoring.unreachableTitle')}
        body={t('restoring.unreachableBody')}
      />
    </Screen>
  );
}
