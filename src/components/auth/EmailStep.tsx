// The first step of sign-in: requests a code.
import { useState, type ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { AppError, isTransientFailure } from '../../domain/common/errors';
import { emailSchema } from '../../domain/common/inputSchemas';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionButton } from '../common/ActionButton';
import { BrandPanel } from '../common/BrandPanel';
import { FormField } from '../common/FormField';
import { OperatorLinkLine } from '../settings/OperatorLinks';
import { InvitationNotice } from './InvitationNotice';
import { SignOutNotice } from './SignOutNotice';

export function EmailStep({
  initialEmail,
  onSubmit,
}: {
  initialEmail: string;
  onSubmit(email: string): Promise<void>;
}): ReactNode {
  const { t } = useAppTranslation();
  const [input, setInput] = useState(initialEmail);
  const { runAction, isPending, error, errorText, clearError } = useAsyncAction();

  const submitEmail = (): Promise<void> =>
    runAction(async () => {
      const email = emailSchema.safeParse(input).data;
      if (!email) throw new AppError('auth.errors.emailInvalid', 'input is not an e-mail address');
      await onSubmit(email);
    });

  return (
    <BrandPanel title={t('auth.title')} helpText={t('auth.emailHelp')}>
      <SignOutNotice />
      <InvitationNotice />
      <FormField
        autoFocus
        label={t('auth.emailLabel')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={input}
        errorText={errorText}
        onChangeText={(text) => {
          setInput(text);
          clearError();
        }}
        onSubmitEditing={submitEmail}
      />
      <ActionButton
        label={t(isTransientFailure(error) ? 'common.tryAgain' : 'auth.sendCode')}
        isPending={isPending}
        onPress={submitEmail}
      />
      <OperatorLinkLine />
    </BrandPanel>
  );
}
