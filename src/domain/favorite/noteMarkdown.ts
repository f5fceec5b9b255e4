// The parser of a line's content and of tables. noteLines.ts has the other block rules.
import MarkdownIt, { type StateCore } from 'markdown-it';
import { limitClusters } from '../../utils/text';
import { applyLinkRule } from './noteLinks';

export const MAX_INLINE_DEPTH = 8;

/** Whether a run of `length` asterisks or tildes between two characters starts emphasis. In `2*3` it is a product. */
export function canOpenEmphasis(previous: string, next: string, length: number): boolean {
  if (/\s/.test(next)) return false;
  if (length > 1) return !/\d\d/.test(previous + next);
  return !/[a-z\d\u00c0-\u024f)\]%]/i.test(previous) && !/[\p{L}\p{M}\p{N}]\p{N}/u.test(previous + next);
}

/** CommonMark also looks at punctuation, and so rejects `**Price:**20` and `**「重要」**です`. */
function applyEmphasisRule(parser: MarkdownIt): void {
  parser.inline.State = class extends parser.inline.State {
    scanDelims(start: number, canSplitWord: boolean) {
      const run = super.scanDelims(start, canSplitWord);
      if (!canSplitWord) return run;
      const { length } = run;
      const previous = this.src[start - 1] ?? ' ';
      const next = start + length < this.posMax ? this.src[start + length]! : ' ';
      return {
        length,
        can_open: canOpenEmphasis(previous, next, length),
        can_close: length > 1 || /\S/.test(previous),
      };
    }
  };
}

/** An image is never loaded from its address: it is a link, and a link without a label shows its address. */
function labelLinks({ tokens, Token }: StateCore): void {
  for (const parent of tokens) {
    parent.children &&= parent.children.flatMap((token, index, siblings) => {
      if (token.type !== 'link_open' || token.markup) return token;
      const previous = siblings[index - 1];
      if (previous?.type === 'text') previous.content = previous.content.replace(/!$/, '');
      if (siblings[index + 1]!.type !== 'link_close') return token;
      return [token, Object.assign(new Token('text', '', 0), { content: token.attrGet('href')! })];
    });
  }
}

/** `maxNesting` does not apply to emphasis, and the renderer recurses once per level. */
function applyRenderLimits({ tokens }: StateCore): void {
  for (const token of tokens) {
    token.children &&= token.children.filter(({ nesting, level }) => nesting === 0 || level < MAX_INLINE_DEPTH);
    for (const child of token.children ?? []) child.content = limitClusters(child.content);
  }
}

export const noteParser = new MarkdownIt('zero')
  .enable(['table', 'linkify', 'escape', 'backticks', 'strikethrough', 'emphasis', 'link', 'autolink'])
  .use(applyEmphasisRule)
  .use(applyLinkRule);
noteParser.core.ruler.before('text_join', 'link_labels', labelLinks);
noteParser.core.ruler.push('render_limits', applyRenderLimits);
