import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from 'components/BottomSheet';
import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { IconText } from 'components/IconText';
import { Panel } from 'components/Panel';
import { Text } from 'components/Text';
import { getDailyInsight, getDailyWord } from 'content/dailyEntries';
import { useAccountState } from 'hooks/useAccount';
import { selectIsTodayCompleted } from 'store/selectors';

export type DailyContentKind = 'word' | 'insight';

interface DailyContentSheetsProps {
  visibleSheet: DailyContentKind | null;
  onClose: () => void;
}

export function DailyContentSheets({
  visibleSheet,
  onClose,
}: DailyContentSheetsProps) {
  const { t } = useTranslation('home');
  const today = useAccountState(state => state.today);
  const isRecorded = useAccountState(selectIsTodayCompleted);
  const { word, definition, example } = getDailyWord(today);
  const sheetProps = {
    onClose,
    footer: (
      <Button variant="outline" label={t('closeSheet')} onPress={onClose} />
    ),
  };

  return (
    <>
      <BottomSheet
        isVisible={visibleSheet === 'word'}
        title={t('word.title')}
        {...sheetProps}
      >
        <Panel>
          <Text
            variant="display"
            tone="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {word}
          </Text>
          <Text variant="bodyLarge" tone="onPrimary">
            {definition}
          </Text>
        </Panel>
        <Card>
          <Text variant="bodyLarge">{t('word.example', { example })}</Text>
        </Card>
        <IconText icon={Mic} variant="caption" tone="secondary">
          {t(isRecorded ? 'conversationHint' : 'word.hint')}
        </IconText>
      </BottomSheet>
      <BottomSheet
        isVisible={visibleSheet === 'insight'}
        title={t('insight.title')}
        {...sheetProps}
      >
        <Panel>
          <Text variant="title" weight="semibold" tone="onPrimary">
            {getDailyInsight(today).text}
          </Text>
        </Panel>
        <IconText icon={Lightbulb} variant="caption" tone="secondary">
          {t(isRecorded ? 'conversationHint' : 'insight.hint')}
        </IconText>
      </BottomSheet>
    </>
  );
}
