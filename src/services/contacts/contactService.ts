// Contact links: the synced list, handle search and state changes.
import { findUserContract, updateContactLinkContract, type ContactAction } from '../../domain/account/accountCallables';
import type { ContactLink, PublicProfile } from '../../domain/account/user';
import type { AccountCore, AccountService } from '../account/accountCore';
import { getRecordId } from '../storage/recordTable';
import { createSyncedTable, type SyncedTable } from '../sync/syncedTable';

export interface ContactService extends AccountService {
  links: SyncedTable<ContactLink>;
  findUser(handle: string): Promise<PublicProfile | null>;
  updateLink(peerId: string, action: ContactAction): Promise<void>;
}

export function createContactService(core: AccountCore): ContactService {
  const links = createSyncedTable<ContactLink>(core, {
    name: 'contactLinks',
    query: { path: 'contactLinks', filters: [['userIds', 'array-contains', core.userId]] },
    getKey: getRecordId,
  });
  return {
    links,
    loadLocalState: links.loadRecords,
    startSync: links.startSync,
    findUser: (handle) => core.callFunction(findUserContract, { handle }),
    updateLink: (peerId, action) => core.callFunction(updateContactLinkContract, { peerId, action }),
  };
}
