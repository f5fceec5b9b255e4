// The user actions and faults of the schedule.
import { seedMessage } from '../support/accounts';
import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../src/domain/common/errors';
import { createEditOperations } from './editOperations';
import type { Participant, Simulation } from './simulation';
import { createSharedNoteOperations } from './sharedNoteOperations';

interface Step extends Participant {
  simulation: Simulation;
  participant: Participant;
  token: string;
  selector: number;
  selectItem<T>(items: T[]): T;
}

/** Offline devices and former members are refused; a refusal must have a reason. */
const ignoreRefusal = (error: unknown) => expect(error).toBeInstanceOf(AppError);

function trackPersistence({ device, unpersistedTokens, token }: Step) {
  if (device.adapters.keyValueStore.limits.rejectsWrites) unpersistedTokens.add(token);
}

async function crashApp({ device, simulation, unpersistedTokens }: Step, whileStopped?: () => Promise<unknown>) {
  const { limits } = device.adapters.keyValueStore;
  limits.rejectsWrites = true;
  await device.stopApp();
  limits.rejectsWrites = false;
  unpersistedTokens.forEach((token) => simulation.optionalTokens.add(token));
  unpersistedTokens.clear();
  await whileStopped?.();
  await device.restartApp();
}

export async function repairStorage({ device, unpersistedTokens }: Participant) {
  device.adapters.keyValueStore.limits.rejectsWrites = false;
  await device.client.storage.writeValue('flushMarker', null);
  unpersistedTokens.clear();
}

export function restoreNetwork({ device, proxy, faults }: Participant) {
  faults.stallsUploads = false;
  proxy.setReachable(true);
  device.setOnline(true);
}

const RESTORABLE_KEY_PATTERN = /accounts\/[^/]+\/(?!jobs\/|drafts\/|chatPrefs\/|unreadable\/)/;

const OPERATIONS: Record<string, [weight: number, applyStep: (step: Step) => unknown]> = {
  sendText: [
    36,
    (step) => {
      const { device, conversationIds, selectItem, simulation, participant, token } = step;
      const { id, conversationId } = device.client.messaging.sendText(selectItem(conversationIds), token);
      simulation.sentMessages.push({ id, conversationId, token, participant });
      trackPersistence(step);
    },
  ],
  sendFile: [
    3,
    async (step) => {
      const { device, conversationIds, selectItem, simulation, participant, token } = step;
      const conversationId = selectItem(conversationIds);
      const { repository } = device.client.messaging;
      const unsubscribe = repository.subscribeToMessages(() => {
        const message = repository.listUnsentMessages().find(({ attachment }) => attachment?.fileName === token);
        if (!message) return;
        simulation.sentMessages.push({ id: message.id, conversationId, token, participant });
        unsubscribe();
      });
      const file = { kind: 'file', fileName: token, mime: 'text/plain', content: new Blob([token]) };
      expect(await (await device.client.media.loadLibrary()).sendFiles(conversationId, [file])).toEqual([]);
      trackPersistence(step);
    },
  ],
  recallMessage: [
    6,
    ({ device, account, simulation, selectItem }) => {
      const message = selectItem(
        simulation.sentMessages.filter(({ participant }) => participant.account === account).slice(-6),
      );
      return message && device.client.messaging.recallMessage(message).catch(ignoreRefusal);
    },
  ],
  readConversation: [
    8,
    async ({ device, conversationIds, selectItem }) => {
      const { messaging } = device.client;
      const conversationId = selectItem(conversationIds);
      await messaging.repository.preloadChat(conversationId);
      const messageWindow = messaging.repository.openWindow(conversationId, { kind: 'newest' });
      const unsubscribe = messageWindow.subscribe(() => undefined);
      const message = selectItem(messageWindow.getState().messages.slice(-3));
      if (message?.serverAt) messaging.markMessageRead(message);
      unsubscribe();
    },
  ],
  editNote: [
    14,
    async (step) => {
      const { favorites, userId } = step.device.client;
      await favorites.loadFavorites();
      const note = step.selectItem(favorites.listFavorites().slice(0, 2));
      if (note)
        await favorites.updateNote(note.id, ({ bodyMarkdown }) => ({
          title: '',
          bodyMarkdown: `${bodyMarkdown} ${step.token}`,
        }));
      else await favorites.createNote({ title: '', bodyMarkdown: step.token });
      step.simulation.noteEdits.push({ userId, token: step.token });
      trackPersistence(step);
    },
  ],
  ...createEditOperations(trackPersistence),
  ...createSharedNoteOperations(trackPersistence),
  changeGroup: [
    6,
    ({ device, account, simulation: { owner, members, groupId }, selectItem, token }) => {
      const addMembers = { action: 'add', userIds: members.map(({ id }) => id) };
      const ownerChanges = [
        addMembers,
        addMembers,
        { action: 'remove', userId: members[0].id },
        addMembers,
        { action: 'rename', title: `Title ${token.length}` },
      ];
      const change = selectItem(account === owner ? ownerChanges : [{ action: 'leave' }, addMembers, addMembers]);
      return device.client.messaging.updateGroup(groupId, change).catch(ignoreRefusal);
    },
  ],
  disconnectDevice: [5, ({ device }) => device.setOnline(false)],
  blockServer: [2, ({ proxy }) => proxy.setReachable(false)],
  stallUploads: [2, ({ faults }) => (faults.stallsUploads = true)],
  reconnectDevice: [12, restoreNetwork],
  /** Only rows that the server can restore: storageFaults.test.ts covers the others. */
  truncateRow: [
    3,
    (step) =>
      crashApp(step, async () => step.device.adapters.keyValueStore.truncateRow(RESTORABLE_KEY_PATTERN, step.selector)),
  ],
  loseAcknowledgements: [4, ({ faults }) => (faults.lostAcknowledgementCount = 3)],
  crashApp: [4, (step) => crashApp(step)],
  failStorage: [2, ({ device }) => (device.adapters.keyValueStore.limits.rejectsWrites = true)],
  repairStorage: [5, repairStorage],
  skewClock: [2, ({ faults, selectItem }) => (faults.clockSkewMs = selectItem([0, 10_800_000, -86_400_000]))],
  /** A write whose timestamp precedes one that the device has synced, committed while the device is stopped. */
  commitLate: [
    1,
    async (step) => {
      const { account, device, conversationIds, token } = step;
      const conversationId = conversationIds[1];
      const requestTime = Timestamp.now();
      await delay(5);
      await seedMessage(conversationId, account, `${token} early`);
      device.openConversation(conversationId);
      await delay(400);
      await crashApp(step, () =>
        seedMessage(conversationId, account, `${token} late`, { serverAt: requestTime, serverUpdatedAt: requestTime }),
      );
    },
  ],
};

export async function runSchedule(simulation: Simulation, seed: number, operationCount: number) {
  const operationName = fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, [weight]]) => ({ weight, arbitrary: fc.constant(name) })),
  );
  const schedule = fc.sample(fc.tuple(operationName, fc.nat(5), fc.nat(59), fc.nat(20)), {
    seed,
    numRuns: operationCount,
    unbiased: true,
  });
  for (const [index, [name, participantIndex, selector, delayMs]] of schedule.entries()) {
    const participant = simulation.participants[participantIndex];
    await OPERATIONS[name][1]({
      ...participant,
      participant,
      simulation,
      token: `<${index}>`,
      selector,
      selectItem: (items) => items[selector % items.length],
    });
    await delay(delayMs);
  }
}
