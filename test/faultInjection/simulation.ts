// Three users with two devices each, on the real client services, and the record of what they were promised.
import { createAccount, createGroup, seedContactLink } from '../support/accounts';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { getContactLinkId } from '../../src/domain/account/contactLinks';
import { startDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { addresses } from '../support/emulatorEnvironment';
import { startNetworkProxy } from '../support/networkProxy';
import { SHARED_NOTE_BODY } from './sharedNoteOperations';

async function startFaultyDevice(account, conversationIds: string[]) {
  const faults = { clockSkewMs: 0, lostAcknowledgementCount: 0, stallsUploads: false };
  const proxy = await startNetworkProxy(addresses.ports.firestore);
  const device = await startDevice(account, {
    firestorePort: proxy.port,
    adapters: { getDeviceTime: () => Date.now() + faults.clockSkewMs },
    wrapBackend: (backend) => ({
      ...backend,
      async commitWrites(writes) {
        await backend.commitWrites(writes);
        if (faults.lostAcknowledgementCount === 0) return;
        // The SDK sends a commit again when its acknowledgement is lost.
        faults.lostAcknowledgementCount--;
        await backend.commitWrites(writes);
      },
    }),
  });
  const { mediaStore } = device.adapters;
  const { upload } = mediaStore;
  mediaStore.upload = (...request) => (faults.stallsUploads ? new Promise(() => {}) : upload(...request));
  await waitUntil(() => expect(conversationIds.filter((id) => !device.getChat(id))).toEqual([]));
  /** `unpersistedTokens` were typed while the device showed its storage notice. A crash may lose them. */
  return { account, device, proxy, faults, conversationIds, unpersistedTokens: new Set<string>() };
}

export type Participant = Awaited<ReturnType<typeof startFaultyDevice>>;

export async function startSimulation() {
  const { alice, bob, carol, groupId } = await createGroup();
  await seedContactLink(bob, carol);
  // Two members without devices keep the group above its minimum size.
  for (const passiveMember of await Promise.all([createAccount(), createAccount()])) {
    await seedContactLink(alice, passiveMember);
    await applyGroupChange(alice.id, groupId, { action: 'add', userIds: [passiveMember.id] });
  }
  const accounts = [alice, bob, carol];
  const participants: Participant[] = [];
  for (const account of [...accounts, ...accounts]) {
    const directIds = accounts.filter((peer) => peer !== account).map((peer) => getContactLinkId(account.id, peer.id));
    participants.push(await startFaultyDevice(account, [groupId, ...directIds]));
  }
  const content = { title: 'Shared', bodyMarkdown: SHARED_NOTE_BODY, attachments: [] };
  const noteId = await participants[0].device.client.sharedNotes.createNote(groupId, content);
  for (const { device } of participants)
    await waitUntil(() => expect(device.client.sharedNotes.getNote(noteId)).toMatchObject(content));
  return {
    sharedNote: { id: noteId, edits: [] as { text: string; token: string; userId: string }[] },
    groupId,
    owner: alice,
    members: [bob, carol],
    participants,
    /** Each message body, file name and each word of a note is a unique token. */
    sentMessages: [] as { id: string; conversationId: string; token: string; participant: Participant }[],
    messageEdits: [] as {
      id: string;
      conversationId: string;
      token: string;
      editedAt: number;
      participant: Participant;
    }[],
    noteEdits: [] as { userId: string; token: string }[],
    optionalTokens: new Set<string>(),
  };
}

export type Simulation = Awaited<ReturnType<typeof startSimulation>>;
