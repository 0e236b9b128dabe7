import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from 'components/Chip';
import { spacing } from 'constants/theme/layout';
import type { SurfaceTone } from 'constants/theme/tones';
import {
  findNextMoment,
  MOMENT_KINDS,
  type MomentKind,
  type Moments,
} from 'domain/moments';

import type { Playback } from './playback';

const TONES: Record<MomentKind, SurfaceTone> = {
  fillers: 'warning',
  longPauses: 'neutralStrong',
  strongestLines: 'success',
};

interface MomentChipsProps {
  moments: Moments;
  playback: Playback;
  isVertical: boolean;
}

/** The legend of the waveform and the transcript. Each press plays the next moment of that kind. */
export function MomentChips({
  moments,
  playback,
  isVertical,
}: MomentChipsProps) {
  const { t } = useTranslation('replay');
  const kinds = MOMENT_KINDS.filter(kind => moments[kind].length > 0);

  function playNextMoment(kind: MomentKind) {
    const moment = findNextMoment(
      moments[kind],
      playback.store.getState().positionSec,
    );
    if (moment) {
      playback.playFrom(moment.startSec);
    }
  }

  const chips = kinds.map(kind => (
    <Chip
      key={kind}
      tone={TONES[kind]}
      label={t(`moments.${kind}`, { count: moments[kind].length })}
      onPress={() => playNextMoment(kind)}
    />
  ));

  if (isVertical) {
    return chips;
  }
  return (
    kinds.length > 0 && (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {chips}
      </ScrollView>
    )
  );
}

const styles = StyleSheet.create({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.sm,
  },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
