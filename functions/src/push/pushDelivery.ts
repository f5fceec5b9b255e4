// Finds users' subscribed devices, sends each a message in its own format, and drops expired subscriptions.
import type { Agent } from 'node:https';
import { chunk } from 'es-toolkit/array';
import { warn as logWarning } from 'firebase-functions/logger';
import type { Device } from '../../../src/domain/account/user';
import { matchLanguage } from '../../../src/i18n/languages';
import { loadLocale } from '../../../src/i18n/localeLoader';
import type { NotificationFormat } from '../../../src/i18n/notificationText';
import { createTranslator } from '../../../src/i18n/translator';
import type { PushMessage, PushPayload } from '../../../src/types/notifications';
import { database, readDocument } from '../common/database';
import { parsePushTarget, requiresNotification, type PushTarget } from './pushTarget';
import { postPayload } from './webPush';

const MAX_IN_FILTER_SIZE = 30;
const EXPIRED_STATUS_CODES = [404, 410];

export interface SubscribedDevice extends PushTarget, Pick<Device, 'id' | 'userId' | 'pushToken'> {}

/** `isRecipient` runs once for each user who has a subscribed device. */
export async function findSubscribedDevices(
  userIds: string[],
  isRecipient: (userId: string) => Promise<boolean> = async () => true,
): Promise<SubscribedDevice[]> {
  const results = await Promise.all(
    chunk(userIds, MAX_IN_FILTER_SIZE).map((ids) => database.collection('devices').where('userId', 'in', ids).get()),
  );
  const devices = results
    .flatMap(({ docs }) => docs)
    .flatMap((snapshot) => {
      const { userId, pushToken } = snapshot.data() as Device;
      const target = pushToken && parsePushTarget(pushToken);
      return target ? [{ ...target, id: snapshot.id, userId, pushToken }] : [];
    });
  const subscriberIds = [...new Set(devices.map(({ userId }) => userId))];
  const recipientIds = await Promise.all(subscriberIds.map(async (id) => ((await isRecipient(id)) ? id : null)));
  return devices.filter(({ userId }) => recipientIds.includes(userId));
}

function dropSubscription({ id, pushToken }: SubscribedDevice): Promise<void> {
  const reference = database.doc(`devices/${id}`);
  return database.runTransaction(async (transaction) => {
    const device = await readDocument<Device>(reference.path, transaction);
    // The device may have subscribed again since the request.
    if (device?.pushToken === pushToken) transaction.update(reference, { pushToken: null });
  });
}

function buildPayload(device: SubscribedDevice, message: PushMessage): PushPayload {
  const payload = { ...message, deviceId: device.id };
  if (requiresNotification(device)) return { ...payload, requiresNotification: true };
  return payload.type === 'dismiss' ? { ...payload, replacement: undefined } : payload;
}

/** A failed request is logged and does not affect the other devices. */
export async function deliverToDevices(
  devices: SubscribedDevice[],
  buildMessage: (format: NotificationFormat, userId: string) => PushMessage | Promise<PushMessage>,
  agent?: Agent,
): Promise<void> {
  const translator = createTranslator();
  await Promise.all(
    devices.map(async (device) => {
      const t = await loadLocale(translator, matchLanguage([device.language]));
      const message = await buildMessage({ t, showsPreviews: device.showsPreviews }, device.userId);
      try {
        await postPayload(device.subscription, buildPayload(device, message), agent);
      } catch (error) {
        const { statusCode = 0, message: reason } = error as Error & { statusCode?: number };
        if (EXPIRED_STATUS_CODES.includes(statusCode)) await dropSubscription(device);
        else logWarning(`postPayload failed for deviceId ${device.id} with statusCode ${statusCode}: ${reason}`);
      }
    }),
  );
}
