// Fills an empty emulator with the demo accounts and their chats and notes.
import { getEmailIndexPath } from '../../functions/src/auth/deviceSessions';
import { readDocument } from '../../functions/src/common/database';
import { DEMO_ACCOUNTS } from './demoAccounts';
import { DEMO_NOTES } from './demoNotes';
import { buildNote, seedFavorite } from './favoriteRecords';
import { seedAccount, seedContactLink, seedMessage } from './records';

export async function seedDemoData(): Promise<void> {
  if (await readDocument(getEmailIndexPath(DEMO_ACCOUNTS[0].email))) return;
  const mina = await seedAccount(DEMO_ACCOUNTS[0]);
  const arjun = await seedAccount(DEMO_ACCOUNTS[1]);
  const lucia = await seedAccount(DEMO_ACCOUNTS[2]);

  const minaArjunId = await seedContactLink(mina, arjun);
  await seedMessage(minaArjunId, arjun, 'Are we still on for the coast this Saturday?');
  await seedMessage(minaArjunId, mina, 'Yes! The 8:40 train gets us there before the tide turns.');
  await seedMessage(minaArjunId, arjun, 'Perfect. I’ll bring the binoculars 🔭');

  const minaLuciaId = await seedContactLink(mina, lucia);
  await seedMessage(minaLuciaId, mina, 'How did the interview go?');
  await seedMessage(minaLuciaId, lucia, '¡Muy bien! They want me back on Tuesday.');

  const arjunLuciaId = await seedContactLink(arjun, lucia);
  await seedMessage(arjunLuciaId, lucia, 'Could you send me that dal recipe?');

  for (const { id, handle } of [mina, arjun, lucia]) {
    for (const content of DEMO_NOTES[handle]!) await seedFavorite(id, buildNote(content));
  }
}
