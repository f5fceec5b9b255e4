// The reaction emoji and pure operations on reactions, shared by the app and the functions.
import { countBy } from 'es-toolkit/array/countBy';
import { union } from 'es-toolkit/array/union';
import type { ReactionsByUser } from './message';
import { getMessagesPath } from './messageRules';

/** The message menu offers these. Any emoji can be a reaction. */
export const QUICK_REACTIONS = ['👍', '❤️', '😂', '😮', '🙏'];

export function getReactionPath(conversationId: string, messageId: string, userId: string): string {
  return `${getMessagesPath(conversationId)}/${messageId}/reactions/${userId}`;
}

/** A `null` `emoji` removes the user's reaction. Returns `undefined` when no reaction remains. */
export function applyReaction(
  reactions: ReactionsByUser | undefined,
  userId: string,
  emoji: string | null,
): ReactionsByUser | undefined {
  if (emoji) return { ...reactions, [userId]: emoji };
  const { [userId]: removedEmoji, ...otherReactions } = reactions ?? {};
  return Object.keys(otherReactions).length > 0 ? otherReactions : undefined;
}

/** The order depends only on the emoji, so a changed count does not reorder the result. */
export function countReactions(reactions: ReactionsByUser): { emoji: string; count: number }[] {
  const counts = countBy(Object.values(reactions), String);
  return union(QUICK_REACTIONS, Object.keys(counts).sort()).flatMap((emoji) =>
    counts[emoji] ? { emoji, count: counts[emoji] } : [],
  );
}
