import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'components/Button';
import { IconText } from 'components/IconText';
import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { TextField } from 'components/TextField';
import { spacing } from 'constants/theme/layout';

import { RequestFailureBanner } from './RequestFailureBanner';
import { SignInHero } from './SignInHero';
import { useSignIn } from './useSignIn';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const signIn = useSignIn();
  const { failure, isSending } = signIn;
  const submitLabel =
    failure?.status === 'unreachable'
      ? t('common:actions.retry')
      : t('signIn.submit');

  const footer = (
    <>
      {failure && <RequestFailureBanner failure={failure} />}
      <Button
        label={isSending ? t('signIn.sending') : submitLabel}
        isLoading={isSending}
        onPress={signIn.requestCode}
      />
      {failure?.status === 'rate_limited' ? (
        <Button
          variant="text"
          isCompact
          label={t('signIn.enterExistingCode')}
          onPress={signIn.enterExistingCode}
        />
      ) : (
        <IconText
          icon={ShieldCheck}
          variant="caption"
          tone="secondary"
          isCentered
        >
          {t('signIn.privacyNote')}
        </IconText>
      )}
    </>
  );

  return (
    <Screen layout="form" footer={footer}>
      <SignInHero />
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {t('signIn.title')}
        </Text>
        <Text tone="secondary">{t('signIn.subtitle')}</Text>
      </View>
      <TextField
        ref={signIn.inputRef}
        label={t('signIn.emailLabel')}
        icon={Mail}
        placeholder={t('signIn.emailPlaceholder')}
        errorMessage={
          signIn.isEmailInvalid ? t('signIn.invalidEmail') : undefined
        }
        value={signIn.email}
        onChangeText={signIn.changeEmail}
        onSubmitEditing={isSending ? undefined : signIn.requestCode}
        inputMode="email"
        enterKeyHint="send"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, marginVertical: spacing.sm },
});
