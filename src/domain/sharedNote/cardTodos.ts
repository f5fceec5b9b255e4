// Ticks a to-do that was chosen in an earlier state of the body.
import { minBy } from 'es-toolkit/array/minBy';
import { createTickEdit, parseLines, type NoteLine } from '../favorite/noteLines';
import type { BodyEdit } from '../favorite/noteSource';

/** Empty if another member has removed `shownTodo`, changed its text or already toggled it. */
export function listTickEdits(bodyMarkdown: string, shownTodo: NoteLine): BodyEdit[] {
  const candidates = parseLines(bodyMarkdown).filter(
    ({ kind, content }) => kind === 'todo' && content === shownTodo.content,
  );
  const todo = minBy(candidates, ({ index }) => Math.abs(index - shownTodo.index));
  return todo?.isChecked === shownTodo.isChecked ? [createTickEdit(todo)] : [];
}
