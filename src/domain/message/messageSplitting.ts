// Divides a text that is over the message limit into several messages.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { trimKeepingIndent } from '../../utils/text';
import type { FormattedText } from './message';
import { MESSAGE_BODY_LIMIT } from './messageLimits';

/** The length of the first message of `text`. It ends at a line break or a space in its second half, if there is one. */
function findSplitIndex(text: string): number {
  const { maxGraphemes, maxCodeUnits } = MESSAGE_BODY_LIMIT;
  let length = 0;
  let graphemeCount = 0;
  for (const grapheme of splitGraphemes(text)) {
    if (++graphemeCount > maxGraphemes || length + grapheme.length > maxCodeUnits) {
      const boundaries = ['\n', ' '].map((separator) => text.lastIndexOf(separator, length));
      return boundaries.find((index) => index > length / 2) ?? (length || maxCodeUnits);
    }
    length += grapheme.length;
  }
  return length;
}

/** An entity that crosses `start` or `end` keeps its part inside them. */
export function sliceFormattedText({ body, entities = [] }: FormattedText, start: number, end: number): FormattedText {
  const slicedEntities = entities.flatMap((entity) => {
    const offset = Math.max(entity.offset, start);
    const length = Math.min(entity.offset + entity.length, end) - offset;
    return length > 0 ? { ...entity, offset: offset - start, length } : [];
  });
  return { body: body.slice(start, end), ...(slicedEntities.length > 0 && { entities: slicedEntities }) };
}

/** A blank text yields no message. */
export function splitIntoMessages(content: FormattedText): FormattedText[] {
  const parts: FormattedText[] = [];
  const textEnd = content.body.trimEnd().length;
  let remainder = trimKeepingIndent(content.body);
  while (remainder !== '') {
    const splitIndex = findSplitIndex(remainder);
    const start = textEnd - remainder.length;
    const { length } = remainder.slice(0, splitIndex).trimEnd();
    if (length > 0) parts.push(sliceFormattedText(content, start, start + length));
    remainder = trimKeepingIndent(remainder.slice(splitIndex).replace(/^ +/, ''));
  }
  return parts;
}
