// Attachments and avatars.
import type { Adapters } from '../../types/adapters';
import type { AccountCore, AccountService } from '../account/accountCore';
import type { ProfileService } from '../account/profileService';
import type { FavoriteService } from '../favorites/favoriteService';
import type { MessagingService } from '../messaging/messagingService';

export type MediaService = AccountService;

interface MediaDependencies {
  profile: ProfileService;
  messaging: MessagingService;
  favorites: FavoriteService;
}

export const createMediaService: (core: AccountCore, dependencies: MediaDependencies) => MediaService = () => ({});

export const wipeAccountFiles: (adapters: Adapters, retainedUserId: string | null) => Promise<void> = async () => {};
