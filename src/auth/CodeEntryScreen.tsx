import MailOpen from 'lucide-react-native/icons/mail-open';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from 'components/Button';
import { IconTile } from 'components/IconTile';
import { Row } from 'components/Row';
import { Screen } from 'components/Screen';
import { ScreenHeader } from 'components/ScreenHeader';
import { Spinner } from 'components/Spinner';
import { Text } from 'components/Text';
import { MIN_TOUCH_SIZE, spacing } from 'constants/theme/layout';
import { CODE_LIFETIME_MINUTES } from 'domain/signIn';
import { useIsShortScreen } from 'hooks/useIsShortScreen';
import type { ScreenProps } from 'navigation/routes';

import { CodeInput } from './CodeInput';
import { CodeRefusalMessage } from './CodeRefusalMessage';
import { RequestFailureBanner } from './RequestFailureBanner';
import { ResendButton } from './ResendButton';
import { useCodeEntry } from './useCodeEntry';

export function CodeEntryScreen({
  navigation,
  route,
}: ScreenProps<'CodeEntry'>) {
  const { t } = useTranslation(['auth', 'common']);
  const codeEntry = useCodeEntry(route.params);
  const { failure, refusal, canRetry } = codeEntry;
  // A short screen needs the space to keep the code and its error above the keyboard.
  const isIconVisible = !useIsShortScreen();

  const footer = (failure || canRetry) && (
    <>
      {failure && <RequestFailureBanner failure={failure} />}
      {canRetry && (
        <Button
          label={t('common:actions.retry')}
          onPress={codeEntry.verifyCode}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="form"
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={footer}
    >
      {isIconVisible && <IconTile icon={MailOpen} tone="solid" size={56} />}
      <Text role="heading" variant="display">
        {t('code.title')}
      </Text>
      <Text tone="secondary" style={styles.body}>
        <Trans
          t={t}
          i18nKey="code.body"
          values={{ minutes: CODE_LIFETIME_MINUTES }}
          components={{
            email: <Text weight="semibold">{route.params.email}</Text>,
          }}
        />
      </Text>
      <CodeInput
        code={codeEntry.code}
        isInvalid={refusal !== null}
        onChangeText={codeEntry.changeCode}
      />
      {refusal && <CodeRefusalMessage refusal={refusal} />}
      {codeEntry.isVerifying ? (
        <Row style={styles.statusRow}>
          <Spinner />
          <Text tone="secondary">{t('code.checking')}</Text>
        </Row>
      ) : (
        <Row justify="space-between" canWrap>
          <ResendButton
            resendAt={codeEntry.resendAt}
            isLoading={codeEntry.isResending}
            onPress={codeEntry.resendCode}
          />
          <Button
            variant="text"
            isCompact
            label={t('code.changeEmail')}
            onPress={navigation.goBack}
          />
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { marginBottom: spacing.md },
  statusRow: { minHeight: MIN_TOUCH_SIZE },
});
