// The periods of a conversation whose messages a user can read from the server.
import { MAX_KEY, toTimeKey, type KeyRange } from '../message/keyRanges';
import type { SystemEvent } from '../message/message';
import type { ConversationState, Membership } from './conversation';

export interface MembershipPeriod {
  joinedAt: number;
  /** `null` for the current period. The period includes this time, and so the message about the departure. */
  leftAt: number | null;
}

/** Oldest first. A device keeps `membership` after the server has deleted it. */
export function listMembershipPeriods(
  state: Omit<ConversationState, 'id'> | null | undefined,
  membership?: Pick<Membership, 'joinedAt'>,
): MembershipPeriod[] {
  if (state?.isGroupRemoved) return [];
  const { pastPeriods = {}, removedAt } = state ?? {};
  const periods = Object.entries(pastPeriods)
    .map(([joinedAt, leftAt]): MembershipPeriod => ({ joinedAt: Number(joinedAt), leftAt }))
    .sort((left, right) => left.joinedAt - right.joinedAt);
  if (membership && !removedAt && !(membership.joinedAt in pastPeriods))
    periods.push({ joinedAt: membership.joinedAt, leftAt: null });
  return periods;
}

export function getPeriodRange({ joinedAt, leftAt }: MembershipPeriod): KeyRange {
  return { start: toTimeKey(joinedAt), end: leftAt === null ? MAX_KEY : toTimeKey(leftAt + 1) };
}

/** Reconstructs a user's ended periods from a group's system messages, oldest first. */
export function derivePastPeriods(
  userId: string,
  systemMessages: { senderId: string; serverAt: number; systemEvent: SystemEvent }[],
): Pick<ConversationState, 'pastPeriods' | 'title'> {
  const pastPeriods: Record<string, number> = {};
  // `created` does not name the first members, so a departure without an earlier `added` identifies one.
  let joinedAt: number | undefined;
  let currentTitle: string | undefined;
  let title: string | undefined;
  for (const { senderId, serverAt, systemEvent } of systemMessages) {
    const isTarget = systemEvent.targetIds?.includes(userId);
    const hasLeft = systemEvent.type === 'left' ? senderId === userId : systemEvent.type === 'removed' && isTarget;
    currentTitle = systemEvent.title ?? currentTitle;
    if (systemEvent.type === 'created' || (systemEvent.type === 'added' && isTarget)) joinedAt = serverAt;
    if (!hasLeft || joinedAt === undefined) continue;
    pastPeriods[joinedAt] = serverAt;
    title = currentTitle;
    joinedAt = undefined;
  }
  return { pastPeriods, title };
}
