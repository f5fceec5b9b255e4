// A line's content as the parser of Preview reads it: the source ranges of its markup, and the text that it shows.
import type { StateCore, Token } from 'markdown-it';
import { hasDirectionOverride } from '../../utils/links';
import { MAX_INLINE_DEPTH, noteParser } from './noteMarkdown';
import { parseNoteUrl } from './noteReferences';

export type InlineFormat = 'bold' | 'italic' | 'strikethrough' | 'code';

/** Its markers are what lies between `from` and `to` but outside the content. */
export interface InlineSpan {
  type: InlineFormat | 'link' | 'escape';
  from: number;
  contentFrom: number;
  contentTo: number;
  to: number;
  url?: string;
}

export interface TextSegment {
  text: string;
  isBold: boolean;
  isItalic: boolean;
  hasStrikethrough: boolean;
}

export interface InlineContent {
  /** A span precedes those that contain it. */
  spans: InlineSpan[];
  /** Without links to messages. */
  segments: TextSegment[];
}

const TAG_TYPES: Record<string, InlineSpan['type']> = { strong: 'bold', em: 'italic', s: 'strikethrough', a: 'link' };
const SYNTAX_PATTERN = /[\\`*_~[<]|\.[a-z]|:\/\//i;

/** Completes a `[label](url "title")` span whose content is its label. */
function closeLink(source: string, span: InlineSpan): InlineSpan {
  const { parseLinkDestination, parseLinkTitle } = noteParser.helpers;
  const skipSpaces = (index: number): number => index + source.slice(index).search(/[^ \t]|$/);
  const urlFrom = skipSpaces(span.contentTo + ']('.length);
  const urlTo = Math.max(urlFrom, parseLinkDestination(source, urlFrom, source.length).pos);
  const title = parseLinkTitle(source, skipSpaces(urlTo), source.length);
  const to = source.indexOf(')', title.ok ? title.pos : urlTo) + 1;
  return span.contentFrom < span.contentTo ? { ...span, to } : { ...span, contentFrom: urlFrom, contentTo: urlTo, to };
}

function getMarkerLength({ tag, markup }: Token): number {
  return tag === 'a' ? Number(markup !== 'linkify') : markup.length;
}

/** Tokens have no offsets, but at this stage they still cover the source exactly. */
function recordSpans({ src, tokens, env }: StateCore): void {
  const spans: InlineSpan[] | undefined = env.spans;
  if (!spans) return;
  const openSpans: Omit<InlineSpan, 'contentTo' | 'to'>[] = [];
  let offset = 0;
  tokens[0]!.children!.forEach((token, index, siblings) => {
    const { type, tag, markup, content, nesting } = token;
    const from = offset;
    if (nesting === 1) {
      offset += getMarkerLength(token);
      const isImage = tag === 'a' && !markup && src[from - 1] === '!' && siblings[index - 1]!.type === 'text';
      const url = token.attrGet('href') ?? undefined;
      openSpans.push({ type: TAG_TYPES[tag]!, from: from - Number(isImage), contentFrom: offset, url });
    } else if (nesting === -1) {
      let span = { ...openSpans.pop()!, contentTo: from, to: from + getMarkerLength(token) };
      if (tag === 'a' && !markup) span = closeLink(src, span);
      offset = span.to;
      if (openSpans.length < MAX_INLINE_DEPTH) spans.push(span);
    } else if (type === 'code_inline') {
      const contentFrom = from + markup.length;
      // The parser strips one space from each end.
      const contentTo = contentFrom + content.length + (src.startsWith(content + markup, contentFrom) ? 0 : 2);
      offset = contentTo + markup.length;
      spans.push({ type: 'code', from, contentFrom, contentTo, to: offset });
    } else if (type === 'text_special' && markup !== content) {
      offset += markup.length;
      spans.push({ type: 'escape', from, contentFrom: from + 1, contentTo: offset, to: offset });
    } else offset += content.length;
  });
}
noteParser.core.ruler.after('linkify', 'source_spans', recordSpans);

function toSegments(tokens: Token[]): TextSegment[] {
  const depths: Record<string, number> = {};
  let isHidden = false;
  return tokens.flatMap((token) => {
    const { tag, nesting, content: text } = token;
    depths[tag] = (depths[tag] ?? 0) + nesting;
    if (tag === 'a') isHidden = parseNoteUrl(token.attrGet('href'))?.type === 'message';
    return text && !isHidden
      ? { text, isBold: !!depths.strong, isItalic: !!depths.em, hasStrikethrough: !!depths.s }
      : [];
  });
}

/** Offsets refer to `content`. */
export function parseInline(content: string): InlineContent {
  if (!SYNTAX_PATTERN.test(content)) {
    return {
      spans: [],
      segments: content ? [{ text: content, isBold: false, isItalic: false, hasStrikethrough: false }] : [],
    };
  }
  const spans: InlineSpan[] = [];
  const [token] = noteParser.parseInline(content.replaceAll('\r', ' '), { spans });
  return {
    spans: hasDirectionOverride(content) ? spans.filter(({ type }) => type !== 'link') : spans,
    segments: toSegments(token!.children!),
  };
}

export function joinSegments(segments: TextSegment[]): string {
  return segments.reduce((text, segment) => text + segment.text, '').trim();
}
