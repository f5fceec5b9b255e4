// Builds one account's services. Nothing is module-level, so no state outlives a sign-out.
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { DeviceSession } from '../../domain/account/user';
import type { Adapters } from '../../types/adapters';
import { createCallService, type CallService } from '../calls/callService';
import { createContactService, type ContactService } from '../contacts/contactService';
import { createFavoriteService, type FavoriteService } from '../favorites/favoriteService';
import { createMediaService, type MediaService } from '../media/mediaService';
import { createMessagingService, type MessagingService } from '../messaging/messagingService';
import { createNotificationService, type NotificationService } from '../push/notificationService';
import { createSharedNoteService, type SharedNoteService } from '../sharedNotes/sharedNoteService';
import type { AccountStorage } from '../storage/accountStorage';
import { migrateFromFormat1 } from '../storage/format1Migration';
import { startHeartbeat } from '../sync/heartbeat';
import { createAccountCore, type AccountCore, type AccountService } from './accountCore';
import { createProfileService, type ProfileService } from './profileService';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = 2;
const RECENT_CHATS_TIMEOUT_MS = 2_000;

export interface AccountClient extends AccountCore {
  profile: ProfileService;
  contacts: ContactService;
  messaging: MessagingService;
  favorites: FavoriteService;
  media: MediaService;
  sharedNotes: SharedNoteService;
  calls: CallService;
  notifications: NotificationService;
  /** Whether every synced collection is synchronized with the server. */
  isCurrent(): boolean;
  startSync(): void;
  disposeClient(): Promise<void>;
}

async function upgradeFormat(storage: AccountStorage): Promise<void> {
  if ((await storage.readValue(FORMAT_VERSION_KEY)) === FORMAT_VERSION) return;
  if ((await storage.listKeys()).size > 0) await migrateFromFormat1(storage);
  void storage.writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
}

/** Resolves to a client that is ready for any use, without the network. */
export async function createAccountClient(adapters: Adapters, session: DeviceSession): Promise<AccountClient> {
  const abortController = new AbortController();
  const core = createAccountCore(adapters, session, abortController.signal);
  const profile = createProfileService(core);
  const contacts = createContactService(core);
  const messaging = createMessagingService(core, contacts);
  const favorites = createFavoriteService(core);
  const media = createMediaService(core, { profile, contacts, messaging, favorites });
  const sharedNotes = createSharedNoteService(core, { contacts, messaging, favorites, media });
  const calls = createCallService(core, { contacts, messaging, favorites });
  const notifications = createNotificationService(core, { messaging, contacts, calls });
  const services = { calls, messaging, contacts, favorites, media, sharedNotes, notifications };
  const serviceList: AccountService[] = Object.values(services);
  const tables = core.tables.flatMap(({ table, isLoadedOnDemand }) => (isLoadedOnDemand ? [] : table));

  async function syncTables(): Promise<void> {
    // One stream delivers all results in order, so a new device's recent chats would wait behind whole collections.
    if (!messaging.chatList.getState().hasSynced) {
      const recentChats = messaging.showRecentChats();
      core.runInBackground('Fetching the recent chats', recentChats);
      await withTimeout(() => recentChats, RECENT_CHATS_TIMEOUT_MS).catch(() => undefined);
    }
    if (core.signal.aborted) return;
    tables.forEach((table) => table.startSync?.());
    serviceList.forEach((service) => service.startBulkSync?.());
  }

  async function disposeClient(): Promise<void> {
    abortController.abort();
    await core.storage.closeStorage();
  }

  try {
    await upgradeFormat(core.storage);
    await Promise.all([
      core.clock.loadMeasurement(),
      profile.loadProfile(),
      ...tables.map((table) => table.loadRecords()),
    ]);
  } catch (error) {
    await disposeClient();
    throw error;
  }
  serviceList.forEach((service) => service.observeTables?.());
  // Subscribed after the services, which store unsaved text when the app leaves the foreground.
  core.addCleanup(adapters.deviceStatus.subscribe(({ isForeground }) => isForeground || core.storage.prepareForExit()));

  return {
    ...core,
    ...services,
    profile,
    disposeClient,
    isCurrent: () =>
      core.connection.isOnline() && core.tables.every(({ table }) => table.syncStatus?.getState().isCurrent ?? true),
    startSync() {
      core.connection.startMonitoring();
      core.jobs.startRunning();
      serviceList.forEach((service) => service.startSync?.());
      core.runInBackground('Starting the sync of tables', syncTables());
      startHeartbeat(core);
    },
  };
}
