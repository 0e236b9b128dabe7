import { Screen } from 'components/Screen';

import { DailyCards } from './DailyCards';
import { HomeHeader } from './HomeHeader';
import { HomeNotice } from './HomeNotice';
import { IndexCard } from './IndexCard';
import { TodayPanel } from './TodayPanel';
import { WeekRow } from './WeekRow';

export function HomeScreen() {
  return (
    <Screen>
      <HomeHeader />
      <HomeNotice />
      <WeekRow />
      <TodayPanel />
      <IndexCard />
      <DailyCards />
    </Screen>
  );
}
