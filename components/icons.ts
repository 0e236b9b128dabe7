import Anchor from 'lucide-react-native/icons/anchor';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Focus from 'lucide-react-native/icons/focus';
import Gauge from 'lucide-react-native/icons/gauge';
import Heart from 'lucide-react-native/icons/heart';
import Presentation from 'lucide-react-native/icons/presentation';
import Radio from 'lucide-react-native/icons/radio';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import Video from 'lucide-react-native/icons/video';

import type { Scenario, Skill } from 'domain/goal';

import type { IconComponent } from './Icon';

export const SCENARIO_ICONS: Record<Scenario, IconComponent> = {
  interview: Briefcase,
  dating: Heart,
  'on-camera': Video,
  pitching: Presentation,
  social: Utensils,
};

export const SKILL_ICONS: Record<Skill, IconComponent> = {
  clarity: Focus,
  confidence: Anchor,
  pace: Gauge,
  presence: Radio,
  charisma: Sparkles,
};
