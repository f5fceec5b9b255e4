// Saved messages and notes.
import type { Attachment } from '../../types/message';
import type { AccountCore, AccountService } from '../account/accountCore';

export interface FavoriteService extends AccountService {
  /** The attachments of saved items. No clearing action removes their files. */
  listAttachments(): Promise<Attachment[]>;
}

export const createFavoriteService: (core: AccountCore) => FavoriteService = () => ({
  listAttachments: async () => [],
});
