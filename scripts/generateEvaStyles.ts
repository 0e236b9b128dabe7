// Processing an Eva mapping is slow on Hermes, so the app loads this script's output instead.
import { writeFileSync } from 'node:fs';

import { mapping } from '@eva-design/eva';
import { SchemaProcessor } from '@eva-design/processor';

import { TEXT_TONES } from 'constants/theme/tones';

const OUTPUT_PATH = 'constants/theme/evaStyles.generated.json';

const toneEntries = Object.entries(TEXT_TONES);

// UI Kitten searches every variant combination on each render, so Text has one variant group.
const Text = {
  meta: {
    ...mapping.components.Text.meta,
    appearances: { default: { default: true } },
    variantGroups: {
      status: Object.fromEntries(
        toneEntries.map(([tone]) => [tone, { default: tone === 'basic' }]),
      ),
    },
  },
  appearances: {
    default: {
      mapping: {},
      variantGroups: {
        status: Object.fromEntries(
          toneEntries.map(([tone, color]) => [tone, { color }]),
        ),
      },
    },
  },
};

const Divider = {
  ...mapping.components.Divider,
  appearances: {
    default: { mapping: { height: 1, backgroundColor: 'border' } },
  },
};

const styles = new SchemaProcessor().process({
  ...mapping,
  components: { Divider, Text },
});

writeFileSync(OUTPUT_PATH, JSON.stringify(styles));
