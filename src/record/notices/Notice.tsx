import type { ComponentProps, ReactNode } from 'react';

import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { StateView } from 'components/StateView';
import { useAppNavigation } from 'navigation/useAppNavigation';

interface NoticeProps extends ComponentProps<typeof StateView> {
  actions: ReactNode;
}

/** A full-screen state that replaces the recorder. */
export function Notice({ actions, ...stateViewProps }: NoticeProps) {
  const navigation = useAppNavigation();
  return (
    <Screen
      header={<ScreenHeader onClose={() => navigation.goBack()} />}
      footer={actions}
    >
      <StateView {...stateViewProps} />
    </Screen>
  );
}
