import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { IconButton } from 'components/IconButton';
import { radii, spacing } from 'constants/theme/layout';
import { darkPalette } from 'constants/theme/palette';

const COLLAPSED_HEIGHT_RATIO = 0.3;
/** Crops a 9:16 recording to three quarters of its height, which keeps the whole head. */
const COLLAPSED_ASPECT_RATIO = 3 / 4;

interface VideoFrameProps {
  /** The video takes all free space, and `details` is hidden. */
  isExpanded: boolean;
  /** Shows the button that expands and collapses the video. */
  onToggle?: () => void;
  /** Shown beside the collapsed video. */
  details: ReactNode;
  /** The player, which stays mounted when `isExpanded` changes. */
  children: ReactNode;
}

export function VideoFrame({
  isExpanded,
  onToggle,
  details,
  children,
}: VideoFrameProps) {
  const { t } = useTranslation('replay');
  const height = useWindowDimensions().height * COLLAPSED_HEIGHT_RATIO;
  const width = height * COLLAPSED_ASPECT_RATIO;

  return (
    <View style={[styles.frame, isExpanded ? styles.filling : { height }]}>
      <View style={[styles.video, isExpanded ? styles.filling : { width }]}>
        {children}
        {onToggle && (
          <IconButton
            icon={isExpanded ? Minimize : Maximize}
            label={t(isExpanded ? 'collapseVideo' : 'expandVideo')}
            tone="overlay"
            size={32}
            onPress={onToggle}
            style={styles.toggle}
          />
        )}
      </View>
      {!isExpanded && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.filling}
          contentContainerStyle={styles.details}
        >
          {details}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: spacing.md },
  filling: { flex: 1 },
  video: {
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: darkPalette.card,
  },
  toggle: { position: 'absolute', right: 2, bottom: 2 },
  details: { flexGrow: 1, justifyContent: 'center' },
});
