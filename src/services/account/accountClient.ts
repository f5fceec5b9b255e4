// Builds one account's services. Nothing is module-level, so no state outlives a sign-out.
import type { DeviceSession } from '../../domain/account/user';
import type { Adapters } from '../../types/adapters';
import { createCallService, type CallService } from '../calls/callService';
import { createContactService, type ContactService } from '../contacts/contactService';
import { createFavoriteService, type FavoriteService } from '../favorites/favoriteService';
import { createMediaService, type MediaService } from '../media/mediaService';
import { createMessagingService, type MessagingService } from '../messaging/messagingService';
import { createNotificationService, type NotificationService } from '../push/notificationService';
import { startConnectionMonitor } from '../sync/connectionMonitor';
import { createAccountCore, type AccountCore, type AccountService } from './accountCore';
import { createProfileService, type ProfileService } from './profileService';

export interface AccountClient extends AccountCore {
  profile: ProfileService;
  contacts: ContactService;
  messaging: MessagingService;
  favorites: FavoriteService;
  media: MediaService;
  calls: CallService;
  notifications: NotificationService;
  /** Must resolve before any use of the client other than showing the profile and the chat list. */
  loadLocalState(): Promise<void>;
  startSync(): Promise<void>;
  disposeClient(): Promise<void>;
}

/** Resolves once the chat list can be shown, without using the network. */
export async function createAccountClient(adapters: Adapters, session: DeviceSession): Promise<AccountClient> {
  const abortController = new AbortController();
  const core = createAccountCore(adapters, session, abortController.signal);
  const profile = createProfileService(core);
  const contacts = createContactService(core);
  const messaging = createMessagingService(core, contacts);
  const favorites = createFavoriteService(core);
  const media = createMediaService(core, { profile, contacts, messaging, favorites });
  const calls = createCallService(core, { contacts });
  const notifications = createNotificationService(core, { messaging, contacts, calls });
  const services = { profile, contacts, messaging, favorites, media, calls, notifications };
  const serviceList: AccountService[] = Object.values(services);
  // Subscribed after the services, which store unsaved text when the app leaves the foreground.
  core.addCleanup(
    adapters.deviceStatus.subscribe(({ isForeground }) => isForeground || core.storage.journalPendingRows()),
  );

  async function loadTables(): Promise<void> {
    await Promise.all([core.writeQueue.loadWrites(), ...serviceList.map((service) => service.loadLocalState?.())]);
    messaging.chatList.observeTables();
  }

  let loadResult: Promise<void> | undefined;
  const loadLocalState = (): Promise<void> => (loadResult ??= loadTables());
  const [hasSnapshot] = await Promise.all([
    messaging.chatList.restoreSnapshot(),
    core.clock.loadMeasurement(),
    profile.loadProfile(),
  ]);
  if (!hasSnapshot) await loadLocalState();

  return {
    ...core,
    ...services,
    loadLocalState,
    async startSync() {
      startConnectionMonitor(core);
      core.writeQueue.startSending();
      await messaging.showRecentChats();
      if (!core.signal.aborted) serviceList.forEach((service) => service.startSync?.());
    },
    async disposeClient() {
      abortController.abort();
      await core.storage.closeStorage();
    },
  };
}
