// Counts a code's resend cooldown down, then offers a new code. Render it with `key={sentCode.sentAt}`.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getResendCooldownMs } from '../../domain/account/accountLimits';
import type { SentCode } from '../../services/auth/codeRequests';
import { ActionButton } from '../common/ActionButton';
import { ThemedText } from '../common/ThemedText';

export function ResendButton({ sentCode, onPress }: { sentCode: SentCode; onPress(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { getDeviceTime } = useAppServices().adapters;
  const [currentTime, setCurrentTime] = useState(getDeviceTime);
  useEffect(() => {
    // Timers pause while the user is in their mail app, so the clock decides.
    const timer = setInterval(() => setCurrentTime(getDeviceTime()), 1_000);
    return () => clearInterval(timer);
  }, [getDeviceTime]);

  const remainingMs = sentCode.sentAt + getResendCooldownMs(sentCode.codeLength) - currentTime;
  if (remainingMs <= 0) return <ActionButton isCompact variant="text" label={t('auth.resend')} onPress={onPress} />;
  return (
    <ThemedText variant="help" tone="secondary" style={styles.countdown}>
      {t('auth.resendCountdown', { seconds: Math.ceil(remainingMs / 1_000) })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ countdown: { textAlign: 'center', paddingVertical: 12 } });
