// Sends a code to the account's address, then deletes the account with it.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { deleteAccountContract } from '../../domain/account/accountCallables';
import { hasErrorReason } from '../../domain/common/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCodeRequest } from '../../hooks/useCodeRequest';
import { assertCodeComplete, CodeInput, getCodeHelpKey, getExpectedLength } from '../auth/CodeInput';
import { ResendButton } from '../auth/ResendButton';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { GlassCard } from '../common/GlassCard';
import { ThemedText } from '../common/ThemedText';

/** `children` are shown until a code is sent, which then leaves space for the keyboard. */
export function DeletionForm({ children }: { children: ReactNode }): ReactNode {
  const { t } = useAppTranslation();
  const { session } = useAppServices();
  const { email, callFunction } = useAccountClient();
  const [code, setCode] = useState('');
  const controls = useCodeRequest('deletion');
  const { runAction, isPending, errorText, clearError } = useAsyncAction();
  if (!controls) return null;
  const { sentCode } = controls.request;
  const codeLength = getExpectedLength(code, sentCode?.codeLength ?? 0);

  const requestDeletionCode = (): Promise<void> =>
    runAction(async () => {
      await controls.requestCode(email);
      setCode('');
    });

  const submitDeletion = (): Promise<void> =>
    runAction(async () => {
      assertCodeComplete(code, codeLength);
      await callFunction(deleteAccountContract, { email, code }).catch((error: unknown) => {
        if (hasErrorReason(error, 'auth.errors.codeWrong')) setCode('');
        throw error;
      });
      await session.completeAccountDeletion();
    });

  // Unlike at sign-in, the sixth digit does not submit: autofill must not delete an account.
  function changeCode(newCode: string): void {
    setCode(newCode);
    clearError();
  }

  if (!sentCode) {
    return (
      <>
        {children}
        <GlassCard style={styles.card}>
          <ThemedText variant="help">{t('account.deletion.codeHelp', { email })}</ThemedText>
          <ErrorText text={errorText} />
          <ActionButton
            variant="destructive"
            label={t('auth.sendCode')}
            isPending={isPending}
            onPress={requestDeletionCode}
          />
        </GlassCard>
      </>
    );
  }
  return (
    <GlassCard style={styles.card}>
      <ThemedText variant="help">{t(getCodeHelpKey(codeLength), { email })}</ThemedText>
      <CodeInput code={code} codeLength={codeLength} onChangeCode={changeCode} />
      <ErrorText text={errorText} />
      <ActionButton
        variant="destructive"
        label={t('account.deletion.confirm')}
        isPending={isPending}
        onPress={submitDeletion}
      />
      <ResendButton key={sentCode.sentAt} sentCode={sentCode} onPress={requestDeletionCode} />
    </GlassCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 12 } });
