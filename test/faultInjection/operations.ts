// The user actions and faults of the schedule.
import { seedMessage } from '../support/accounts';
import { setTimeout as delay } from 'node:timers/promises';
import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';
import { AppError } from '../../src/domain/common/errors';
import type { Participant, Simulation } from './simulation';

interface Step extends Participant {
  simulation: Simulation;
  participant: Participant;
  token: string;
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
      const releaseConversation = messaging.retainConversation(conversationId);
      await messaging.getHistory(conversationId).loadWindow();
      const message = selectItem(messaging.getHistory(conversationId).getState().messages.slice(-3));
      if (message) messaging.markMessageRead(message);
      releaseConversation();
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
  reconnectDevice: [10, ({ device }) => device.setOnline(true)],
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
      selectItem: (items) => items[selector % items.length],
    });
    await delay(delayMs);
  }
}
