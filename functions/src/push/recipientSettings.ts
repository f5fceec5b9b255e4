// The recipients' mutes and nicknames for one push event. Each document is read at most once.
import { memoize } from 'es-toolkit/function';
import { applyNickname, getContactLinkId } from '../../../src/domain/account/contactLinks';
import type { PublicProfile } from '../../../src/domain/account/user';
import type { ConversationState } from '../../../src/domain/conversation/conversation';
import { isMutedAt } from '../../../src/domain/conversation/conversationRules';
import { readDocument } from '../common/database';

interface RecipientSettings {
  isMuted(userId: string, conversationId: string): Promise<boolean>;
  /** Resolves to `profile` under the nickname that `userId` has set for it. */
  personalizeProfile(userId: string, profile: PublicProfile): Promise<PublicProfile>;
}

export function createRecipientSettings(): RecipientSettings {
  const readOnce = memoize((path: string) => readDocument<ConversationState>(path));
  const readState = (userId: string, conversationId: string) =>
    readOnce(`users/${userId}/conversationStates/${conversationId}`);
  return {
    isMuted: async (userId, conversationId) => isMutedAt(await readState(userId, conversationId), Date.now()),
    async personalizeProfile(userId, profile) {
      const state = await readState(userId, getContactLinkId(userId, profile.id));
      return applyNickname(profile, { [profile.id]: state?.nickname ?? '' });
    },
  };
}
