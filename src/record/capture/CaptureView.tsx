import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BackgroundGradient } from 'components/BackgroundGradient';
import { spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Challenge } from 'domain/challenge';
import { MAX_RECORDING_SEC } from 'domain/media';
import { useBottomInset } from 'hooks/useBottomInset';
import { useIsShortScreen } from 'hooks/useIsShortScreen';
import { useThemedStyles } from 'hooks/useTheme';

import type { CaptureState } from '../recordingState';
import type { RecordScreenModel } from '../useRecordScreen';
import { AudioTimer } from './AudioTimer';
import { CameraLayer } from './CameraLayer';
import { CaptureControls } from './CaptureControls';
import { CaptureHeader } from './CaptureHeader';
import { CaptureHint } from './CaptureHint';
import { CountdownDigit } from './CountdownDigit';
import { LevelMeter } from './LevelMeter';
import { PromptCard } from './PromptCard';
import type { TimerValue } from './TimerRing';

interface CaptureViewProps {
  state: CaptureState;
  challenge: Challenge;
  model: RecordScreenModel;
}

export function CaptureView({ state, challenge, model }: CaptureViewProps) {
  const { setup, progressStore } = model;
  const styles = useThemedStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  const isShortScreen = useIsShortScreen();
  const [isCameraReady, setIsCameraReady] = useState(false);
  const elapsedSec = useStore(progressStore, progress =>
    Math.min(Math.floor(progress.elapsedSec), MAX_RECORDING_SEC),
  );

  const isVideo = setup.mediaKind === 'video';
  const hasLargeTimer = !isVideo && !isShortScreen;
  const countdownSec = state.phase === 'countdown' ? state.remainingSec : null;
  const timer: TimerValue = {
    elapsedSec,
    targetSec: challenge.targetSeconds,
    isRunning: state.phase === 'recording',
  };

  return (
    <View style={styles.screen}>
      <BackgroundGradient />
      {model.isCameraActive && (
        <CameraLayer
          onReadyChange={setIsCameraReady}
          onError={model.reportSetupError}
        />
      )}
      <View style={[styles.content, { paddingTop, paddingBottom }]}>
        <CaptureHeader
          isVideo={isVideo}
          hasLargeTimer={hasLargeTimer}
          timer={timer}
          onClose={model.closeScreen}
        />
        <PromptCard isVideo={isVideo} challenge={challenge} />
        <View style={[styles.center, isVideo && styles.belowFace]}>
          {hasLargeTimer && (
            <AudioTimer timer={timer} countdownSec={countdownSec} />
          )}
          {!hasLargeTimer && countdownSec !== null && (
            <CountdownDigit remainingSec={countdownSec} isOnCamera={isVideo} />
          )}
          {!isVideo && (
            <LevelMeter
              progressStore={progressStore}
              isActive={timer.isRunning}
            />
          )}
        </View>
        <CaptureHint
          phase={state.phase}
          challenge={challenge}
          elapsedSec={elapsedSec}
          setup={setup}
        />
        {!isVideo && <View style={styles.spacer} />}
        <CaptureControls
          phase={state.phase}
          timer={hasLargeTimer ? undefined : timer}
          canStart={setup.hasPermissions && (!isVideo || isCameraReady)}
          model={model}
        />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
    center: {
      flexGrow: 4,
      alignItems: 'center',
      justifyContent: 'space-evenly',
      gap: spacing.xs,
    },
    belowFace: { justifyContent: 'flex-end' },
    spacer: { flexGrow: 1, marginTop: -spacing.sm },
  });
