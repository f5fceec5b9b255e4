// Fills an empty emulator with the demo accounts and their chats and notes.
import { getEmailIndexPath } from '../../functions/src/auth/deviceSessions';
import { database, readDocument } from '../../functions/src/common/database';
import { HOUR_MS } from '../../functions/src/common/rateLimit';
import { getInvitationReference, type Invitation } from '../../functions/src/invitations/invitationDocuments';
import type { User } from '../../src/domain/account/user';
import { formatAttachmentLink } from '../../src/domain/favorite/noteReferences';
import { DEMO_ACCOUNTS, DEMO_CONTACTS, type DemoHandle } from './demoAccounts';
import { seedDirectChats } from './demoDirectChats';
import { seedAvatar, seedPhoto } from './demoFiles';
import { seedFamilyGroup, seedWalkingGroup, WALKING_GROUP_ID } from './demoGroups';
import { DEMO_NOTES } from './demoNotes';
import { buildNote, seedFavorite } from './favoriteRecords';
import type { LandscapeName } from './landscapeImages';
import { seedAccount } from './records';

const AVATAR_LANDSCAPES: Partial<Record<DemoHandle, LandscapeName>> = { mina: 'dawn', lucia: 'noon', yui: 'forest' };

async function seedUsers(): Promise<Record<DemoHandle, User>> {
  const users: Record<string, User> = {};
  for (const account of [...DEMO_ACCOUNTS, ...DEMO_CONTACTS]) {
    const user = (users[account.handle] = await seedAccount(account));
    const landscape = AVATAR_LANDSCAPES[account.handle];
    if (landscape) await database.doc(`users/${user.id}`).update({ avatarKey: await seedAvatar(user, landscape) });
  }
  return users as Record<DemoHandle, User>;
}

async function seedNotes(users: Record<DemoHandle, User>): Promise<void> {
  for (const { id, handle } of Object.values(users)) {
    for (const [index, content] of (DEMO_NOTES[handle] ?? []).entries())
      await seedFavorite(id, buildNote(content, Date.now() - (1 + 15 * index) * HOUR_MS));
  }
  const photo = await seedPhoto(users.mina, 'autumn');
  const bodyMarkdown = `Two nights by the lake, when the maples turn. #trips\n${formatAttachmentLink(photo)}\n- [x] Ask Yui about the cabin\n- [ ] Book the bus`;
  await seedFavorite(
    users.mina.id,
    buildNote({ title: 'Autumn trip', bodyMarkdown, attachments: [photo] }, Date.now() - 5 * HOUR_MS),
  );
}

export async function seedDemoData(): Promise<void> {
  if (await readDocument(getEmailIndexPath(DEMO_ACCOUNTS[0].email))) return;
  console.log('Creating the demo data…');
  const users = await seedUsers();
  await seedDirectChats(users);
  await seedFamilyGroup(users);
  await seedWalkingGroup(users);
  await seedNotes(users);
}

/** `undefined` once the link has been turned off. */
export async function readDemoInvitationToken(): Promise<string | undefined> {
  return (await readDocument<Invitation>(getInvitationReference({ kind: 'group', targetId: WALKING_GROUP_ID }).path))
    ?.token;
}
