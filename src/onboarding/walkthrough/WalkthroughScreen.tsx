import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type LayoutChangeEvent,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { Button } from 'components/Button';
import { Chip } from 'components/Chip';
import { ProgressBar } from 'components/ProgressBar';
import { Row } from 'components/Row';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { WALKTHROUGH_STEPS } from 'domain/user';
import { DailyContentSheets } from 'src/home/DailyContentSheets';

import { StepCard } from './StepCard';
import { useWalkthrough } from './useWalkthrough';

export function WalkthroughScreen() {
  const { t } = useTranslation('walkthrough');
  const {
    completedCount,
    currentStep,
    getStepStatus,
    openCurrentStep,
    skipRecording,
    visibleSheet,
    closeSheet,
  } = useWalkthrough();
  const totalCount = WALKTHROUGH_STEPS.length;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { height } = useWindowDimensions();

  // A card remounts when it becomes pressable, so each new current step has a layout event.
  function scrollToStep({ nativeEvent: { layout } }: LayoutChangeEvent) {
    scrollRef.current?.scrollTo({
      y: Math.max(0, layout.y - height / 2),
      animated: false,
    });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      footer={
        <>
          <Button
            label={t(currentStep ? `steps.${currentStep}.title` : 'finish')}
            onPress={openCurrentStep}
          />
          {currentStep === 'record' && (
            <Button
              variant="text"
              isCompact
              label={t('recordLater')}
              onPress={skipRecording}
            />
          )}
        </>
      }
    >
      <Chip tone="card" label={t('runsOnce')} />
      <Text role="heading" variant="display">
        {t('title')}
      </Text>
      <Row gap="md" style={styles.progress}>
        <ProgressBar
          fraction={completedCount / totalCount}
          trackColor="strongTrack"
          style={styles.progressBar}
        />
        <Text variant="caption" tone="secondary">
          {t('progress', { completedCount, totalCount })}
        </Text>
      </Row>
      {WALKTHROUGH_STEPS.map(step => (
        <StepCard
          key={step}
          step={step}
          status={getStepStatus(step)}
          onPress={step === currentStep ? openCurrentStep : undefined}
          onLayout={step === currentStep ? scrollToStep : undefined}
        />
      ))}
      <DailyContentSheets visibleSheet={visibleSheet} onClose={closeSheet} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: spacing.md },
  progressBar: { flex: 1 },
});
