import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { useAccountState } from 'hooks/useAccount';
import { RestoringScreen } from 'src/auth/RestoringScreen';
import { FeedbackScreen } from 'src/feedback/FeedbackScreen';
import { ReplayScreen } from 'src/feedback/replay/ReplayScreen';
import { EditGoalsScreen } from 'src/onboarding/goals/EditGoalsScreen';
import { GoalsScreen } from 'src/onboarding/goals/GoalsScreen';
import { ComparisonScreen } from 'src/onboarding/walkthrough/ComparisonScreen';
import { WalkthroughScreen } from 'src/onboarding/walkthrough/WalkthroughScreen';
import { PaywallScreen } from 'src/paywall/PaywallScreen';
import { SubscriptionScreen } from 'src/paywall/SubscriptionScreen';
import { RecordScreen } from 'src/record/RecordScreen';
import { PrivacyScreen } from 'src/settings/PrivacyScreen';
import { ReminderSettingsScreen } from 'src/settings/reminder/ReminderSettingsScreen';
import { useReminderSchedule } from 'src/settings/reminder/useReminderSchedule';
import { WidgetHelpScreen } from 'src/settings/widget/WidgetHelpScreen';
import { SpinScreen } from 'src/spin/SpinScreen';

import { createLinking } from './linking';
import { hasPracticeRoutes, selectRootRoute } from './rootRoute';
import type { StackParamList } from './routes';
import { SLIDE_UP_OPTIONS, Stack, STACK_OPTIONS } from './Stack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useReminderPress } from './useReminderPress';

export function AccountNavigator({ onReady }: { onReady: () => void }) {
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<StackParamList>();
  const [isReady, setIsReady] = useState(false);
  const rootRoute = useAccountState(selectRootRoute);
  const linking = useMemo(() => createLinking(rootRoute), [rootRoute]);
  const canPractise = hasPracticeRoutes(rootRoute);
  useReminderSchedule();
  useReminderPress(navigationRef, isReady && canPractise);

  function handleReady() {
    setIsReady(true);
    onReady();
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      onReady={handleReady}
    >
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        {rootRoute === 'Restoring' && (
          <Stack.Screen name="Restoring" component={RestoringScreen} />
        )}
        {rootRoute === 'Goals' && (
          <Stack.Screen name="Goals" component={GoalsScreen} />
        )}
        {canPractise && (
          <Stack.Group navigationKey={rootRoute}>
            {rootRoute === 'Walkthrough' ? (
              <>
                <Stack.Screen
                  name="Walkthrough"
                  component={WalkthroughScreen}
                />
                <Stack.Screen name="Comparison" component={ComparisonScreen} />
              </>
            ) : (
              <Stack.Screen name="Tabs" component={TabNavigator} />
            )}
            <Stack.Screen name="EditGoals" component={EditGoalsScreen} />
            <Stack.Screen name="Spin" component={SpinScreen} />
            <Stack.Screen name="Subscription" component={SubscriptionScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={SLIDE_UP_OPTIONS}
            />
            <Stack.Screen
              name="Record"
              component={RecordScreen}
              options={SLIDE_UP_OPTIONS}
            />
            <Stack.Screen
              name="Feedback"
              component={FeedbackScreen}
              options={SLIDE_UP_OPTIONS}
            />
            <Stack.Screen
              name="Replay"
              component={ReplayScreen}
              // From iOS 26, a drag along the seek bar would otherwise go back.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen
              name="ReminderSettings"
              component={ReminderSettingsScreen}
            />
            <Stack.Screen name="WidgetHelp" component={WidgetHelpScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
