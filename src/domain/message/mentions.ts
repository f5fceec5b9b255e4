// Mentions: a member's @handle in the text of a group message.
import type { PublicProfile } from '../account/user';
import type { FormattedText, Message, MessageEntity } from './message';
import { MAX_ENTITY_COUNT } from './messageLimits';

/** Not in an e-mail address, a URL or a package name. */
const MENTION_PATTERN = /(?<![\w@/.=+-])[@＠](\w{3,20})(?![\w@/]|\.\w)/g;
const PARTIAL_MENTION_PATTERN = /(?<![\w@/.=+-])[@＠]([^\s@＠]{0,30})$/;

export function addMentions(content: FormattedText, members: PublicProfile[]): FormattedText {
  const { body, entities = [] } = content;
  const isInCode = (index: number): boolean =>
    entities.some(({ type, offset, length }) => type.startsWith('code') && index >= offset && index < offset + length);
  const mentions = [...body.matchAll(MENTION_PATTERN)].flatMap(({ 0: text, 1: handle, index }): MessageEntity[] => {
    const member = members.find((profile) => profile.handle === handle!.toLowerCase());
    return member && !isInCode(index)
      ? [{ type: 'mention', offset: index, length: text.length, userId: member.id }]
      : [];
  });
  return mentions.length === 0 ? content : { body, entities: [...entities, ...mentions].slice(0, MAX_ENTITY_COUNT) };
}

export function mentionsUser(message: Message, userId: string): boolean {
  const entities = ('entities' in message && message.entities) || [];
  return entities.some((entity) => entity.type === 'mention' && entity.userId === userId);
}

/** The mention that is being typed before `caret`. `start` is the index of its @. */
export function findPartialMention(text: string, caret: number): { start: number; query: string } | undefined {
  const query = PARTIAL_MENTION_PATTERN.exec(text.slice(Math.max(0, caret - 40), caret))?.[1];
  return query === undefined ? undefined : { start: caret - query.length - 1, query };
}
