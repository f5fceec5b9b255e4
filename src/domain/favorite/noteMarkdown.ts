// The Markdown dialect of notes: its parser and its to-do items.
import MarkdownIt, { type StateBlock, type StateCore } from 'markdown-it';
import cjkFriendlyPlugin from 'markdown-it-cjk-friendly';
import { applyLinkRule } from './noteLinks';
import { applyRenderLimits } from './noteRenderLimits';

/** The `meta` of a to-do's `list_item_open` token. */
export interface TodoItem {
  lineIndex: number;
  isChecked: boolean;
}

const TODO_MARKER_PATTERN = /^\[([ xX])\](?:\s+|$)/;

function markTodoItems({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    const item = tokens[index - 2];
    if (item?.type !== 'list_item_open' || tokens[index - 1]!.type !== 'paragraph_open') return;
    const match = TODO_MARKER_PATTERN.exec(token.content);
    if (!match) return;
    item.meta = { lineIndex: token.map![0], isChecked: match[1] !== ' ' } satisfies TodoItem;
    token.content = token.content.slice(match[0].length);
  });
}

/** The renderer keeps every line break, and would lay a hard break out as a block of its own. */
function normalizeLineBreaks({ tokens }: StateCore): void {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'hardbreak') token.type = 'softbreak';
  }
}

/** CommonMark would append an unindented line to the list item above it. */
function isListTerminator(state: StateBlock, lineIndex: number, _endIndex: number, isLookahead: boolean): boolean {
  return isLookahead && state.sCount[lineIndex]! < state.blkIndent;
}

// The disabled rules would load remote images, or hide or reinterpret ordinary typed text.
export const noteParser = new MarkdownIt()
  .disable(['lheading', 'code', 'reference', 'entity', 'image'])
  .use(cjkFriendlyPlugin)
  .use(applyLinkRule)
  .use(applyRenderLimits);
noteParser.block.ruler.before('paragraph', 'list_terminator', isListTerminator, { alt: ['paragraph'] });
noteParser.core.ruler.after('block', 'todo_items', markTodoItems);
noteParser.core.ruler.push('line_breaks', normalizeLineBreaks);

/** `lineIndex` is that of a `TodoItem` parsed from `markdown`. */
export function toggleTodo(markdown: string, lineIndex: number): string {
  // The separators are kept, at the odd indexes.
  return markdown
    .split(/(\r\n?|\n)/)
    .map((part, index) =>
      index === 2 * lineIndex ? part.replace(/\[[ xX]\]/, (marker) => (marker === '[ ]' ? '[x]' : '[ ]')) : part,
    )
    .join('');
}
