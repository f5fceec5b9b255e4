// Settings and their routes.

export type SettingsRouteParams = {
  EditProfile: undefined;
  BlockedUsers: undefined;
};
