// The Me tab: the profile, settings and sign-out.
import { useEffect, type ReactNode } from 'react';
import { Platform } from 'react-native';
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
import { usePersonalLinkSheet } from '../components/people/usePersonalLinkSheet';
import { DesktopAppRows } from '../components/settings/DesktopAppRows';
import { OperatorRows } from '../components/settings/OperatorLinks';
import { ShortcutList } from '../components/settings/ShortcutList';
import { useAccountClient } from '../context/AccountContext';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation, useOpenDetail } from '../hooks/useAppNavigation';
import { useSignOutConfirmation } from '../hooks/useSignOutConfirmation';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { canShowSystemNotifications } from '../services/push/notificationState';
import type { SettingsRouteParams } from '../types/routes';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { DevicesScreen } from './DevicesScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ExportDataScreen } from './ExportDataScreen';
import { LanguageScreen } from './LanguageScreen';
import { StorageScreen } from './lazyStorageScreen';
import { NotificationOptionsScreen } from './NotificationOptionsScreen';
import { ThemePickerScreen } from './ThemePickerScreen';

/** Loaded with this tab as one chunk: code that separate chunks share would move into the start-up bundle. */
export const SETTINGS_VIEWS = {
  ThemePickerScreen,
  DevicesScreen,
  LanguageScreen,
  NotificationOptionsScreen,
  BlockedUsersScreen,
  DeleteAccountScreen,
  EditProfileScreen,
  ExportDataScreen,
  ShortcutList,
};

export function MeScreen(): ReactNode {
  // The Storage screen reports a failed load when it opens.
  useEffect(() => void StorageScreen.preloadCode().catch(() => undefined), []);
  const { t } = useAppTranslation();
  const { profile, notifications, email } = useAccountClient();
  const user = useStore(profile.store, (state) => state.user!);
  const { openDetail } = useAppNavigation();
  const confirmSignOut = useSignOutConfirmation();
  const openPersonalLink = usePersonalLinkSheet();
  const { settings } = useStore(useAppServices().appearance.store);
  const notificationStatus = useStore(
    notifications.store,
    (state) => state.permission && (canShowSystemNotifications(state) ? 'on' : 'off'),
  );
  const openRouteName = useOpenDetail()?.name;
  const getLinkProps = (name: keyof SettingsRouteParams) => ({
    hasChevron: true,
    isSelected: name === openRouteName,
    onPress: () => openDetail(name),
  });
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
        <SettingsRow icon="qr-code-outline" label={t('invitations.personalTitle')} onPress={openPersonalLink} />
        <SectionLabel text={t('settings.preferencesSection')} />
        <SettingsRow
          {...getLinkProps('Language')}
          icon="language-outline"
          label={t('settings.language.title')}
          description={user.language ? LANGUAGE_NAMES[user.language] : t('settings.language.system')}
        />
        <SettingsRow
          {...getLinkProps('Notifications')}
          icon={notificationStatus === 'off' ? 'notifications-off-outline' : 'notifications-outline'}
          label={t('notifications.title')}
          description={t(notificationStatus ? `notifications.${notificationStatus}` : 'common.loading')}
        />
        <SettingsRow
          {...getLinkProps('Appearance')}
          icon="color-palette-outline"
          label={t('settings.appearance.title')}
          description={t(`settings.appearance.schemes.${settings.colorScheme}`)}
        />
        <StorageSettingsRow />
        {Platform.OS === 'web' && <DesktopAppRows />}
        <SectionLabel text={t('profile.accountSection')} />
        <SettingsRow {...getLinkProps('Devices')} icon="laptop-outline" label={t('settings.devices.title')} />
        <SettingsRow {...getLinkProps('BlockedUsers')} icon="ban-outline" label={t('contacts.blockedTitle')} />
        <AccountDataRows />
        <SettingsRow
          isDestructive
          icon="log-out-outline"
          label={t('profile.signOut')}
          description={email}
          onPress={confirmSignOut}
        />
        <OperatorRows />
      </ScrollColumn>
    </TabScreenLayout>
  );
}
