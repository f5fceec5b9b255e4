// Routes under Me.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import type { SETTINGS_VIEWS } from '../../screens/MeScreen';
import type { DetailRoutes, SettingsRouteParams } from '../../types/routes';

export async function loadSettingsViews(): Promise<typeof SETTINGS_VIEWS> {
  return (await import('../../screens/MeScreen')).SETTINGS_VIEWS;
}

export const SETTINGS_ROUTES: DetailRoutes<keyof SettingsRouteParams> = {
  EditProfile: {
    path: 'me/profile',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).EditProfileScreen),
  },
  Language: {
    path: 'me/language',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).LanguageScreen),
  },
  Notifications: {
    path: 'me/notifications',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).NotificationOptionsScreen),
  },
  Appearance: {
    path: 'me/appearance',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).ThemePickerScreen),
  },
  Devices: {
    path: 'me/devices',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).DevicesScreen),
  },
  BlockedUsers: {
    path: 'me/blocked',
    tab: 'Me',
    component: createLazyComponent(async () => (await loadSettingsViews()).BlockedUsersScreen),
  },
};
