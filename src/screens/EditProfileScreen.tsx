// Changes the user's own profile.
import type { ReactNode } from 'react';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ProfileForm } from '../components/profile/ProfileForm';
import { LAYOUT } from '../config/designTokens';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function EditProfileScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { finishScreen } = useAppNavigation();
  return (
    <DetailScreenLayout title={t('profile.editTitle')}>
      <ScrollColumn contentContainerStyle={{ padding: LAYOUT.formGutter }}>
        <ProfileForm onSaved={finishScreen} />
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
