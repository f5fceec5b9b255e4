import { startMemoryDevice } from '../../../../test/support/memoryDevice';
import { ALICE, BOB, createTestServer } from '../../../../test/support/memoryServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { mergeMessages } from '../../../domain/message/messagePages';

async function startTwoDevices() {
  const server = createTestServer();
  const id = server.seedContact(BOB);
  const draftWrites = [];
  const commitWrites = (writes) => {
    draftWrites.push(...writes.flatMap(({ fields }) => fields.draft?.text ?? []));
    return server.commitWrites(writes);
  };
  const [first, second] = await Promise.all([0, 1].map(() => startMemoryDevice({ ...server, commitWrites })));
  const getDraft = (device) => device.client.messaging.drafts.getRecord(id)?.text;
  const waitForDraft = (device, text) => waitUntil(() => expect(getDraft(device)).toBe(text));
  return { server, id, first, second, draftWrites, getDraft, waitForDraft };
}

test('a draft costs one write when the window loses the focus, and a sent message none', async () => {
  const { id, first, second, draftWrites, waitForDraft } = await startTwoDevices();
  for (const text of ['s', 'se', 'sent', '', 'k', 'ke', 'kept']) first.client.messaging.saveDraft(id, text);
  first.adapters.deviceStatus.setState({ isFocused: false });
  await waitForDraft(second, 'kept');
  second.client.messaging.saveDraft(id, '');
  await waitForDraft(first, undefined);
  expect(draftWrites).toEqual(['kept', '']);
});

test('a draft from another device does not replace text that is being typed', async () => {
  const { id, first, second, getDraft, waitForDraft } = await startTwoDevices();
  second.client.messaging.saveDraft(id, 'typing');
  first.client.messaging.saveDraft(id, 'other');
  first.client.messaging.publishDraft(id);
  first.client.messaging.setArchived(id, true);
  await waitUntil(() => expect(second.getChat(id).isArchived).toBe(true));
  expect(getDraft(second)).toBe('typing');
  second.client.messaging.publishDraft(id);
  await waitForDraft(first, 'typing');
});

test('a draft, an archive mark and an unread mark made offline survive a restart', async () => {
  const { id, first, second } = await startTwoDevices();
  first.setOnline(false);
  first.client.messaging.saveDraft(id, 'offline');
  first.client.messaging.setArchived(id, true);
  first.client.messaging.setMarkedUnread(id, true);
  await first.restartApp();
  first.setOnline(true);
  await waitUntil(() =>
    expect(second.getChat(id)).toMatchObject({ draftText: 'offline', isArchived: true, isMarkedUnread: true }),
  );
  expect(second.client.messaging.chatList.getState().unreadCount).toBe(1);
});

test('a timed mute ends by itself', async () => {
  const { id, first } = await startTwoDevices();
  const { setMuted, isChatSilenced, chatList } = first.client.messaging;
  setMuted(id, true, 1_500);
  chatList.rebuildList();
  expect([first.getChat(id).isMuted, isChatSilenced(id, 1)]).toEqual([true, true]);
  await waitUntil(() => expect([first.getChat(id).isMuted, isChatSilenced(id, 1)]).toEqual([false, false]));
});

test('a mention keeps its badge behind hundreds of unread messages, until an edit removes it', async () => {
  const server = createTestServer();
  const id = server.seedContact(BOB);
  const entities = [{ type: 'mention', offset: 0, length: 6, userId: ALICE.id }];
  const mention = server.seedMessage(id, BOB, { body: '@alice', entities });
  const device = await startMemoryDevice(server);
  await waitUntil(() => expect(device.getChat(id).hasUnreadMention).toBe(true));
  for (let index = 0; index < 280; index++) server.seedMessage(id, BOB, { body: 'x'.repeat(200) });
  await waitUntil(() => expect(device.getChat(id)).toMatchObject({ unreadCount: 100, hasUnreadMention: true }));
  server.setDocument(`conversations/${id}/messages/${mention.id}`, { body: 'all', entities: [], editedAt: 1 });
  await waitUntil(() => expect(device.getChat(id).hasUnreadMention).toBe(false));
});

test('an edit wins over a copy with a later request time, in either order of arrival', () => {
  const reacted = { id: 'a', kind: 'text', body: 'teh', serverUpdatedAt: 9 };
  const edited = { ...reacted, body: 'the', editedAt: 1, serverUpdatedAt: 8 };
  expect([mergeMessages([reacted], [edited]), mergeMessages([edited], [reacted])]).toEqual([[edited], [edited]]);
});
