import {
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { Ref } from 'react';

import { Button } from 'components/Button';
import { ToastProvider } from 'components/ToastProvider';
import { SignedInAccountContext } from 'hooks/useAccount';
import { ServicesContext } from 'hooks/useServices';
import type { RecordParams, StackParamList } from 'navigation/routes';
import { Stack, STACK_OPTIONS } from 'navigation/Stack';
import type { AppServices } from 'services/AppServices';
import { RecordScreen } from 'src/record/RecordScreen';
import { useStartRecording } from 'src/record/useStartRecording';
import type { Account } from 'store/Account';

interface RecordTestAppProps {
  services: AppServices;
  account: Account;
  params: RecordParams;
  navigationRef: Ref<NavigationContainerRef<StackParamList>>;
}

function OpenRecordButton({ params }: { params: RecordParams }) {
  const startRecording = useStartRecording();
  return <Button label="Open Record" onPress={() => startRecording(params)} />;
}

/** Record in a stack whose other screens have only a button that calls `useStartRecording`. */
export function RecordTestApp({
  services,
  account,
  params,
  navigationRef,
}: RecordTestAppProps) {
  const renderButton = () => <OpenRecordButton params={params} />;
  return (
    <ServicesContext value={services}>
      <SignedInAccountContext value={account}>
        <ToastProvider>
          <NavigationContainer ref={navigationRef}>
            <Stack.Navigator screenOptions={STACK_OPTIONS}>
              <Stack.Screen name="Tabs">{renderButton}</Stack.Screen>
              <Stack.Screen name="Feedback">{renderButton}</Stack.Screen>
              <Stack.Screen name="Paywall">{renderButton}</Stack.Screen>
              <Stack.Screen name="Record" component={RecordScreen} />
            </Stack.Navigator>
          </NavigationContainer>
        </ToastProvider>
      </SignedInAccountContext>
    </ServicesContext>
  );
}
