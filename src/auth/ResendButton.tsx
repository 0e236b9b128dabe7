import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from 'components/Button';
import { Text } from 'components/Text';
import { type EpochMs, MS_PER_SECOND } from 'domain/calendar';
import { useNow } from 'hooks/useNow';
import { formatDuration } from 'i18n/format';

interface ResendButtonProps {
  resendAt: EpochMs;
  isLoading: boolean;
  onPress: () => void;
}

/** Shows a countdown until `resendAt`, then the button. */
export function ResendButton({ resendAt, ...buttonProps }: ResendButtonProps) {
  const { t } = useTranslation('auth');
  const now = useNow(MS_PER_SECOND);
  const remainingSec = Math.ceil((resendAt - now) / MS_PER_SECOND);

  return remainingSec > 0 ? (
    <Text role="timer" tone="secondary" style={styles.countdown}>
      {t('code.resendCountdown', { time: formatDuration(remainingSec) })}
    </Text>
  ) : (
    <Button
      variant="text"
      isCompact
      label={t('code.resend')}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ['tabular-nums'] },
});
