// Turns typed markup into plain text with entities. Whatever could be arithmetic, code or a kaomoji stays as typed.
import { sortBy } from 'es-toolkit/array/sortBy';
import { findLinks } from '../../utils/links';
import type { FormattedText, MessageEntity, TextStyleName } from './message';
import { MAX_ENTITY_COUNT } from './messageLimits';

/** The markup occupies `start` to `end`, and its content `contentStart` to `contentEnd`. */
interface MarkupSpan {
  start: number;
  contentStart: number;
  contentEnd: number;
  end: number;
  types: TextStyleName[];
  language?: string;
}

const MARKER_TYPES: Record<string, TextStyleName[]> = {
  '`': ['code'],
  '*': ['italic'],
  _: ['italic'],
  __: ['italic'],
  '**': ['bold'],
  '***': ['bold', 'italic'],
  '~~': ['strikethrough'],
};

/** Thai, kana, Han and Hangul letters, which adjoin a marker without a space. */
const UNSPACED = '\\u0e01-\\u0e4e\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7af';
const UNSPACED_PATTERN = new RegExp(`^[${UNSPACED}]`);
const OPENING_CONTEXT_PATTERN = /(^|[\s—–、。，：；！？（「『\udc00-\udfff\ufe0f])[(["'“‘«¿¡]*$/;
const CLOSING_CONTEXT_PATTERN = /^[)\]"'”’».,:;!?…।]*($|[\s—–、。，：；！？）」』\ud83c-\ud83e])|^['’]s\b/;
const SHELL_COMMAND_PATTERN =
  /^\s*((\$|sudo|echo|rm|ls|cd|cp|mv|grep|chmod|tar|git|docker) |(cat|kill|find|export) [-./~*`$]|for \w+ in )/;
const CONTEXT_LENGTH = 12;

const getTextBefore = (line: string, index: number): string =>
  line.slice(Math.max(0, index - CONTEXT_LENGTH), index).replace(/[*_~]+$/, '');
const getTextAfter = (line: string, index: number): string =>
  line.slice(index, index + CONTEXT_LENGTH).replace(/^[*_~]+/, '');

/** `长*宽*高` is arithmetic and `报告_最终_版` a file name. */
const canAdjoinLetter = (marker: string): boolean => marker !== '*' && marker !== '_';

function canOpenSpan(line: string, index: number, marker: string): boolean {
  const before = getTextBefore(line, index);
  if (!/\S/.test(line.charAt(index + marker.length))) return false;
  return OPENING_CONTEXT_PATTERN.test(before) || (canAdjoinLetter(marker) && UNSPACED_PATTERN.test(before.slice(-1)));
}

function canCloseSpan(line: string, index: number, marker: string): boolean {
  const after = getTextAfter(line, index + marker.length);
  if (!/\S/.test(line.charAt(index - 1))) return false;
  return CLOSING_CONTEXT_PATTERN.test(after) || (canAdjoinLetter(marker) && UNSPACED_PATTERN.test(after));
}

function isFormatting(line: string, { start, contentStart, contentEnd, end }: MarkupSpan): boolean {
  const marker = line.slice(start, contentStart);
  const content = line.slice(contentStart, contentEnd);
  // Faces such as (`ε`) and (`･ω･´).
  if (marker === '`') return !content.includes('´') && (line[start - 1] !== '(' || /^[ -~]*?[a-z\d]/i.test(content));
  // A glob pattern, or only punctuation.
  if (/^[./\\]|[/\\]$/.test(content) || !/[\p{L}\d\u{1f000}-\u{1faff}]/u.test(content)) return false;
  if (marker === '__') return !/^\w+$/.test(content);
  // In 好的~~谢谢~~ the tildes lengthen the words.
  if (marker === '~~') return !UNSPACED_PATTERN.test(line.charAt(start - 1)) || UNSPACED_PATTERN.test(line.charAt(end));
  if (marker.length > 1) return true;
  const hasBalancedBrackets = content.split('(').length === content.split(')').length;
  const hasWord = /[a-z\d\u00c0-\u0eff\u3041-\u30fa]{2}|[\u3400-\u9fff\uac00-\ud7af]/i.test(content);
  return hasBalancedBrackets && hasWord && /^[*_~`"“¿¡@]*[\p{L}\d]/u.test(content);
}

function createSpan(start: number, contentEnd: number, marker: string): MarkupSpan {
  const { length } = marker;
  return { start, contentStart: start + length, contentEnd, end: contentEnd + length, types: MARKER_TYPES[marker]! };
}

/** Pairs each closing marker with the nearest equal opening one, so spans nest and never cross. */
function pairMarkers(line: string, pattern: RegExp, excludedRanges: { start: number; end: number }[]): MarkupSpan[] {
  const spans: MarkupSpan[] = [];
  const openIndexes = new Map<string, number>();
  for (const { 0: marker, index } of line.matchAll(pattern)) {
    if (!MARKER_TYPES[marker] || excludedRanges.some(({ start, end }) => index >= start && index < end)) continue;
    const start = openIndexes.get(marker);
    if (start !== undefined && canCloseSpan(line, index, marker)) {
      const span = createSpan(start, index, marker);
      if (isFormatting(line, span)) spans.push(span);
      for (const [openMarker, openIndex] of openIndexes) if (openIndex >= start) openIndexes.delete(openMarker);
    } else if (canOpenSpan(line, index, marker)) {
      openIndexes.set(marker, index);
    }
  }
  return spans;
}

function findInlineSpans(text: string, textOffset: number): MarkupSpan[] {
  return [...text.matchAll(/.+/g)].flatMap(({ 0: line, index }) => {
    if (!/[*_~`]/.test(line)) return [];
    const isCommand = SHELL_COMMAND_PATTERN.test(line);
    const codeSpans = isCommand ? [] : pairMarkers(line, /`+/g, []);
    const emphasisSpans = pairMarkers(line, isCommand ? /\*{2,}|~+/g : /\*+|_+|~+/g, [
      ...codeSpans,
      ...findLinks(line),
    ]);
    const offset = textOffset + index;
    return [...codeSpans, ...emphasisSpans].map(({ start, contentStart, contentEnd }) =>
      createSpan(offset + start, offset + contentEnd, line.slice(start, contentStart)),
    );
  });
}

function findCodeBlocks(text: string): MarkupSpan[] {
  return [...text.matchAll(/```(?!`)([^]+?)```(?!`)/g)].flatMap(({ 0: markup, 1: inner = '', index: start }) => {
    // The first word names a language only if the closing fence has its own line.
    const [header = '', language] = (inner.endsWith('\n') ? /^([\w+#-]{1,20})?\n(?=[^]*\S)/ : /^\n/).exec(inner) ?? [];
    const end = start + markup.length;
    const contentEnd = end - 3 - Number(inner.endsWith('\n'));
    if (inner.trim() === '') return [];
    return { start, contentStart: start + 3 + header.length, contentEnd, end, types: ['codeBlock'], language };
  });
}

export function parseMarkup(text: string): FormattedText {
  const blocks = findCodeBlocks(text);
  const inlineSpans = [...blocks, { start: text.length }].flatMap(({ start }, index) => {
    const offset = blocks[index - 1]?.end ?? 0;
    return findInlineSpans(text.slice(offset, start), offset);
  });
  // Past the limit, markers stay in the text.
  let entityCount = 0;
  const spans = sortBy([...blocks, ...inlineSpans], ['start']).filter(
    ({ types }) => (entityCount += types.length) <= MAX_ENTITY_COUNT,
  );
  if (spans.length === 0) return { body: text };

  const markers = spans
    .flatMap(({ start, contentStart, contentEnd, end }) => [
      { start, end: contentStart },
      { start: contentEnd, end },
    ])
    .sort((left, right) => left.start - right.start);
  const toBodyIndex = (index: number): number =>
    markers.reduce((result, { start, end }) => (end <= index ? result - (end - start) : result), index);
  const entities = spans.flatMap(({ contentStart, contentEnd, types, language }) => {
    const offset = toBodyIndex(contentStart);
    const length = toBodyIndex(contentEnd) - offset;
    return types.map((type): MessageEntity => ({ type, offset, length, ...(language && { language }) }));
  });
  const parts = [...markers, { start: text.length }].map(({ start }, index) =>
    text.slice(markers[index - 1]?.end, start),
  );
  return { body: parts.join(''), entities };
}
