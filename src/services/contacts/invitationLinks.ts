// Reads and changes the user's links. The personal one is stored, so its QR code shows offline.
import {
  updateInvitationContract,
  type InvitationChange,
  type InvitationLink,
} from '../../domain/invitation/invitationCallables';
import type { AccountCore } from '../account/accountCore';

const STORAGE_KEY = 'personalLink';

export function readStoredPersonalLink(core: AccountCore): Promise<InvitationLink | null> {
  return core.storage.readValue<InvitationLink>(STORAGE_KEY);
}

/** A `null` `conversationId` selects the personal link. Needs a connection. */
export async function changeInvitationLink(
  core: AccountCore,
  conversationId: string | null,
  change: InvitationChange,
): Promise<InvitationLink | null> {
  const link = await core.callFunction(updateInvitationContract, { conversationId, change });
  if (!conversationId) void core.storage.writeValue(STORAGE_KEY, link);
  return link;
}
