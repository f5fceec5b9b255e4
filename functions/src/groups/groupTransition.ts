// The rules of group membership, as a pure function.
import { xor } from 'es-toolkit/array';
import { AppError } from '../../../src/domain/common/errors';
import type { Conversation } from '../../../src/domain/conversation/conversation';
import { MAX_GROUP_MEMBER_COUNT, MIN_GROUP_MEMBER_COUNT } from '../../../src/domain/conversation/conversationLimits';
import type { GroupChange } from '../../../src/domain/conversation/groupCallables';
import type { SystemEvent } from '../../../src/domain/message/message';

export type GroupStatus = Pick<Conversation, 'title' | 'ownerId' | 'memberIds'>;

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

export function transitionGroup(group: GroupStatus | null, userId: string, change: GroupChange): GroupTransition {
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
    case 'add': {
      const memberIds = [...new Set([...group.memberIds, ...change.userIds])];
      checkMemberCount(memberIds.length, 0);
      const targetIds = memberIds.slice(group.memberIds.length);
      return { ...group, memberIds, events: targetIds.length > 0 ? [{ type: 'added', targetIds }] : [] };
    }
    case 'remove': {
      if (!group.memberIds.includes(change.userId)) return { ...group, events: [] };
      if (change.userId === userId) return leaveGroup(group, userId);
      const memberIds = group.memberIds.filter((memberId) => memberId !== change.userId);
      checkMemberCount(memberIds.length, MIN_GROUP_MEMBER_COUNT);
      return { ...group, memberIds, events: [{ type: 'removed', targetIds: [change.userId] }] };
    }
  }
}
