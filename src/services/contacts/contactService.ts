// Contact links: the synced list, handle search and state changes.
import { findUserContract, updateContactLinkContract, type ContactAction } from '../../domain/account/accountCallables';
import type { ContactLink, PublicProfile } from '../../domain/account/user';
import { SYNCED_COLLECTIONS } from '../../domain/sync/syncedCollections';
import type { SyncedRecordView } from '../../stores/recordStore';
import type { AccountCore, AccountService } from '../account/accountCore';
import { createSyncedTable } from '../sync/syncedTable';

export interface ContactService extends AccountService {
  links: SyncedRecordView<ContactLink>;
  /** Fetches one link ahead of the first sync. */
  fetchMissingLink(linkId: string): Promise<void>;
  findUser(handle: string): Promise<PublicProfile | null>;
  updateLink(peerId: string, action: ContactAction): Promise<void>;
}

export function createContactService(core: AccountCore): ContactService {
  const links = createSyncedTable(core, SYNCED_COLLECTIONS.contactLinks);
  return {
    links,
    fetchMissingLink: (linkId) => links.fetchMissingRecord(linkId, `contactLinks/${linkId}`),
    findUser: (handle) => core.callFunction(findUserContract, { handle }),
    updateLink: (peerId, action) => core.callFunction(updateContactLinkContract, { peerId, action }),
  };
}
