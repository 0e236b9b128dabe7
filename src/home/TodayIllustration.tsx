import Bookmark from 'lucide-react-native/icons/bookmark';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconComponent } from 'components/Icon';
import { SCENARIO_ICONS } from 'components/icons';
import { IconTile } from 'components/IconTile';
import { ScoreRing } from 'components/ScoreRing';
import { IconWheel } from 'components/wheel/IconWheel';
import type { Scenario } from 'domain/goal';
import { calculateOverallScore, type Scores } from 'domain/scores';

import type { TodayPractice } from './useTodayPractice';

const WHEEL_SIZE = 176;
/** The fraction of the screen's width that the wheel takes from the text; the panel clips the rest. */
const WHEEL_WIDTH_RATIO = 0.26;

const PHASE_ICONS: Partial<Record<TodayPractice['phase'], IconComponent>> = {
  consent_required: ShieldCheck,
  offline: CloudOff,
  uploading: Sparkles,
  analysing: Sparkles,
  rejected: MicOff,
  unscored: Bookmark,
  failed: RefreshCw,
};

interface TodayIllustrationProps {
  phase: TodayPractice['phase'];
  scenario?: Scenario;
  scores?: Scores | null;
}

export function TodayIllustration({
  phase,
  scenario,
  scores,
}: TodayIllustrationProps) {
  const { width } = useWindowDimensions();

  if (phase === 'not_spun') {
    return (
      <View
        style={[styles.wheelContainer, { width: width * WHEEL_WIDTH_RATIO }]}
      >
        <IconWheel size={WHEEL_SIZE} angle={-18} style={styles.wheel} />
      </View>
    );
  }
  if (scores) {
    return (
      <ScoreRing isOnPrimary score={calculateOverallScore(scores)} size={82} />
    );
  }
  const icon = PHASE_ICONS[phase] ?? (scenario && SCENARIO_ICONS[scenario]);
  return icon ? (
    <IconTile isRound icon={icon} tone="primaryShade" size={68} />
  ) : null;
}

const styles = StyleSheet.create({
  wheelContainer: { alignSelf: 'stretch', minHeight: 120 },
  wheel: { position: 'absolute', left: 0, bottom: -4 },
});
