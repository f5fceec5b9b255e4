// Counts the resend cooldown down from its mount, then offers a new code.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { RESEND_COOLDOWN_MS } from '../../domain/account/accountLimits';
import { ActionButton } from '../common/ActionButton';
import { ThemedText } from '../common/ThemedText';

export function ResendButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useAppTranslation();
  const [remainingMs, setRemainingMs] = useState(RESEND_COOLDOWN_MS);
  useEffect(() => {
    // Timers pause while the user is in their mail app, so the clock decides.
    const endTime = Date.now() + RESEND_COOLDOWN_MS;
    const timer = setInterval(() => setRemainingMs(Math.max(0, endTime - Date.now())), 1_000);
    return () => clearInterval(timer);
  }, []);

  if (remainingMs === 0) return <ActionButton isCompact variant="text" label={t('auth.resend')} onPress={onPress} />;
  return (
    <ThemedText variant="help" tone="secondary" style={styles.countdown}>
      {t('auth.resendCountdown', { seconds: Math.ceil(remainingMs / 1_000) })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ countdown: { textAlign: 'center', paddingVertical: 12 } });
