// Identity and interpretation of contact links.
import { filterByQuery } from '../../utils/searchTerms';
import type { ContactLink, PublicProfile } from './user';

export type ContactRelation = 'none' | 'contact' | 'incoming' | 'outgoing' | 'blocked';

export function getContactLinkId(firstUserId: string, secondUserId: string): string {
  return [firstUserId, secondUserId].sort().join('_');
}

export function getPeerProfile(link: ContactLink, userId: string): PublicProfile {
  return link.profiles[link.requesterId === userId ? link.addresseeId : link.requesterId]!;
}

/** The tombstone of a deleted account is the only profile without a handle. */
export function isDeletedProfile(profile: PublicProfile | null | undefined): boolean {
  return profile?.handle === '';
}

/** A block by the other user alone is not shown: the link keeps the appearance that it had. */
export function getContactRelation(link: ContactLink | undefined, userId: string): ContactRelation {
  switch (link?.state) {
    case 'accepted':
      return 'contact';
    case 'pending':
      return link.requesterId === userId ? 'outgoing' : 'incoming';
    case 'blocked':
      if (link.blockerIds.includes(userId)) return 'blocked';
      return link.wasAccepted ? 'contact' : 'none';
    default:
      return 'none';
  }
}

/** `nicknames` is by user id. */
export function applyNickname(profile: PublicProfile, nicknames: Record<string, string>): PublicProfile {
  const nickname = nicknames[profile.id];
  if (!nickname || isDeletedProfile(profile)) return profile;
  return { ...profile, displayName: nickname, publicName: profile.publicName ?? profile.displayName };
}

export function getSearchableName({ displayName, publicName = '', handle }: PublicProfile): string {
  return `${displayName} ${publicName} @${handle}`;
}

export function filterProfiles(profiles: PublicProfile[], query: string): PublicProfile[] {
  return filterByQuery(profiles, query, getSearchableName);
}
