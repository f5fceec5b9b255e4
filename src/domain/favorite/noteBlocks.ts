// Groups a note's lines into the rows of Preview, and bounds the tables that a short note can make it draw.
import { parseLines, splitTableCells, type LineKind, type NoteLine } from './noteLines';

const MAX_TABLE_COLUMN_COUNT = 20;
/** For all the tables of a note together. Short rows are padded, so cells cost no source text. */
const MAX_TABLE_CELL_COUNT = 2_000;

/** A table, a code block with its fences, or any other single line. */
export interface NoteBlock {
  kind: Exclude<LineKind, 'fence'>;
  lines: [NoteLine, ...NoteLine[]];
  /** A table past a limit, which is shown as its source. */
  isOversized?: boolean;
}

export function parseNoteBlocks(markdown: string): NoteBlock[] {
  const blocks: NoteBlock[] = [];
  for (const line of parseLines(markdown)) {
    const kind = line.kind === 'fence' ? 'code' : line.kind;
    const block = blocks.at(-1);
    const lastLine = block?.lines.at(-1);
    const isOpen = lastLine?.quoteDepth === line.quoteDepth && (kind === 'table' || lastLine.openFence);
    if (isOpen && block?.kind === kind) block.lines.push(line);
    else blocks.push({ kind, lines: [line] });
  }
  let totalCellCount = 0;
  for (const table of blocks.filter(({ kind }) => kind === 'table')) {
    const columnCount = splitTableCells(table.lines[0].content).length;
    const cellCount = columnCount * (table.lines.length - 1);
    table.isOversized = columnCount > MAX_TABLE_COLUMN_COUNT || totalCellCount + cellCount > MAX_TABLE_CELL_COUNT;
    if (!table.isOversized) totalCellCount += cellCount;
  }
  return blocks;
}

export function getBlockSource({ kind, lines }: NoteBlock): string {
  const contents = lines.flatMap((line) => (line.kind === 'fence' ? [] : line.content));
  return contents.map((content) => (kind === 'table' ? content.trim() : content).replaceAll('\r', ' ')).join('\n');
}
