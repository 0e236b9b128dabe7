import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LoaderPinwheel from 'lucide-react-native/icons/loader-pinwheel';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import type { IconComponent } from 'components/Icon';
import { IconTile } from 'components/IconTile';
import { PopIn } from 'components/PopIn';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import type { WalkthroughStep } from 'domain/user';

const STEP_ICONS: Record<WalkthroughStep, IconComponent> = {
  spin: LoaderPinwheel,
  record: Mic,
  feedback: Sparkles,
  word: BookOpen,
  insight: Lightbulb,
};

interface StepCardProps {
  step: WalkthroughStep;
  isDone: boolean;
  /** Set for the current step only. */
  onPress?: () => void;
}

export function StepCard({ step, isDone, onPress }: StepCardProps) {
  const { t } = useTranslation('walkthrough');
  const isCurrent = onPress !== undefined;

  return (
    <Card
      accessible
      isHighlighted={isCurrent}
      onPress={onPress}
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
          {t(isDone ? 'stepDone' : `steps.${step}.body`)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
