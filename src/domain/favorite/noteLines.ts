// The block structure of notes: every line has one kind. The editor, Preview and cards all read it from here.
import type { BodyEdit } from './noteSource';

export type LineKind =
  'blank' | 'text' | 'heading' | 'bullet' | 'numbered' | 'todo' | 'rule' | 'fence' | 'code' | 'table';

/** In order: quote markers, indentation, marker, content. Offsets refer to the whole body. */
export interface NoteLine {
  index: number;
  kind: LineKind;
  from: number;
  indentFrom: number;
  markerFrom: number;
  contentFrom: number;
  /** Before the line break, which is LF or CRLF. */
  to: number;
  marker: string;
  content: string;
  quoteDepth: number;
  /** The number of list items that contain the line. */
  depth: number;
  isChecked: boolean;
  /** The bullet or number to show. */
  label: string;
  /** The label is the item's position and not its typed number. */
  isCounted?: boolean;
  /** The fence of the code block that is open after this line. */
  openFence?: string;
}

export const MAX_SHOWN_DEPTH = 6;

const SPACE = '[ \\t\\u00a0\\u3000]';
const NUMBER = '\\d{1,9}[.)]';
const PREFIX_PATTERN = new RegExp(
  `^(\\ufeff?(?: {0,3}>(?: |$|(?=>+(?: |$))))*)(${SPACE}*)` +
    `(?:((?:[-*+]|${NUMBER})${SPACE}+\\[(?:${SPACE}|[xX])\\](?:${SPACE}|$))|([-*+]${SPACE})|(${NUMBER}${SPACE})|(#{1,6}${SPACE}))?`,
);
const RULE_PATTERN = /^([-*_])(?: *\1){2,}\s*$/;
const FENCE_PATTERN = /^(?:`{3,}(?=[^`]*$)|~{3,})/;
const MIN_NESTING_WIDTH = 2;

export function isListItem({ kind }: NoteLine): boolean {
  return kind === 'todo' || kind === 'bullet' || kind === 'numbered';
}

export function splitTableCells(row: string): string[] {
  const cells = row.trim().replace(/^\||(?<!\\)\|$/g, '');
  return cells.split(/(?<!\\)\|/).map((cell) => cell.trim());
}

export function isDelimiterRow(row: string): boolean {
  return row.includes('|') && splitTableCells(row).every((cell) => /^:?-+:?$/.test(cell));
}

/** A list counts up if it starts at 1 and no number skips or decreases. Any other list shows the typed numbers. */
function countItems(items: NoteLine[]): void {
  const numbers = items.map(({ marker }) => parseInt(marker, 10));
  if (numbers[0] !== 1 || numbers.some((number, index) => ![0, 1].includes(number - (numbers[index - 1] ?? 1)))) return;
  items.forEach((item, index) => {
    item.label = `${index + 1}${item.label.at(-1)}`;
    item.isCounted = true;
  });
}

function assignNumbers(lines: NoteLine[]): void {
  /** By depth. */
  const openLists: NoteLine[][] = [];
  for (const line of lines) {
    if (line.kind === 'blank') continue;
    const isNumbered = line.kind === 'numbered';
    openLists.splice(line.depth + Number(isNumbered)).forEach(countItems);
    if (isNumbered) (openLists[line.depth] ??= []).push(line);
  }
  openLists.forEach(countItems);
}

function markTableRow(line: NoteLine, previousLine: NoteLine): void {
  if (line.kind !== 'text' || line.quoteDepth !== previousLine.quoteDepth) return;
  const isHeader =
    previousLine.kind === 'text' &&
    previousLine.content.includes('|') &&
    isDelimiterRow(line.content) &&
    splitTableCells(line.content).length === splitTableCells(previousLine.content).length;
  if (isHeader || previousLine.kind === 'table') line.kind = previousLine.kind = 'table';
}

/** `itemWidths` holds the indentation of each open list item, and is updated. */
function parseLine(text: string, from: number, previousLine: NoteLine | undefined, itemWidths: number[]): NoteLine {
  const [, quotes = '', indentation = '', todo, bullet, numbered, heading] = PREFIX_PATTERN.exec(text)!;
  const quoteDepth = quotes ? quotes.split('>').length - 1 : 0;
  const remainder = text.slice(quotes.length + indentation.length);
  const fence = FENCE_PATTERN.exec(remainder)?.[0];
  const createLine = (kind: LineKind, quoteLength: number, indentLength = 0, marker = ''): NoteLine => ({
    index: previousLine ? previousLine.index + 1 : 0,
    kind,
    from,
    indentFrom: from + quoteLength,
    markerFrom: from + quoteLength + indentLength,
    contentFrom: from + quoteLength + indentLength + marker.length,
    to: from + text.length,
    marker,
    content: text.slice(quoteLength + indentLength + marker.length),
    quoteDepth: quoteLength && quoteDepth,
    depth: itemWidths.length,
    isChecked: kind === 'todo' && /x/i.test(marker),
    label: kind === 'bullet' ? '•' : kind === 'numbered' ? marker.trim() : '',
  });

  if (previousLine?.openFence && quoteDepth >= previousLine.quoteDepth) {
    const { openFence } = previousLine;
    const quoteLength = previousLine.quoteDepth && quotes.length;
    const isClosing = fence?.startsWith(openFence) && text.slice(quoteLength).trim() === fence;
    return isClosing ? createLine('fence', quoteLength) : { ...createLine('code', quoteLength), openFence };
  }
  if (quoteDepth !== previousLine?.quoteDepth) itemWidths.length = 0;
  if (remainder === '') return { ...createLine('blank', quotes.length), depth: 0 };
  const width = indentation.replace(/[\t\u3000]/g, '    ').length;
  while (itemWidths.length > 0 && width < itemWidths.at(-1)! + MIN_NESTING_WIDTH) itemWidths.pop();
  if (fence) return { ...createLine('fence', quotes.length), openFence: fence };
  if (RULE_PATTERN.test(remainder)) return createLine('rule', quotes.length);
  const marker = todo ?? bullet ?? numbered ?? heading;
  if (!marker) return createLine('text', quotes.length, itemWidths.length && indentation.length);
  const kind = todo ? 'todo' : bullet ? 'bullet' : numbered ? 'numbered' : 'heading';
  const line = createLine(kind, quotes.length, indentation.length, marker);
  if (!heading) itemWidths.push(width);
  return line;
}

export function parseLines(markdown: string): NoteLine[] {
  const lines: NoteLine[] = [];
  const itemWidths: number[] = [];
  let from = 0;
  for (const text of markdown.split('\n')) {
    const previousLine = lines.at(-1);
    const line = parseLine(text.endsWith('\r') ? text.slice(0, -1) : text, from, previousLine, itemWidths);
    if (previousLine) markTableRow(line, previousLine);
    lines.push(line);
    from += text.length + 1;
  }
  assignNumbers(lines);
  return lines;
}

/** The offset of the character between a to-do's brackets. */
export function getTickOffset({ markerFrom, marker }: NoteLine): number {
  return markerFrom + marker.indexOf('[') + 1;
}

export function createTickEdit(todo: NoteLine): BodyEdit {
  const from = getTickOffset(todo);
  return { from, to: from + 1, insert: todo.isChecked ? ' ' : 'x' };
}
