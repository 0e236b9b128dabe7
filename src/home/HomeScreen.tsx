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
      <WeekRow />
      <TodayPanel />
      <HomeNotice />
      <IndexCard />
      <DailyCards />
    </Screen>
  );
}
