// The first lines and the to-do progress of a note, for its card.
import type { Token } from 'markdown-it';
import { takeGraphemes } from '../../utils/text';
import { noteParser, type TodoItem } from './noteMarkdown';

const EXCERPT_LINE_COUNT = 3;
const MAX_SEGMENT_COUNT = 20;
const MAX_SEGMENT_GRAPHEME_COUNT = 300;

export interface ExcerptLine {
  /** A bullet, a number or a to-do. */
  marker?: string | TodoItem;
  segments: { text: string; isBold: boolean; isItalic: boolean; isStruck: boolean }[];
}

export interface NoteSummary {
  lines: ExcerptLine[];
  todos: TodoItem[];
}

function getItemMarker(token: Token | undefined): ExcerptLine['marker'] {
  if (token?.type !== 'list_item_open') return undefined;
  return (token.meta as TodoItem | null) ?? (token.info ? token.info + token.markup : '•');
}

function splitInlineToken(tokens: Token[], index: number): ExcerptLine[] {
  const lines: ExcerptLine[] = [{ marker: getItemMarker(tokens[index - 2]), segments: [] }];
  const depths: Record<string, number> = { strong: Number(tokens[index - 1]?.type === 'heading_open') };
  for (const { type, tag, nesting, content } of tokens[index]!.children ?? []) {
    depths[tag] = (depths[tag] ?? 0) + nesting;
    if (type === 'softbreak') lines.push({ segments: [] });
    const { segments } = lines.at(-1)!;
    if (!content || segments.length === MAX_SEGMENT_COUNT) continue;
    const text = takeGraphemes(content, MAX_SEGMENT_GRAPHEME_COUNT);
    segments.push({ text, isBold: !!depths.strong, isItalic: !!depths.em, isStruck: !!depths.s });
  }
  return lines.filter(({ segments }) => segments.length > 0);
}

export function summarizeNote(markdown: string): NoteSummary {
  const tokens = noteParser.parse(markdown, {});
  const lines: ExcerptLine[] = [];
  for (let index = 0; index < tokens.length && lines.length < EXCERPT_LINE_COUNT; index++) {
    if (tokens[index]!.type === 'inline') lines.push(...splitInlineToken(tokens, index));
  }
  return {
    lines: lines.slice(0, EXCERPT_LINE_COUNT),
    todos: tokens.flatMap(({ meta }) => (meta as TodoItem | null) ?? []),
  };
}
