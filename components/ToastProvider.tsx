import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from 'constants/theme/layout';
import { FLOATING_SHADOW } from 'constants/theme/shadows';
import { type Toast, ToastContext } from 'hooks/useToast';

import { Banner } from './Banner';

const ICONS = { success: CircleCheck, danger: CircleAlert };
const DURATIONS_MS = { success: 3000, danger: 7000 };

/** Shows the latest toast above its children. */
export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast) {
      const timeout = setTimeout(
        () => setToast(null),
        DURATIONS_MS[toast.tone],
      );
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInUp}
          exiting={FadeOutUp}
          style={[styles.toast, { top: insets.top + spacing.sm }]}
        >
          <Banner
            icon={ICONS[toast.tone]}
            tone={toast.tone}
            title={toast.message}
          />
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
