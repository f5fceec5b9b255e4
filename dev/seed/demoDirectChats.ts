// The demo data's contacts and direct chats.
import { database, SERVER_TIME } from '../../functions/src/common/database';
import { applyContactAction } from '../../functions/src/contacts/contactLinks';
import type { User } from '../../src/domain/account/user';
import { createChatWriter, type ChatWriter } from './chatWriter';
import type { DemoHandle } from './demoAccounts';
import { seedPhoto } from './demoFiles';
import { seedContactLink } from './records';

async function seedDirectChat(requester: User, addressee: User, minutesAgo: number): Promise<ChatWriter> {
  const chat = await createChatWriter(await seedContactLink(requester, addressee), [requester, addressee]);
  chat.setMinutesAgo(minutesAgo);
  return chat;
}

export async function seedDirectChats({
  mina,
  arjun,
  lucia,
  noor,
  kenji,
  yui,
  tomas,
}: Record<DemoHandle, User>): Promise<void> {
  const arjunChat = await seedDirectChat(mina, arjun, 110);
  await arjunChat.addMessage(arjun, 'Are we still on for the coast this Saturday?');
  await arjunChat.addMessage(mina, 'Yes! The 8:40 train gets us there before the tide turns.');
  arjunChat.setMinutesAgo(92);
  await arjunChat.addCall(arjun, mina, 754);
  await arjunChat.addMessage(arjun, 'Perfect. I’ll bring the binoculars 🔭');
  await arjunChat.markEntriesRead();

  const luciaChat = await seedDirectChat(mina, lucia, 58);
  await luciaChat.addMessage(mina, 'How did the interview go?');
  await luciaChat.markEntriesRead();
  luciaChat.setMinutesAgo(21);
  await luciaChat.addMessage(lucia, '¡Muy bien! They loved the portfolio');
  await luciaChat.addMessage(lucia, 'They want me back on Tuesday 🎉');

  const kenjiChat = await seedDirectChat(mina, kenji, 25 * 60);
  await database
    .doc(`users/${mina.id}/conversationStates/${kenjiChat.conversationId}`)
    .set({ nickname: 'Dad', serverUpdatedAt: SERVER_TIME });
  await kenjiChat.addCall(kenji, mina, 0);
  await kenjiChat.addMessage(kenji, 'Nothing urgent. Your bike is fixed');
  await kenjiChat.addMessage(mina, 'You’re the best. I’ll pick it up on Sunday');
  await kenjiChat.markEntriesRead();

  const yuiChat = await seedDirectChat(mina, yui, 51 * 60);
  const photoId = await yuiChat.addMessage(yui, 'The view from the cabin', {
    kind: 'image',
    attachment: await seedPhoto(yui, 'forest'),
  });
  await yuiChat.addReactions(photoId, '❤️', [mina]);
  await yuiChat.markEntriesRead();

  await (await seedDirectChat(arjun, lucia, 140)).addMessage(lucia, 'Could you send me that dal recipe?');
  await (await seedDirectChat(lucia, noor, 27 * 60)).addMessage(noor, 'Thanks for the invite. See you on Saturday!');
  await applyContactAction(tomas.id, mina.id, 'request');
}
