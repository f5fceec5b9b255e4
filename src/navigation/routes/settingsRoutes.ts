// Routes under Me.
import { createLazyComponent } from '../../components/common/createLazyComponent';
import type { DetailRoutes, SettingsRouteParams } from '../../types/routes';

export const SETTINGS_ROUTES: DetailRoutes<keyof SettingsRouteParams> = {
  EditProfile: {
    path: 'me/profile',
    tab: 'Me',
    component: createLazyComponent(async () => (await import('../../screens/EditProfileScreen')).EditProfileScreen),
  },
  BlockedUsers: {
    path: 'me/blocked',
    tab: 'Me',
    component: createLazyComponent(async () => (await import('../../screens/BlockedUsersScreen')).BlockedUsersScreen),
  },
};
