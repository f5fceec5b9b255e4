// Handle search and contact link functions.
import { findUserContract, updateContactLinkContract } from '../../../src/domain/account/accountCallables';
import { createSessionCallable } from '../common/callable';
import { readDocument } from '../common/database';
import { consumeAccountLimit } from '../common/rateLimit';
import { getHandleIndexPath, readPublicProfile } from '../profiles/profiles';
import { applyContactAction } from './contactLinks';

export const findUser = createSessionCallable(findUserContract, async ({ handle }, { userId }) => {
  await consumeAccountLimit('findUser', userId);
  const entry = await readDocument<{ userId: string }>(getHandleIndexPath(handle));
  return entry && readPublicProfile(entry.userId);
});

export const updateContactLink = createSessionCallable(
  updateContactLinkContract,
  async ({ peerId, action }, { userId }) => {
    if (action === 'request') await consumeAccountLimit('contactRequest', userId);
    await applyContactAction(userId, peerId, action);
  },
);
