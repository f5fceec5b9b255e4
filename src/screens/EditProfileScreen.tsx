// Changes the user's own profile.
import type { ReactNode } from 'react';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ProfileForm } from '../components/profile/ProfileForm';
import { LAYOUT } from '../config/designTokens';
import { useAppTranslation } from '../context/TranslationContext';
import type { ScreenProps } from '../types/routes';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { t } = useAppTranslation();
  return (
    <DetailScreenLayout title={t('profile.editTitle')}>
      <ScrollColumn contentContainerStyle={{ padding: LAYOUT.formGutter }}>
        <ProfileForm onSaved={() => navigation.isFocused() && navigation.goBack()} />
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
