// Who may edit a message, and the result of an edit. firestore.rules mirrors `canEditMessage`.
import { hasAttachment } from '../media/mediaItems';
import type { FormattedText, Message, MessageReference } from './message';
import { EDIT_WINDOW_MS } from './messageLimits';

export interface MessageEdit extends MessageReference, Required<FormattedText> {
  editedAt: number;
}

/** 0 for a message that was never edited. */
export function getEditTime(message: Message): number {
  return ('editedAt' in message && message.editedAt) || 0;
}

/** The text or the caption. Its body is empty if the message has neither. */
export function getFormattedText(message: Message): FormattedText {
  if (message.kind !== 'text' && !hasAttachment(message)) return { body: '' };
  return { body: message.body ?? '', entities: message.entities };
}

/** A former member can still read what precedes `lastDepartureAt`, and must receive no new content through it. */
export function canEditMessage(message: Message, userId: string, serverTime: number, lastDepartureAt = 0): boolean {
  if (message.kind !== 'text' && !hasAttachment(message)) return false;
  if (message.senderId !== userId || message.kind === 'voice' || message.isForwarded) return false;
  const { serverAt } = message;
  return serverAt === null || (serverAt > lastDepartureAt && serverTime - serverAt <= EDIT_WINDOW_MS);
}

export function applyEdit<T extends Message>(message: T, { body, entities, editedAt }: MessageEdit): T {
  const isApplicable = (message.kind === 'text' || hasAttachment(message)) && editedAt > getEditTime(message);
  return isApplicable ? { ...message, body, entities, editedAt } : message;
}
