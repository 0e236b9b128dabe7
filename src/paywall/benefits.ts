import ChartLine from 'lucide-react-native/icons/chart-line';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Quote from 'lucide-react-native/icons/quote';
import Repeat from 'lucide-react-native/icons/repeat';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { IconComponent } from 'components/Icon';
import type { ProFeature } from 'domain/entitlement';

const BENEFITS: { feature: ProFeature; icon: IconComponent }[] = [
  { feature: 'feedbackDetail', icon: Quote },
  { feature: 'extraPractice', icon: Repeat },
  { feature: 'trends', icon: ChartLine },
  { feature: 'replay', icon: CirclePlay },
  { feature: 'proChallenges', icon: Sparkles },
];

export function listBenefits(firstFeature?: ProFeature) {
  return [
    ...BENEFITS.filter(({ feature }) => feature === firstFeature),
    ...BENEFITS.filter(({ feature }) => feature !== firstFeature),
  ];
}
