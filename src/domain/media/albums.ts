// Albums: photos and videos that are sent together, as one message each.
import { chunk } from 'es-toolkit/array/chunk';
import type { Message, MessageContent } from '../message/message';
import { hasAttachment, isVisualMedia } from './mediaItems';
import { MAX_ALBUM_SIZE } from './mediaLimits';

function splitIntoRuns<T>(items: T[], continuesRun: (run: T[], item: T) => boolean): T[][] {
  const runs: T[][] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && continuesRun(run, item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

export function getAlbumId(content: Message | MessageContent): string | undefined {
  return 'attachment' in content && isVisualMedia(content) ? content.albumId : undefined;
}

const isSameAlbum = (left: Message | MessageContent, right: Message | MessageContent): boolean =>
  getAlbumId(right) !== undefined && getAlbumId(left) === getAlbumId(right);

/** Gives each run of contents with one `albumId` a new id and its size. A single item is no album. */
export function renewAlbums(contents: MessageContent[], generateId: () => string): MessageContent[] {
  return splitIntoRuns(contents, ([first], content) => isSameAlbum(first!, content))
    .flatMap((run) => chunk(run, MAX_ALBUM_SIZE))
    .flatMap((run) => {
      const fields = run.length > 1 ? { albumId: generateId(), albumSize: run.length } : { albumId: undefined };
      return run.map((content) => ('attachment' in content ? { ...content, ...fields } : content));
    });
}

/** One row for each album and for each other message. Only the first message of a row has a caption or a quote. */
export function groupIntoRows(messages: Message[]): Message[][] {
  return splitIntoRuns(
    messages,
    (row, message) =>
      hasAttachment(message) &&
      isSameAlbum(row[0]!, message) &&
      row[0]!.senderId === message.senderId &&
      row.length < MAX_ALBUM_SIZE &&
      !message.body &&
      !message.replyToMessageId,
  );
}

/** Lines of three tiles, after the one or two wider lines that leave no gap. */
export function splitIntoGridLines<T>(items: T[]): T[][] {
  if (items.length === 3) return [items.slice(0, 1), items.slice(1)];
  const pairedCount = [0, 4, 2][items.length % 3]!;
  return [...chunk(items.slice(0, pairedCount), 2), ...chunk(items.slice(pairedCount), 3)];
}
