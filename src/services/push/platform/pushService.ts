// PushService on phones. Remote delivery needs an APNs or FCM account, which Tern does not use, so there is no token.
import type { PushService } from '../../../types/notifications';

export const pushService: PushService = {
  register: async () => null,
  unregister: async () => undefined,
  onMessage: () => () => undefined,
};
