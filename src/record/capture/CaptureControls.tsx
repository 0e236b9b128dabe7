import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from 'components/IconTile';
import { spacing } from 'constants/theme/layout';

import type { CaptureState } from '../recordingState';
import type { RecordScreenModel } from '../useRecordScreen';
import { LabelledControl } from './LabelledControl';
import { RecordButton } from './RecordButton';
import type { TimerValue } from './TimerRing';

const SIDE_ICON_SIZE = 52;

interface CaptureControlsProps {
  phase: CaptureState['phase'];
  /** Draws the timer ring around the stop button. */
  timer?: TimerValue;
  canStart: boolean;
  model: RecordScreenModel;
}

export function CaptureControls({
  phase,
  timer,
  canStart,
  model,
}: CaptureControlsProps) {
  const { t } = useTranslation('record');
  const { mediaKind, hasCamera, selectMediaKind } = model.setup;
  const isVideo = mediaKind === 'video';
  const isReady = phase === 'ready';
  const canChangeMode = isReady && hasCamera;
  const neutralTone = isVideo ? 'overlay' : 'neutral';

  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        {phase === 'recording' && (
          <LabelledControl
            label={t('controls.retake')}
            onPress={model.retakeRecording}
          >
            <IconTile
              icon={RotateCcw}
              tone={neutralTone}
              size={SIDE_ICON_SIZE}
              isRound
            />
          </LabelledControl>
        )}
      </View>
      <RecordButton
        phase={phase}
        timer={timer}
        isDisabled={isReady && !canStart}
        onPress={isReady ? model.startRecording : model.stopRecording}
      />
      <View style={styles.side}>
        {(isReady || !isVideo) && (
          <LabelledControl
            role="switch"
            aria-checked={!isVideo}
            label={t('controls.audioOnly')}
            isDisabled={!canChangeMode}
            onPress={() => selectMediaKind(isVideo ? 'audio' : 'video')}
          >
            <IconTile
              icon={VideoOff}
              tone={canChangeMode && !isVideo ? 'solid' : neutralTone}
              size={SIDE_ICON_SIZE}
              isRound
            />
          </LabelledControl>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', marginTop: spacing.xs },
  // The padding centres a side icon on the record button.
  side: { flex: 1, alignItems: 'center', paddingTop: spacing.lg },
});
