import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from 'components/IconButton';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { MAX_SINGLE_ROW_FONT_SCALE } from 'constants/theme/typography';
import { formatDuration } from 'i18n/format';

import { type Playback, SKIP_SEC } from './playback';

export function PlaybackControls({ playback }: { playback: Playback }) {
  const { t } = useTranslation('replay');
  const isPlaying = useStore(playback.store, state => state.isPlaying);
  const position = useStore(playback.store, state =>
    formatDuration(state.positionSec),
  );

  return (
    <Row>
      <Text
        variant="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_SINGLE_ROW_FONT_SCALE}
        style={styles.time}
      >
        {position}
      </Text>
      <IconButton
        icon={RotateCcw}
        label={t('skipBack', { seconds: SKIP_SEC })}
        onPress={() => playback.seekBy(-SKIP_SEC)}
      />
      <IconButton
        icon={isPlaying ? Pause : Play}
        label={t(isPlaying ? 'pause' : 'play')}
        tone="solid"
        size={52}
        isFilled
        onPress={playback.togglePlayback}
      />
      <IconButton
        icon={RotateCw}
        label={t('skipForward', { seconds: SKIP_SEC })}
        onPress={() => playback.seekBy(SKIP_SEC)}
      />
      <Text
        variant="caption"
        tone="secondary"
        align="right"
        maxFontSizeMultiplier={MAX_SINGLE_ROW_FONT_SCALE}
        style={styles.time}
      >
        {formatDuration(playback.durationSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { flex: 1, fontVariant: ['tabular-nums'] },
});
