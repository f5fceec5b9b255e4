// The second step of sign-in: verifies the code.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { SIGN_IN_CODE_LENGTH } from '../../domain/account/accountLimits';
import { hasErrorReason } from '../../domain/common/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../common/ActionButton';
import { BrandPanel } from '../common/BrandPanel';
import { ErrorText } from '../common/ErrorText';
import { assertCodeComplete, CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, onChangeEmail }: { email: string; onChangeEmail(): void }): ReactNode {
  const { t, i18n } = useAppTranslation();
  const { session } = useAppServices();
  const [code, setCode] = useState('');
  const [sendCount, setSendCount] = useState(1);
  const { runAction, isPending, error, errorText, clearError } = useAsyncAction();

  const submitCode = (submittedCode: string): Promise<void> =>
    runAction(async () => {
      assertCodeComplete(submittedCode);
      await session.verifyCode(email, submittedCode).catch((verifyError: unknown) => {
        if (hasErrorReason(verifyError, 'auth.errors.codeWrong')) setCode('');
        throw verifyError;
      });
    });

  function changeCode(newCode: string): void {
    setCode(newCode);
    clearError();
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) void submitCode(newCode);
  }

  const resendCode = (): Promise<void> =>
    runAction(async () => {
      await session.requestCode(email, i18n.language);
      setCode('');
      setSendCount(sendCount + 1);
    });

  return (
    <BrandPanel title={t('auth.codeTitle')} helpText={t('auth.codeHelp', { email })}>
      <CodeInput code={code} onChangeCode={changeCode} />
      <ErrorText text={errorText} />
      <ActionButton
        label={t(hasErrorReason(error, 'common.errors.unreachable') ? 'common.tryAgain' : 'auth.continue')}
        isPending={isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton key={sendCount} onPress={resendCode} />
        <ActionButton isCompact variant="text" label={t('auth.changeEmail')} onPress={onChangeEmail} />
      </View>
    </BrandPanel>
  );
}
