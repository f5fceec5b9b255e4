// The first lines and the to-do progress of a note, for its card.
import { takeGraphemes } from '../../utils/text';
import { parseInline, type TextSegment } from './noteInline';
import { isDelimiterRow, parseLines, splitTableCells, type NoteLine } from './noteLines';

const EXCERPT_LINE_COUNT = 3;
const MAX_SEGMENT_COUNT = 20;
const MAX_SEGMENT_GRAPHEME_COUNT = 300;
/** The card has a thumbnail instead. */
const IMAGE_LINE_PATTERN = /^!\[(?:\\.|[^\\\]])*\]\(attachment:[\w-]+\)$/;

interface TodoItem {
  lineIndex: number;
  isChecked: boolean;
}

export interface ExcerptLine {
  /** A bullet, a number or a to-do. */
  marker?: string | TodoItem;
  segments: TextSegment[];
}

interface NoteSummary {
  lines: ExcerptLine[];
  todos: TodoItem[];
}

const toTodoItem = ({ index, isChecked }: NoteLine): TodoItem => ({ lineIndex: index, isChecked });

function listSegments({ kind, content }: NoteLine): TextSegment[] {
  if (kind === 'rule' || kind === 'fence' || content.trim() === '' || IMAGE_LINE_PATTERN.test(content)) return [];
  if (kind === 'code') return [{ text: content, isBold: false, isItalic: false, hasStrikethrough: false }];
  if (kind !== 'table') return parseInline(content.trim()).segments;
  return isDelimiterRow(content) ? [] : parseInline(splitTableCells(content).filter(Boolean).join(' · ')).segments;
}

export function summarizeNote(markdown: string): NoteSummary {
  const noteLines = parseLines(markdown);
  const lines: ExcerptLine[] = [];
  for (const line of noteLines) {
    const segments = listSegments(line)
      .slice(0, MAX_SEGMENT_COUNT)
      .map((segment) => ({
        ...segment,
        text: takeGraphemes(segment.text, MAX_SEGMENT_GRAPHEME_COUNT),
        isBold: segment.isBold || line.kind === 'heading',
      }));
    const marker = line.kind === 'todo' ? toTodoItem(line) : line.label || undefined;
    if (segments.length > 0 && lines.push({ marker, segments }) === EXCERPT_LINE_COUNT) break;
  }
  return { lines, todos: noteLines.filter(({ kind }) => kind === 'todo').map(toTodoItem) };
}
