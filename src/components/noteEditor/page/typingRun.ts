// Keeps the delimiters of formatted text around its words while it is typed: never empty, and never beside a space.
import { EditorState, StateEffect, StateField, Transaction, type ChangeSpec } from '@codemirror/state';
import type { InlineFormat, InlineSpan } from '../../../domain/favorite/noteInline';
import { canOpenEmphasis } from '../../../domain/favorite/noteMarkdown';
import { getLineAt, listSpans, type EditPlanner } from './lineState';

export const DELIMITERS: Record<InlineFormat, string> = { bold: '**', italic: '*', strikethrough: '~~', code: '`' };

/** The formatted text that the caret extends. */
interface TypingRun {
  /** Outermost first. */
  delimiters: string[];
  from: number;
  /** Absent until the run has text, and so delimiters. */
  closingFrom?: number;
}

export const setTypingRun = StateEffect.define<TypingRun | null>();

export const getOpening = ({ delimiters }: Pick<TypingRun, 'delimiters'>): string => delimiters.join('');
export const getClosing = ({ delimiters }: Pick<TypingRun, 'delimiters'>): string => [...delimiters].reverse().join('');
export const getDelimiter = (state: EditorState, span: InlineSpan): string =>
  state.sliceDoc(span.from, span.contentFrom);

export function startTypingRun(delimiters: string[], from: number): StateEffect<TypingRun | null> {
  return setTypingRun.of(delimiters.length > 0 ? { delimiters, from } : null);
}

/** The formatted spans around the selection, innermost first. */
export function listEnclosingSpans(state: EditorState): InlineSpan[] {
  const { from, to } = state.selection.main;
  return listSpans(getLineAt(state)).filter(
    (span) => span.type in DELIMITERS && span.contentFrom <= from && to <= span.contentTo,
  );
}

/** The nearest offset, from `offset` in `direction`, at which `delimiter` would start emphasis and not read as a product. */
export function findOpeningOffset(state: EditorState, offset: number, delimiter: string, direction: 1 | -1): number {
  const { contentFrom, to } = getLineAt(state, offset);
  for (; delimiter.startsWith('*') && offset > contentFrom && offset < to; offset += direction) {
    const next = state.sliceDoc(offset, offset + 1);
    if (/\s/.test(next) || canOpenEmphasis(state.sliceDoc(offset - 1, offset), next, delimiter.length)) break;
  }
  return offset;
}

function findEnclosingRun(state: EditorState): TypingRun | null {
  const [innerSpan, ...outerSpans] = listEnclosingSpans(state);
  if (!innerSpan) return null;
  const spans = [innerSpan];
  for (const span of outerSpans)
    if (span.contentFrom === spans[0]!.from && span.contentTo === spans[0]!.to) spans.unshift(span);
  return {
    delimiters: spans.map((span) => getDelimiter(state, span)),
    from: spans[0]!.from,
    closingFrom: innerSpan.contentTo,
  };
}

function mapRun(run: TypingRun, { changes, newDoc, newSelection }: Transaction, isRemote: boolean): TypingRun | null {
  const closingFrom = run.closingFrom === undefined ? undefined : changes.mapPos(run.closingFrom, 1);
  const from = changes.mapPos(run.from, closingFrom === undefined ? -1 : 1);
  const hasText = (offset: number, text: string): boolean => newDoc.sliceString(offset, offset + text.length) === text;
  const isIntact =
    closingFrom === undefined ||
    (hasText(from, getOpening(run)) &&
      hasText(closingFrom, getClosing(run)) &&
      closingFrom >= from + getOpening(run).length);
  const { head } = newSelection.main;
  return isIntact && (isRemote || head >= from) && newDoc.lineAt(from).to >= Math.max(head, closingFrom ?? 0)
    ? { ...run, from, closingFrom }
    : null;
}

export const typingRunField = StateField.define<TypingRun | null>({
  create: () => null,
  update(run, transaction) {
    const effect = transaction.effects.findLast((entry) => entry.is(setTypingRun));
    if (effect) return effect.value;
    const { docChanged, startState, newSelection } = transaction;
    if (!docChanged) return newSelection.eq(startState.selection) ? run : null;
    if (transaction.annotation(Transaction.remote)) return run && mapRun(run, transaction, true);
    if (!transaction.isUserEvent('input.type') && !transaction.isUserEvent('delete')) return null;
    const currentRun = run ?? findEnclosingRun(startState);
    return currentRun && mapRun(currentRun, transaction, false);
  },
});

/** Moves the run's delimiters to the edges of its text. */
export const settleTypingRun: EditPlanner = (state) => {
  const run = state.field(typingRunField);
  if (!run) return null;
  const { from, closingFrom } = run;
  const [opening, closing] = [getOpening(run), getClosing(run)];
  const { head } = state.selection.main;
  // The delimiters are masked by spaces, so that indexes stay those of the text.
  const padding = ' '.repeat(opening.length);
  const text =
    closingFrom === undefined
      ? state.sliceDoc(from, head)
      : padding +
        state.sliceDoc(from + opening.length, closingFrom) +
        padding +
        state.sliceDoc(Math.min(head, closingFrom + closing.length), head);
  const isEmpty = text.trim() === '';
  const firstOffset = from + text.search(/\S/);
  const start =
    closingFrom === undefined && !isEmpty ? findOpeningOffset(state, firstOffset, opening, -1) : firstOffset;
  const end = from + text.trimEnd().length;

  const specs: ChangeSpec[] = [];
  function moveDelimiter(delimiter: string, offset: number | undefined, target: number): void {
    if (!isEmpty && offset !== undefined && (target === offset || target === offset + delimiter.length)) return;
    if (offset !== undefined) specs.push({ from: offset, to: offset + delimiter.length });
    if (!isEmpty) specs.push({ from: target, insert: delimiter });
  }
  moveDelimiter(opening, closingFrom === undefined ? undefined : from, start);
  moveDelimiter(closing, closingFrom, end);
  if (specs.length === 0) return null;
  const changes = state.changes(specs);
  const anchor = changes.mapPos(head, head === start ? 1 : -1);
  const effects = isEmpty
    ? startTypingRun(run.delimiters, anchor)
    : setTypingRun.of({
        ...run,
        from: changes.mapPos(start, 1) - opening.length,
        closingFrom: changes.mapPos(end, -1),
      });
  return { changes, selection: { anchor }, effects };
};

/** A change beside composed text would end the composition, so such text is settled afterwards. */
export const typingRunFilter = EditorState.transactionFilter.of((transaction) => {
  const isDeferred = transaction.isUserEvent('input.type.compose') || transaction.annotation(Transaction.remote);
  const spec = transaction.docChanged && !isDeferred && settleTypingRun(transaction.state);
  return spec ? [transaction, { ...spec, sequential: true }] : transaction;
});
