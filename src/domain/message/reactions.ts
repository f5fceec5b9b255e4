// The reaction emoji and pure operations on reactions, shared by the app and the functions.
import type { ReactionsByUser } from './message';
import { getMessagesPath } from './messageRules';

/** firestore.rules mirrors this list. */
export const REACTION_EMOJIS =
  '👍 ❤️ 😂 😮 🙏 😢 👎 👏 🎉 🔥 💯 ✅ ❌ 👀 🤔 😍 😊 😅 😎 🥳 😭 😡 😱 😴 🤗 🤝 💪 👌 🙌 💔'.split(' ');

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

/** In the order of `REACTION_EMOJIS`, so a changed count does not reorder the result. */
export function countReactions(reactions: ReactionsByUser): { emoji: string; count: number }[] {
  const emojis = Object.values(reactions);
  return REACTION_EMOJIS.filter((emoji) => emojis.includes(emoji)).map((emoji) => ({
    emoji,
    count: emojis.filter((value) => value === emoji).length,
  }));
}
