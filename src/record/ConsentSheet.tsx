import AudioLines from 'lucide-react-native/icons/audio-lines';
import EarOff from 'lucide-react-native/icons/ear-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from 'components/BottomSheet';
import { Button } from 'components/Button';
import { IconTile } from 'components/IconTile';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { useAccountActions } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useServices } from 'hooks/useServices';

const DISCLOSURES = [
  { name: 'sharing', icon: AudioLines },
  { name: 'privacy', icon: EarOff },
  { name: 'control', icon: ShieldCheck },
] as const;

interface ConsentSheetProps {
  isVisible: boolean;
  /** Called after the sheet has set `aiConsentAt`. */
  onAgree?: () => void;
  onDecline: () => void;
}

/** Says what goes to the AI service, and stores the user's permission. */
export function ConsentSheet({
  isVisible,
  onAgree,
  onDecline,
}: ConsentSheetProps) {
  const { t } = useTranslation('record');
  const { clock, legalUrls } = useServices();
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  const openUrl = useOpenUrl();

  async function grantConsent() {
    await runMutation(() =>
      actions.updateProfile({ aiConsentAt: clock.now() }),
    );
    onAgree?.();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('consent.title')}
      onClose={onDecline}
      footer={
        <>
          <Button label={t('consent.agree')} onPress={grantConsent} />
          <Button
            variant="outline"
            label={t('consent.decline')}
            onPress={onDecline}
          />
        </>
      }
    >
      {DISCLOSURES.map(({ name, icon }) => (
        <Row key={name} accessible gap="md" style={styles.disclosure}>
          <IconTile icon={icon} tone="primary" size={40} />
          <View style={styles.texts}>
            <Text weight="semibold">{t(`consent.${name}.title`)}</Text>
            <Text variant="caption" tone="secondary">
              {t(`consent.${name}.body`)}
            </Text>
          </View>
        </Row>
      ))}
      <Button
        role="link"
        variant="text"
        isCompact
        label={t('consent.policy')}
        onPress={() => openUrl(legalUrls.privacy)}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  disclosure: { alignItems: 'flex-start' },
  texts: { flex: 1 },
});
