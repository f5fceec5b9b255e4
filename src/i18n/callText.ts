// The title of a call's note.
import type { TFunction } from 'i18next';
import { NOTE_TITLE_LIMIT } from '../domain/favorite/favoriteLimits';
import { exceedsLimit } from '../utils/text';

/** Names that do not fit the limit of a title are counted instead. One name always fits. */
export function formatCallNoteTitle(names: string[], date: string, t: TFunction, shownCount = names.length): string {
  const suffix = shownCount < names.length ? ` +${names.length - shownCount}` : '';
  const title = t('calls.noteTitle', {
    names: names.slice(0, shownCount).join(t('groups.nameSeparator')) + suffix,
    date,
  });
  return shownCount > 1 && exceedsLimit(title, NOTE_TITLE_LIMIT)
    ? formatCallNoteTitle(names, date, t, shownCount - 1)
    : title;
}
