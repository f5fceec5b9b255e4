// The Me tab: the profile, settings and sign-out.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AccountDataRows } from '../components/account/AccountDataRows';
import { ActionButton } from '../components/common/ActionButton';
import { GlassCard } from '../components/common/GlassCard';
import { ProfileSummary } from '../components/common/ProfileSummary';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { SectionLabel } from '../components/common/SectionLabel';
import { SettingsRow } from '../components/common/SettingsRow';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { StorageSettingsRow } from '../components/media/StorageSettingsRow';
import { useAccountClient } from '../context/AccountContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useSignOutConfirmation } from '../hooks/useSignOutConfirmation';

export function MeScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile, email } = useAccountClient();
  const user = useStore(profile.store, (state) => state.user!);
  const { openDetail } = useAppNavigation();
  const confirmSignOut = useSignOutConfirmation();
  return (
    <TabScreenLayout title={t('common.tabs.Me')}>
      <ScrollColumn contentContainerStyle={{ paddingTop: 2 }}>
        <GlassCard>
          <ProfileSummary profile={user} avatarSize={54}>
            <ActionButton
              isCompact
              variant="secondary"
              label={t('profile.edit')}
              onPress={() => openDetail('EditProfile')}
            />
          </ProfileSummary>
        </GlassCard>
        <SectionLabel text={t('profile.accountSection')} />
        <StorageSettingsRow />
        <SettingsRow
          hasChevron
          icon="ban-outline"
          label={t('contacts.blockedTitle')}
          onPress={() => openDetail('BlockedUsers')}
        />
        <AccountDataRows />
        <SettingsRow
          isDestructive
          icon="log-out-outline"
          label={t('profile.signOut')}
          description={email}
          onPress={confirmSignOut}
        />
      </ScrollColumn>
    </TabScreenLayout>
  );
}
