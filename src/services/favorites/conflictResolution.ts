// Merges a conflicted copy into its note.
import { AppError } from '../../domain/common/errors';
import type { Note } from '../../domain/favorite/favorite';
import { hasSameContent, isLiveNote } from '../../domain/favorite/favoriteRules';
import { mergeTexts, mergeTitles, type LineConflict, type MergedLine } from '../../domain/favorite/threeWayMerge';
import type { FavoriteService } from './favoriteService';

/** Whether to keep the note's line (`left`) and the copy's (`right`). */
export type MergeChoice = Record<'left' | 'right', boolean>;

export interface MergePlan {
  note: Note;
  copy: Note;
  title: MergedLine;
  lines: MergedLine[];
  conflicts: LineConflict[];
}

/** The note itself if it is a conflicted copy, otherwise its newest one. */
export function findConflictedCopy({ getNote, listFavorites }: FavoriteService, noteId: string): Note | undefined {
  const note = getNote(noteId);
  return note?.isConflictedCopy
    ? note
    : listFavorites()
        .filter(isLiveNote)
        .find(({ conflict }) => conflict?.noteId === noteId);
}

function readCurrentNote(favorites: FavoriteService, id = ''): Note {
  favorites.pendingAutosaves.get(id)?.();
  const note = favorites.getNote(id);
  if (!note) throw new AppError('favorites.errors.notFound', `note ${id} does not exist`);
  return note;
}

export function planMerge(favorites: FavoriteService, copyId: string): MergePlan {
  const copy = readCurrentNote(favorites, copyId);
  const note = readCurrentNote(favorites, copy.conflict?.noteId);
  const { base } = copy.conflict!;
  const title = mergeTitles(base.title, note.title, copy.title);
  const lines = mergeTexts(base.bodyMarkdown, note.bodyMarkdown, copy.bodyMarkdown);
  return { note, copy, title, lines, conflicts: [title, ...lines].filter((line) => typeof line !== 'string') };
}

/** `choices` parallels `plan.conflicts`. The note's text becomes a version, and the copy is deleted. */
export async function applyMerge(favorites: FavoriteService, plan: MergePlan, choices: MergeChoice[]): Promise<void> {
  const { note, copy, conflicts } = plan;
  if (![note, copy].every((input) => hasSameContent(input, readCurrentNote(favorites, input.id))))
    throw new AppError('favorites.errors.mergeOutdated', `note ${note.id} or copy ${copy.id} changed after planMerge`);
  function resolveLine(line: MergedLine): string[] {
    if (typeof line === 'string') return [line];
    const choice = choices[conflicts.indexOf(line)]!;
    return (['left', 'right'] as const).flatMap((side) => (choice[side] ? (line[side] ?? []) : []));
  }
  await favorites.replaceNote(note.id, {
    title: resolveLine(plan.title).join(' / '),
    bodyMarkdown: plan.lines.flatMap(resolveLine).join('\n'),
    attachments: [note, copy].flatMap(({ attachments = [] }) => attachments),
  });
  await favorites.deleteFavorite(copy.id);
}
