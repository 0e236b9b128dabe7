import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from 'components/Banner';
import { Chip } from 'components/Chip';
import type { SurfaceTone } from 'constants/theme/tones';
import type { Challenge } from 'domain/challenge';
import { MAX_RECORDING_SEC } from 'domain/media';
import { getRecordingCue } from 'domain/recordingCue';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';

import type { CaptureState } from '../recordingState';
import type { CaptureSetup } from '../useCaptureSetup';

interface CaptureHintProps {
  phase: CaptureState['phase'];
  challenge: Challenge;
  elapsedSec: number;
  setup: CaptureSetup;
}

/** The one piece of advice above the controls. */
export function CaptureHint({
  phase,
  challenge,
  elapsedSec,
  setup,
}: CaptureHintProps) {
  const { t } = useTranslation('record');
  const isNarrowLayout = useIsNarrowLayout();
  const neutralTone: SurfaceTone =
    setup.mediaKind === 'video' ? 'overlay' : 'neutral';

  if (phase === 'ready' && setup.shouldSuggestAudio) {
    return (
      <Banner
        icon={HardDrive}
        tone="warning"
        title={t('lowStorage.title')}
        body={isNarrowLayout ? undefined : t('lowStorage.body')}
        action={{
          label: t('actions.useAudioOnly'),
          onPress: () => setup.selectMediaKind('audio'),
        }}
      />
    );
  }
  if (phase === 'ready' && !setup.hasCamera) {
    return (
      <HintChip icon={VideoOff} tone="primary" label={t('cues.noCamera')} />
    );
  }
  if (phase === 'ready' || phase === 'countdown') {
    return <HintChip tone={neutralTone} label={t(`cues.${phase}`)} />;
  }

  const cue = getRecordingCue(elapsedSec, challenge.targetSeconds);
  if (cue === 'opening' || cue === 'body') {
    return <HintChip tone={neutralTone} label={challenge.hints[cue]} />;
  }
  return (
    <HintChip
      tone={cue === 'nearLimit' ? 'warning' : 'success'}
      label={t(`cues.${cue}`, { remainingSec: MAX_RECORDING_SEC - elapsedSec })}
    />
  );
}

function HintChip(props: ComponentProps<typeof Chip>) {
  return <Chip isCentered style={styles.chip} {...props} />;
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});
