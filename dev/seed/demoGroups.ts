// The demo data's groups.
import { randomUUID } from 'node:crypto';
import { applyGroupChange } from '../../functions/src/groups/groupDocuments';
import { applyInvitationAction } from '../../functions/src/invitations/invitationAccess';
import { applyInvitationChange } from '../../functions/src/invitations/invitationManagement';
import { applyPinChange } from '../../functions/src/messaging/messagePins';
import type { User } from '../../src/domain/account/user';
import { createChatWriter } from './chatWriter';
import type { DemoHandle } from './demoAccounts';
import { seedAvatar, seedPdf, seedPhoto } from './demoFiles';
import type { LandscapeName } from './landscapeImages';

/** Fixed, so that every run can print the group's current link. */
export const WALKING_GROUP_ID = '5f0c1d52-7b1e-4c0a-9d53-2f6a8e41b7c9';

async function seedGroup(
  id: string,
  title: string,
  landscape: LandscapeName,
  owner: User,
  members: User[],
): Promise<void> {
  await applyGroupChange(owner.id, id, { action: 'create', title, userIds: members.map((member) => member.id) });
  await applyGroupChange(owner.id, id, { action: 'setPhoto', photoKey: await seedAvatar(owner, landscape) });
}

export async function seedWalkingGroup({ mina, arjun, lucia, noor }: Record<DemoHandle, User>): Promise<void> {
  const conversationId = WALKING_GROUP_ID;
  await seedGroup(conversationId, 'Coast walkers', 'sunset', mina, [arjun, lucia]);
  const description = 'One stretch of the coast path every other Saturday. Slow pace, long lunch.';
  await applyGroupChange(mina.id, conversationId, { action: 'setDescription', description });
  const link = await applyInvitationChange(mina.id, conversationId, { action: 'create' });
  await applyInvitationAction(noor.id, link!.token, 'join');
  const chat = await createChatWriter(conversationId, [mina, arjun, lucia, noor]);

  chat.setMinutesAgo(26 * 60);
  await chat.addMessage(noor, 'Hi all! Lucía sent me the link. Room for one more?');
  const messageId = await chat.addMessage(mina, 'Of course! **Saturday, 8:40 train**, platform 2');
  await applyPinChange(mina.id, { conversationId, messageId, isPinned: true });
  await chat.addReactions(messageId, '👍', [arjun, lucia, noor]);
  const tideTable = await seedPdf(arjun, 'Tide table.pdf', [
    'North pier, Saturday',
    '',
    'High  05:02   4.6 m',
    'Low   11:20   0.8 m',
    'High  17:31   4.8 m',
    'Low   23:44   0.7 m',
  ]);
  await chat.addMessage(arjun, 'Low tide is at 11:20, so we can cross the bay', {
    kind: 'file',
    attachment: tideTable,
  });

  chat.setMinutesAgo(34);
  const photos = await Promise.all(
    (['sunset', 'noon', 'dawn', 'night'] as const).map((name) => seedPhoto(lucia, name)),
  );
  await chat.addAlbum(lucia, photos, 'From last time. Worth every step!');
  await chat.addSharedNote(mina, {
    title: 'Who brings what',
    bodyMarkdown:
      '- [x] Train tickets (Mina)\n- [x] Binoculars (Arjun)\n- [ ] Tortilla (Lucía)\n- [ ] Big thermos of tea',
  });
  await chat.markEntriesRead();
  chat.setMinutesAgo(6);
  const questionId = await chat.addMessage(arjun, '@mina can you bring the big thermos? It’ll be windy');
  await chat.addReactions(questionId, '🙏', [lucia, noor]);
  await chat.markEntriesRead([arjun, lucia, noor]);
}

export async function seedFamilyGroup({ mina, kenji, yui }: Record<DemoHandle, User>): Promise<void> {
  const conversationId = randomUUID();
  await seedGroup(conversationId, 'Sato family', 'autumn', mina, [kenji, yui]);
  const chat = await createChatWriter(conversationId, [mina, kenji, yui]);
  chat.setMinutesAgo(190);
  const replyToMessageId = await chat.addMessage(kenji, 'Dinner on Sunday at six? I’m making gyoza');
  await chat.addMessage(yui, 'やった！ I’ll be there 🥟');
  await chat.addMessage(mina, 'Me too. What should I bring?', { replyToMessageId });
  await chat.addSharedNote(kenji, {
    title: 'Sunday shopping',
    bodyMarkdown: '- [x] Cabbage\n- [x] Ginger\n- [ ] Gyoza wrappers\n- [ ] Something for dessert',
  });
  await chat.addReactions(await chat.addMessage(yui, 'Dessert is on me'), '❤️', [mina, kenji]);
  await chat.markEntriesRead();
}
