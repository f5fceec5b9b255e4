// The contact link state machine.
import type { ContactAction } from '../../../src/domain/account/accountCallables';
import type { ContactLink } from '../../../src/domain/account/user';
import { AppError } from '../../../src/domain/common/errors';

export type LinkStatus = Pick<ContactLink, 'state' | 'requesterId' | 'addresseeId' | 'blockerIds' | 'wasAccepted'>;

/** Returns the fields that change, or `null` when `action` has no effect, as when a request is repeated. */
export function transitionLink(
  link: LinkStatus,
  userId: string,
  peerId: string,
  action: ContactAction,
): Partial<LinkStatus> | null {
  const isIncoming = link.state === 'pending' && link.addresseeId === userId;
  const isOutgoing = link.state === 'pending' && link.requesterId === userId;
  const otherBlockerIds = link.blockerIds.filter((blockerId) => blockerId !== userId);

  switch (action) {
    case 'request':
      if (link.state === 'blocked') throw new AppError('contacts.errors.cannotAdd', 'Link state is blocked');
      if (isIncoming) return { state: 'accepted', wasAccepted: true };
      return isOutgoing || link.state === 'accepted'
        ? null
        : { state: 'pending', requesterId: userId, addresseeId: peerId };
    case 'accept':
      if (isIncoming) return { state: 'accepted', wasAccepted: true };
      if (link.state === 'accepted') return null;
      throw new AppError('contacts.errors.requestGone', `accept requires an incoming request; state is ${link.state}`);
    case 'decline':
      return isIncoming ? { state: 'declined' } : null;
    case 'cancel':
      return isOutgoing ? { state: 'cancelled' } : null;
    case 'block':
      return { state: 'blocked', blockerIds: [...otherBlockerIds, userId] };
    case 'unblock':
      if (!link.blockerIds.includes(userId)) return null;
      if (otherBlockerIds.length > 0) return { blockerIds: otherBlockerIds };
      return { state: link.wasAccepted ? 'accepted' : 'cancelled', blockerIds: [] };
  }
}
