import PartyPopper from 'lucide-react-native/icons/party-popper';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from 'components/Card';
import { Chip } from 'components/Chip';
import { IconText } from 'components/IconText';
import { Row } from 'components/Row';
import { MIN_TOUCH_SIZE, spacing } from 'constants/theme/layout';
import type { Feedback } from 'domain/feedback';
import { calculateFillersPerMinute } from 'domain/fillers';
import { getTimeRange } from 'domain/moments';
import { formatDuration } from 'i18n/format';

import { FigureHeader } from './FigureHeader';

export function FillerCard({
  feedback,
  durationSec,
  onPlay,
}: {
  feedback: Feedback;
  durationSec: number;
  onPlay: (startSec: number) => void;
}) {
  const { t } = useTranslation('feedback');
  const { fillerTotal, fillers, fillerOccurrences } = feedback;
  const rate = calculateFillersPerMinute(fillerTotal, feedback.durationSec);

  function renderChip({ word, count }: Feedback['fillers'][number]) {
    const firstOccurrence = fillerOccurrences.find(
      occurrence => occurrence.word === word,
    );
    const range = firstOccurrence && getTimeRange(feedback, firstOccurrence);
    const playbackProps = range && {
      icon: Play,
      isIconFilled: true,
      onPress: () => onPlay(range.startSec),
    };
    return (
      <Chip
        key={word}
        tone="warning"
        label={t('fillers.count', { word, count })}
        style={styles.chip}
        {...playbackProps}
      />
    );
  }

  return (
    <Card>
      <FigureHeader
        title={t('fillers.title')}
        value={fillerTotal}
        unit={t('fillers.unit', { duration: formatDuration(durationSec) })}
        trailing={
          fillerTotal > 0 && <Chip label={t('fillers.rate', { rate })} />
        }
      />
      {fillerTotal > 0 ? (
        <Row canWrap style={styles.chips}>
          {fillers.map(renderChip)}
        </Row>
      ) : (
        <IconText
          icon={PartyPopper}
          variant="caption"
          weight="semibold"
          tone="success"
        >
          {t('fillers.none')}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0, marginVertical: -spacing.sm },
  chip: { minHeight: MIN_TOUCH_SIZE },
});
