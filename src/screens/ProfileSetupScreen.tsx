// Shown after sign-in until the account has a name and a handle.
import type { ReactNode } from 'react';
import { ActionButton } from '../components/common/ActionButton';
import { BrandPanel } from '../components/common/BrandPanel';
import { ProfileForm } from '../components/profile/ProfileForm';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { session } = useAppServices();
  return (
    <BrandPanel hasMark={false} title={t('profile.setupTitle')} helpText={t('profile.setupHelp')}>
      <ProfileForm />
      <ActionButton isCompact variant="text" label={t('auth.changeEmail')} onPress={session.signOut} />
    </BrandPanel>
  );
}
