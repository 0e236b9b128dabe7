import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LoaderPinwheel from 'lucide-react-native/icons/loader-pinwheel';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from 'components/Card';
import type { IconComponent } from 'components/Icon';
import { IconTile } from 'components/IconTile';
import { PopIn } from 'components/PopIn';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import type { WalkthroughStep } from 'domain/user';

import type { StepStatus } from './useWalkthrough';

const STEP_ICONS: Record<WalkthroughStep, IconComponent> = {
  spin: LoaderPinwheel,
  record: Mic,
  feedback: Sparkles,
  word: BookOpen,
  insight: Lightbulb,
};

interface StepCardProps extends Pick<ViewProps, 'onLayout'> {
  step: WalkthroughStep;
  status: StepStatus;
  /** Set for the current step only. */
  onPress?: () => void;
}

export function StepCard({ step, status, onPress, onLayout }: StepCardProps) {
  const { t } = useTranslation('walkthrough');
  const isCurrent = onPress !== undefined;
  const isDone = status === 'done';
  const captions = {
    pending: t(`steps.${step}.body`),
    done: t('stepDone'),
    skipped: t('stepSkipped'),
  };

  return (
    <Card
      accessible
      isHighlighted={isCurrent}
      onPress={onPress}
      onLayout={onLayout}
      style={styles.card}
    >
      {isDone ? (
        <PopIn>
          <IconTile icon={Check} tone="success" />
        </PopIn>
      ) : (
        <IconTile
          icon={STEP_ICONS[step]}
          tone={isCurrent ? 'solid' : 'neutral'}
        />
      )}
      <View style={styles.texts}>
        <Text variant="heading">{t(`steps.${step}.title`)}</Text>
        <Text variant="caption" tone={isDone ? 'success' : 'secondary'}>
          {captions[status]}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
