// A markdown-it plugin that bounds what a short note can make the renderer draw.
import type MarkdownIt from 'markdown-it';
import type { StateBlock, StateCore } from 'markdown-it';
import { limitClusters } from '../../utils/text';

export const MAX_TABLE_COLUMN_COUNT = 20;
/** For all the tables of a note together. */
export const MAX_TABLE_CELL_COUNT = 2_000;
export const MAX_INLINE_DEPTH = 8;

function getLineText({ src, bMarks, tShift, eMarks }: StateBlock, lineIndex: number): string {
  return src.slice(bMarks[lineIndex]! + tShift[lineIndex]!, eMarks[lineIndex]);
}

function findTableEnd(state: StateBlock, startIndex: number, endIndex: number): number {
  const terminators = state.md.block.ruler.getRules('blockquote');
  const isRow = (lineIndex: number): boolean =>
    !state.isEmpty(lineIndex) &&
    state.sCount[lineIndex]! >= state.blkIndent &&
    !terminators.some((isTerminator) => isTerminator(state, lineIndex, endIndex, true));
  let lineIndex = startIndex + 2;
  while (lineIndex < endIndex && isRow(lineIndex)) lineIndex++;
  return lineIndex;
}

/** The table rule pads short rows, so cells cost no source text. A table past a limit becomes a block of its source. */
function parseOversizedTable(state: StateBlock, startIndex: number, endIndex: number): boolean {
  if (startIndex + 2 > endIndex || !getLineText(state, startIndex).includes('|')) return false;
  const delimiterRow = getLineText(state, startIndex + 1);
  const columnCount = /^[-:|\s]+$/.test(delimiterRow) && delimiterRow.match(/-+/g)?.length;
  if (!columnCount) return false;
  const tableEnd = findTableEnd(state, startIndex, endIndex);
  const cellCount = (state.env.tableCellCount ?? 0) + columnCount * (tableEnd - startIndex - 1);
  if (columnCount <= MAX_TABLE_COLUMN_COUNT && cellCount <= MAX_TABLE_CELL_COUNT) {
    state.env.tableCellCount = cellCount;
    return false;
  }
  const token = state.push('fence', 'code', 0);
  token.content = state.getLines(startIndex, tableEnd, state.blkIndent, true);
  token.map = [startIndex, tableEnd];
  state.line = tableEnd;
  return true;
}

/** `maxNesting` does not apply to emphasis, and the renderer recurses once per level. */
function flattenDeepEmphasis({ tokens }: StateCore): void {
  for (const token of tokens) {
    token.children &&= token.children.filter(({ nesting, level }) => nesting === 0 || level < MAX_INLINE_DEPTH);
  }
}

export function applyRenderLimits(parser: MarkdownIt): void {
  parser.core.ruler.after('normalize', 'cluster_limit', (state) => void (state.src = limitClusters(state.src)));
  parser.block.ruler.before('table', 'oversized_table', parseOversizedTable);
  parser.core.ruler.push('emphasis_depth', flattenDeepEmphasis);
}
