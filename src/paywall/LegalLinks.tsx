import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from 'constants/theme/layout';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useServices } from 'hooks/useServices';

const DOCUMENTS = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const { t } = useTranslation('paywall');
  const { legalUrls } = useServices();
  const openUrl = useOpenUrl();
  return (
    <Row justify="center" gap="lg" style={styles.row}>
      {DOCUMENTS.map(document => (
        <Touchable
          key={document}
          role="link"
          onPress={() => openUrl(legalUrls[document])}
          style={styles.link}
        >
          <Text variant="caption" weight="semibold" tone="primary">
            {t(`legal.${document}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The touch targets already provide the spacing.
  row: { marginVertical: -spacing.sm },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
