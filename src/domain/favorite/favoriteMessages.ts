// Converts a favorite to the messages that Send to chat queues.
import { isOpenableUrl } from '../../utils/links';
import { toMediaItem } from '../media/mediaItems';
import type { FormattedText, MessageContent, MessageEntity, TextStyleName } from '../message/message';
import { MAX_ENTITY_COUNT } from '../message/messageLimits';
import { splitIntoMessages } from '../message/messageSplitting';
import type { NoteContent, SavedItem } from './favorite';
import { getBlockSource, parseNoteBlocks } from './noteBlocks';
import { parseInline } from './noteInline';
import { MAX_SHOWN_DEPTH, type NoteLine } from './noteLines';
import { listReferencedAttachments, parseNoteUrl } from './noteReferences';

export type SendableFavorite = SavedItem | (NoteContent & { kind: 'note' });

const RULE_TEXT = '―'.repeat(8);

function formatLine({ kind, content, depth, quoteDepth, label, isChecked }: NoteLine): FormattedText {
  if (kind === 'rule') return { body: RULE_TEXT };
  const marker = kind === 'todo' ? (isChecked ? '☑' : '☐') : label;
  const prefix =
    (quoteDepth > 0 ? '> ' : '') + '    '.repeat(Math.min(depth, MAX_SHOWN_DEPTH)) + (marker && `${marker} `);
  const { spans } = parseInline(content);
  /** What each UTF-16 unit of `content` becomes. */
  const pieces = content.split('');
  for (const { from, contentFrom, contentTo, to, url = '' } of spans) {
    pieces.fill('', from, parseNoteUrl(url) ? to : contentFrom).fill('', contentTo, to);
    if (
      to > contentTo &&
      content[contentTo] === ']' &&
      isOpenableUrl(url) &&
      content.slice(contentFrom, contentTo) !== url
    )
      pieces[contentTo] = ` (${url})`;
  }
  const getOffset = (index: number): number => prefix.length + pieces.slice(0, index).join('').length;
  const createEntity = (type: TextStyleName, from: number, to: number): MessageEntity => ({
    type,
    offset: getOffset(from),
    length: getOffset(to) - getOffset(from),
  });
  const entities = spans
    .slice(0, MAX_ENTITY_COUNT)
    .flatMap(({ type, contentFrom, contentTo }) =>
      type === 'link' || type === 'escape' ? [] : createEntity(type, contentFrom, contentTo),
    );
  if (kind === 'heading') entities.unshift(createEntity('bold', 0, content.length));
  return { body: prefix + pieces.join('').trimEnd(), entities };
}

/** The note as Preview shows it, without its attachments and its links to messages. */
function formatNoteText({ title, bodyMarkdown }: NoteContent): FormattedText {
  const applyStyle = (type: TextStyleName, body: string): FormattedText => ({
    body,
    entities: [{ type, offset: 0, length: body.length }],
  });
  const blocks = parseNoteBlocks(bodyMarkdown).flatMap((block) =>
    block.kind === 'code' ? applyStyle('codeBlock', getBlockSource(block)) : block.lines.map(formatLine),
  );
  const text = { body: '', entities: [] as MessageEntity[] };
  for (const { body, entities = [] } of [applyStyle('bold', title.trim()), { body: '' }, ...blocks]) {
    text.entities.push(...entities.map((entity) => ({ ...entity, offset: entity.offset + text.body.length })));
    text.body += `${body}\n`;
  }
  return text;
}

/** A note over the message limit yields several messages, and a blank one yields none. Its attachments follow its text. */
export function toMessageContents(favorite: SendableFavorite): MessageContent[] {
  if (favorite.kind === 'file')
    return [
      { kind: favorite.attachmentKind, attachment: favorite.attachment, body: favorite.caption, isForwarded: true },
    ];
  if (favorite.kind === 'message') return [{ kind: 'text', body: favorite.bodyMarkdown, isForwarded: true }];
  const texts = splitIntoMessages(formatNoteText(favorite)).map(({ body, entities }): MessageContent => ({
    kind: 'text',
    body,
    entities: entities?.slice(0, MAX_ENTITY_COUNT),
  }));
  return [
    ...texts,
    ...listReferencedAttachments(favorite).map((attachment) => ({ kind: toMediaItem(attachment).kind, attachment })),
  ];
}
