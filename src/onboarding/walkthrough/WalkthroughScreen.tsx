import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
    openCurrentStep,
    visibleSheet,
    closeSheet,
  } = useWalkthrough();
  const totalCount = WALKTHROUGH_STEPS.length;

  return (
    <Screen
      footer={
        <Button
          label={t(currentStep ? `steps.${currentStep}.title` : 'finish')}
          onPress={openCurrentStep}
        />
      }
    >
      <Chip tone="card" label={t('runsOnce')} />
      <Text role="heading" variant="display">
        {t('title')}
      </Text>
      <Row gap="md" style={styles.progress}>
        <ProgressBar
          fraction={completedCount / totalCount}
          trackColor="border"
          style={styles.progressBar}
        />
        <Text variant="caption" tone="secondary">
          {t('progress', { completedCount, totalCount })}
        </Text>
      </Row>
      {WALKTHROUGH_STEPS.map((step, index) => (
        <StepCard
          key={step}
          step={step}
          isDone={index < completedCount}
          onPress={step === currentStep ? openCurrentStep : undefined}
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
