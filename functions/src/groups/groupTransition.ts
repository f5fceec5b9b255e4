// The rules of group membership, as a pure function.
import { xor } from 'es-toolkit/array';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { MAX_GROUP_MEMBER_COUNT, MIN_GROUP_MEMBER_COUNT } from '../../../src/domain/conversation/conversationLimits';
import type { GroupChange } from '../../../src/domain/conversation/groupCallables';
import { isObjectOwner } from '../../../src/domain/media/mediaLimits';
import type { SystemEvent } from '../../../src/domain/message/message';

export type GroupStatus = Pick<Conversation, 'title' | 'ownerId' | 'memberIds' | 'photoKey' | 'description'>;

/** Only the invitation functions issue `admit`, once they have checked the link or the owner's approval. */
export type GroupCommand = GroupChange | { action: 'admit'; userId: string };

export interface GroupTransition extends GroupStatus {
  /** Empty when the change has no effect, as when a request is repeated. */
  events: SystemEvent[];
}

function checkMemberCount(memberCount: number, minCount: number): void {
  if (memberCount >= minCount && memberCount <= MAX_GROUP_MEMBER_COUNT) return;
  throw new AppError(
    memberCount < minCount ? 'groups.errors.tooFew' : 'groups.errors.tooMany',
    `memberCount must be between ${MIN_GROUP_MEMBER_COUNT} and ${MAX_GROUP_MEMBER_COUNT}, received ${memberCount}`,
  );
}

function leaveGroup(group: GroupStatus, userId: string): GroupTransition {
  if (!group.memberIds.includes(userId)) return { ...group, events: [] };
  const memberIds = group.memberIds.filter((memberId) => memberId !== userId);
  const [successorId] = memberIds;
  if (group.ownerId !== userId || !successorId) return { ...group, memberIds, events: [{ type: 'left' }] };
  return {
    ...group,
    memberIds,
    ownerId: successorId,
    events: [{ type: 'left' }, { type: 'ownerChanged', targetIds: [successorId] }],
  };
}

function appendMembers(group: GroupStatus, userIds: string[]): GroupTransition {
  const memberIds = [...new Set([...group.memberIds, ...userIds])];
  checkMemberCount(memberIds.length, 0);
  const targetIds = memberIds.slice(group.memberIds.length);
  return { ...group, memberIds, events: targetIds.length > 0 ? [{ type: 'added', targetIds }] : [] };
}

export function transitionGroup(group: GroupStatus | null, userId: string, change: GroupCommand): GroupTransition {
  if (change.action === 'admit' && change.userId === userId && group) return appendMembers(group, [userId]);
  if (change.action === 'leave') return leaveGroup(group ?? { title: null, ownerId: null, memberIds: [] }, userId);
  if (change.action === 'create' && !group) {
    const memberIds = [...new Set([userId, ...change.userIds])];
    checkMemberCount(memberIds.length, MIN_GROUP_MEMBER_COUNT);
    return { title: change.title, ownerId: userId, memberIds, events: [{ type: 'created', title: change.title }] };
  }
  if (!group?.memberIds.includes(userId))
    throw new AppError('groups.errors.notMember', `userId ${userId} is not in memberIds`);
  if (group.ownerId !== userId)
    throw new AppError('groups.errors.notOwner', `${change.action} requires userId ${userId} to be ownerId`);

  switch (change.action) {
    case 'create':
      if (change.title === group.title && xor(group.memberIds, [userId, ...change.userIds]).length === 0)
        return { ...group, events: [] };
      throw new AppError('groups.errors.alreadyCreated', 'title or userIds differ from those of the existing group');
    case 'rename':
      return {
        ...group,
        title: change.title,
        events: change.title === group.title ? [] : [{ type: 'renamed', title: change.title }],
      };
    case 'setPhoto': {
      const { photoKey } = change;
      if (photoKey === (group.photoKey ?? null)) return { ...group, events: [] };
      if (photoKey && !isObjectOwner(userId, photoKey))
        throw new AppError('media.errors.notOwner', `photoKey ${photoKey} does not belong to userId ${userId}`);
      return { ...group, photoKey, events: [{ type: 'photoChanged' }] };
    }
    case 'setDescription': {
      const { description } = change;
      const isChanged = description !== (group.description ?? '');
      return { ...group, description, events: isChanged ? [{ type: 'descriptionChanged' }] : [] };
    }
    case 'transfer':
      if (change.userId === userId) return { ...group, events: [] };
      if (!group.memberIds.includes(change.userId))
        throw new AppError('groups.errors.memberMissing', `userId ${change.userId} is not in memberIds`);
      return { ...group, ownerId: change.userId, events: [{ type: 'ownerChanged', targetIds: [change.userId] }] };
    case 'add':
      return appendMembers(group, change.userIds);
    case 'admit':
      return appendMembers(group, [change.userId]);
    case 'remove': {
      if (!group.memberIds.includes(change.userId)) return { ...group, events: [] };
      if (change.userId === userId) return leaveGroup(group, userId);
      const memberIds = group.memberIds.filter((memberId) => memberId !== change.userId);
      checkMemberCount(memberIds.length, MIN_GROUP_MEMBER_COUNT);
      return { ...group, memberIds, events: [{ type: 'removed', targetIds: [change.userId] }] };
    }
  }
}
