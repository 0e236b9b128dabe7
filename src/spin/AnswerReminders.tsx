import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useTranslation } from 'react-i18next';

import { IconTile } from 'components/IconTile';
import { ListGroup } from 'components/ListGroup';
import { ListRow } from 'components/ListRow';
import { getDailyWord } from 'content/dailyEntries';
import type { CalendarDate } from 'domain/calendar';

import { usePreviousTip } from './usePreviousTip';

export function AnswerReminders({ date }: { date: CalendarDate }) {
  const { t } = useTranslation('spin');
  const tip = usePreviousTip(date);
  const { word, definition } = getDailyWord(date);

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile isRound icon={BookOpen} size={32} />}
        title={t('challenge.dailyWord', { word })}
        subtitle={definition}
      />
      {tip && (
        <ListRow
          leading={
            <IconTile isRound icon={Lightbulb} tone="warning" size={32} />
          }
          title={t('challenge.lastTip')}
          subtitle={tip.action}
        />
      )}
    </ListGroup>
  );
}
