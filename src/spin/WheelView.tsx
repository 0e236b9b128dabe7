import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from 'components/Button';
import { Chip } from 'components/Chip';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Text } from 'components/Text';
import { useIsShortScreen } from 'hooks/useIsShortScreen';
import { useAppNavigation } from 'navigation/useAppNavigation';

import { ChallengeWheel } from './ChallengeWheel';
import { useWheel } from './useWheel';

interface WheelViewProps {
  isSpinning: boolean;
  onSpinningChange: (isSpinning: boolean) => void;
}

export function WheelView({ isSpinning, onSpinningChange }: WheelViewProps) {
  const { t } = useTranslation(['spin', 'common']);
  const navigation = useAppNavigation();
  const isShortScreen = useIsShortScreen();
  const {
    segments,
    targetSkill,
    rotation,
    hasStopped,
    startSpin,
    shouldOfferPro,
  } = useWheel(isSpinning, onSpinningChange);

  return (
    <Screen
      header={
        <ScreenHeader title={t('wheel.header')} onBack={navigation.goBack} />
      }
      footer={
        <>
          <Button
            label={t(isSpinning ? 'wheel.spinning' : 'wheel.spin')}
            isDisabled={isSpinning}
            onPress={startSpin}
          />
          <Text variant="caption" tone="secondary" align="center">
            {t('wheel.note')}
          </Text>
        </>
      }
      contentStyle={styles.content}
    >
      {!isShortScreen && (
        <Text role="heading" variant="display" align="center">
          {t('wheel.title')}
        </Text>
      )}
      {targetSkill && (
        <Chip
          icon={Target}
          tone="warning"
          label={t('wheel.targetSkill', {
            skill: t(`common:skills.${targetSkill}`),
          })}
        />
      )}
      <ChallengeWheel
        segments={segments}
        rotation={rotation}
        hasStopped={hasStopped}
        isDisabled={isSpinning}
        onPress={startSpin}
      />
      {shouldOfferPro && !isShortScreen && (
        <Button
          variant="text"
          isCompact
          label={t('wheel.proChallenges')}
          isDisabled={isSpinning}
          onPress={() =>
            navigation.navigate('Paywall', { feature: 'proChallenges' })
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
