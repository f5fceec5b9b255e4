// Handle search and contact link functions.
import { findUserContract, updateContactLinkContract } from '../../../src/domain/account/accountCallables';
import { createSessionCallable } from '../common/callable';
import { readDocument } from '../common/database';
import { consumeRateLimit, HOUR_MS } from '../common/rateLimit';
import { getHandleIndexPath, readPublicProfile } from '../profiles/profiles';
import { applyContactAction } from './contactLinks';

const MAX_SEARCHES_PER_HOUR = 200;
const MAX_REQUESTS_PER_HOUR = 50;

export const findUser = createSessionCallable(findUserContract, async ({ handle }, { userId }) => {
  await consumeRateLimit(`findUser_${userId}`, MAX_SEARCHES_PER_HOUR, HOUR_MS);
  const entry = await readDocument<{ userId: string }>(getHandleIndexPath(handle));
  return entry && readPublicProfile(entry.userId);
});

export const updateContactLink = createSessionCallable(
  updateContactLinkContract,
  async ({ peerId, action }, { userId }) => {
    if (action === 'request') await consumeRateLimit(`contactRequest_${userId}`, MAX_REQUESTS_PER_HOUR, HOUR_MS);
    await applyContactAction(userId, peerId, action);
  },
);
