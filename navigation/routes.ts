import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarDate, EpochMs } from 'domain/calendar';
import type { ProFeature } from 'domain/entitlement';

export type TabParamList = {
  Home: undefined;
  Index: undefined;
  History: undefined;
  Settings: undefined;
};

export interface RecordParams {
  /** The date of the draw. */
  date: CalendarDate;
  challengeId: string;
  /** For a retake: the session to delete once the new one is saved. */
  replacedSessionId?: string;
}

export interface ReplayParams {
  sessionId: string;
  startSec?: number;
}

type PaywallDestination =
  | { name: 'Record'; params: RecordParams }
  | { name: 'Replay'; params: ReplayParams };

export interface PaywallParams {
  /** The locked feature that was pressed. */
  feature?: ProFeature;
  /** Replaces the Paywall after a purchase or restore. Without it, the Paywall goes back. */
  destination?: PaywallDestination;
}

export type StackParamList = {
  SignIn: undefined;
  CodeEntry: { email: string; resendAt: EpochMs };
  Restoring: undefined;
  Goals: undefined;
  Walkthrough: undefined;
  Comparison: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Spin: undefined;
  Record: RecordParams;
  Feedback: { sessionId: string };
  Replay: ReplayParams;
  Paywall: PaywallParams;
  EditGoals: undefined;
  Privacy: undefined;
  ReminderSettings: undefined;
  WidgetHelp: undefined;
  Subscription: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, Name>;
