import type { WidgetTaskHandler } from 'react-native-android-widget';

import { getDailyWord } from 'content/dailyEntries';
import type { EpochMs } from 'domain/calendar';
import { toCalendarDate } from 'domain/timeZone';

import { DailyWordWidget } from './DailyWordWidget';

interface WidgetServices {
  clock: { now(): EpochMs };
  device: { getTimeZone(): string };
}

/** Draws the Android widget whenever DailyWordWidget.kt requests it, also while the app is closed. */
export function createWidgetTaskHandler({
  clock,
  device,
}: WidgetServices): WidgetTaskHandler {
  return async ({ widgetInfo: { width, height }, renderWidget }) => {
    const today = toCalendarDate(clock.now(), device.getTimeZone());
    const props = { dailyWord: getDailyWord(today), width, height };
    renderWidget({
      light: <DailyWordWidget {...props} colorScheme="light" />,
      dark: <DailyWordWidget {...props} colorScheme="dark" />,
    });
  };
}
