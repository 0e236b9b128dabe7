import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Logo } from 'components/Logo';
import { Panel } from 'components/Panel';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { IconWheel } from 'components/wheel/IconWheel';
import { spacing } from 'constants/theme/layout';

/** The fraction of the wheel's height that shows above the panel's bottom edge. */
const VISIBLE_WHEEL_FRACTION = 0.75;
/** With less space than this, the wheel moves beside the logo. */
const MIN_WHEEL_SIZE = 140;

/** Takes the height that the form leaves free, and sizes its wheel to fit. */
export function SignInHero() {
  const { t } = useTranslation();
  const [wheelSize, setWheelSize] = useState<number | null>(null);

  function fitWheel({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setWheelSize(
      Math.min(layout.width, layout.height / VISIBLE_WHEEL_FRACTION),
    );
  }

  return (
    <Panel style={styles.panel}>
      <Row>
        <Logo size={34} isOnPrimary />
        <Text variant="title" tone="onPrimary">
          {t('appName')}
        </Text>
      </Row>
      <View onLayout={fitWheel} style={styles.wheelArea}>
        {wheelSize !== null && (
          <IconWheel
            size={Math.max(wheelSize, MIN_WHEEL_SIZE)}
            style={[
              styles.wheel,
              wheelSize < MIN_WHEEL_SIZE
                ? styles.cornerWheel
                : { bottom: wheelSize * (VISIBLE_WHEEL_FRACTION - 1) },
            ]}
          />
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.xl, maxHeight: 330, paddingBottom: 0 },
  wheelArea: { flexGrow: 1, alignItems: 'center' },
  wheel: { position: 'absolute' },
  cornerWheel: { right: -44, bottom: -32 },
});
