// The second step of sign-in: verifies the code.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { hasErrorReason, isTransientFailure } from '../../domain/common/errors';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { CodeRequestControls } from '../../hooks/useCodeRequest';
import { verifySignInCode, type SentCode } from '../../services/auth/codeRequests';
import { ActionButton } from '../common/ActionButton';
import { BrandPanel } from '../common/BrandPanel';
import { ErrorText } from '../common/ErrorText';
import { assertCodeComplete, CodeInput, getCodeHelpKey, getExpectedLength } from './CodeInput';
import { ResendButton } from './ResendButton';

export function CodeStep({
  request,
  sentCode,
  requestCode,
  discardCode,
}: CodeRequestControls & { sentCode: SentCode }): ReactNode {
  const { t } = useAppTranslation();
  const { email } = request;
  const { adapters, session } = useAppServices();
  const [code, setCode] = useState('');
  const codeLength = getExpectedLength(code, sentCode.codeLength);
  const { runAction, isPending, error, errorText, clearError } = useAsyncAction();

  const submitCode = (submittedCode: string): Promise<void> =>
    runAction(async () => {
      assertCodeComplete(submittedCode, getExpectedLength(submittedCode, sentCode.codeLength));
      const result = await verifySignInCode(adapters, request, submittedCode).catch((verifyError: unknown) => {
        if (hasErrorReason(verifyError, 'auth.errors.codeWrong')) setCode('');
        throw verifyError;
      });
      await session.completeSignIn(result);
    });

  function changeCode(newCode: string): void {
    setCode(newCode);
    clearError();
    if (newCode.length === getExpectedLength(newCode, codeLength) && newCode !== code) void submitCode(newCode);
  }

  const resendCode = (): Promise<void> =>
    runAction(async () => {
      await requestCode(email);
      setCode('');
    });

  return (
    <BrandPanel title={t('auth.codeTitle')} helpText={t(getCodeHelpKey(codeLength), { email })}>
      <CodeInput code={code} codeLength={codeLength} onChangeCode={changeCode} />
      <ErrorText text={errorText} />
      <ActionButton
        label={t(isTransientFailure(error) ? 'common.tryAgain' : 'auth.continue')}
        isPending={isPending}
        onPress={() => submitCode(code)}
      />
      <View>
        <ResendButton key={sentCode.sentAt} sentCode={sentCode} onPress={resendCode} />
        <ActionButton isCompact variant="text" label={t('auth.changeEmail')} onPress={discardCode} />
      </View>
    </BrandPanel>
  );
}
