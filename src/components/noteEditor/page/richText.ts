// Converts pasted HTML to a note's Markdown. The HTML is parsed in an inert document, so it loads and runs nothing.
import { difference } from 'es-toolkit/array/difference';
import TurndownService from 'turndown';
import { escapeInlineSyntax } from '../../../domain/favorite/noteText';
import { isOpenableUrl } from '../../../utils/links';

const INLINE_TAGS: TurndownService.TagName[] = ['b', 'strong', 'i', 'em', 's', 'del', 'span'];
const FORMAT_SELECTOR =
  'a[href], b, strong, i, em, s, del, li, blockquote, hr, code, table, h1, h2, h3, h4, h5, h6, [style*=mso-list], span[style*=font-weight]';

function wrapLines(content: string, delimiter: string): string {
  return content.replace(/\S(?:.*\S)?/g, (text) => delimiter + text + [...delimiter].reverse().join(''));
}

/** Google Docs formats with styles alone, inside a `b` element whose weight is normal. */
function listDelimiters({ nodeName, style }: HTMLElement): string[] {
  const isBold = style.fontWeight ? /bold|[6-9]00/.test(style.fontWeight) : /^(B|STRONG|H\d)$/.test(nodeName);
  const isItalic = style.fontStyle === 'italic' || /^(I|EM)$/.test(nodeName);
  const hasStrikethrough = style.textDecoration.includes('line-through') || /^(S|DEL)$/.test(nodeName);
  return [hasStrikethrough ? '~~' : '', isBold ? '**' : '', isItalic ? '*' : ''];
}

/** Without the formats that an enclosing element already has. */
function getDelimiter(element: HTMLElement): string {
  const inheritedDelimiters: string[] = [];
  for (let parent = element.parentElement; parent; parent = parent.parentElement) {
    if (parent.matches(`${INLINE_TAGS}, h1, h2, h3, h4, h5, h6`)) inheritedDelimiters.push(...listDelimiters(parent));
  }
  return difference(listDelimiters(element), inheritedDelimiters).join('');
}

function formatItem(content: string, item: HTMLElement): string {
  const list = item.parentElement!;
  const input = item.querySelector(':scope > input[type=checkbox], :scope > :not(ul, ol) input[type=checkbox]');
  const checkedState = input ? String(input.hasAttribute('checked')) : item.getAttribute('aria-checked');
  const number = Number(list.getAttribute('start') ?? 1) + [...list.querySelectorAll(':scope > li')].indexOf(item);
  const listMarker = list.nodeName === 'OL' ? `${number}. ` : '- ';
  const marker = checkedState ? `- [${checkedState === 'true' ? 'x' : ' '}] ` : listMarker;
  return `${marker}${content.trim().replace(/\n+/g, '\n    ')}\n`;
}

function formatLink(label: string, url: string | null): string {
  if (!url || !isOpenableUrl(url)) return label;
  const encodedUrl = url.replace(/[ ()]/g, (character) => `%${character.charCodeAt(0).toString(16)}`);
  return label === url ? url : `[${label.trim().replace(/\s+/g, ' ')}](${encodedUrl})`;
}

function formatRow(content: string, row: HTMLElement): string {
  const isHeader = row.closest('table')?.querySelector('tr') === row;
  return `|${content}\n${isHeader ? `|${' --- |'.repeat(row.children.length)}\n` : ''}`;
}

/** Word writes an item as a paragraph that starts with its bullet or number. */
function formatWordItem(content: string, paragraph: HTMLElement): string {
  const level = Number(/level(\d)/.exec(paragraph.getAttribute('style')!)?.[1] ?? 1);
  const item = content.trim().replace(/^(\d+[.)])?\S*\s+/, (_match, number = '-') => `${number} `);
  return `\n${'    '.repeat(Math.max(0, level - 1))}${item}\n`;
}

const RULES: [TurndownService.Filter, (content: string, element: HTMLElement) => string][] = [
  [INLINE_TAGS, (content, element) => wrapLines(content, getDelimiter(element))],
  ['div', (content) => `\n${content}\n`],
  ['br', () => '\n'],
  ['li', formatItem],
  // Google Docs and Apple Notes nest a list beside its item, not inside it.
  [(element) => element.matches(':is(ul, ol) > :is(ul, ol)'), (content) => content.replace(/^(?=.)/gm, '    ')],
  [(element) => element.matches('p[style*=mso-list]'), formatWordItem],
  ['a', (content, link) => content && formatLink(content, link.getAttribute('href'))],
  [
    'img',
    (_content, image) =>
      formatLink(
        escapeInlineSyntax(image.getAttribute('alt') ?? ''),
        image.closest('a') ? null : image.getAttribute('src'),
      ),
  ],
  [['th', 'td'], (content) => ` ${content.trim().replace(/\s+/g, ' ').replaceAll('|', '\\|')} |`],
  ['tr', formatRow],
  [['thead', 'tbody', 'tfoot'], (content) => content],
];

/** Returns `undefined` for HTML without formatting, such as a code editor's, whose plain text is more exact. */
export function convertHtml(html: string): string | undefined {
  const { body } = new DOMParser().parseFromString(html, 'text/html');
  const isFormatted = (element: HTMLElement): boolean => element.nodeName !== 'SPAN' || getDelimiter(element) !== '';
  if (![...body.querySelectorAll<HTMLElement>(FORMAT_SELECTOR)].some(isFormatted)) return undefined;
  const converter = new TurndownService({ headingStyle: 'atx', hr: '---', codeBlockStyle: 'fenced' });
  converter.escape = escapeInlineSyntax;
  converter.remove(['script', 'style', 'title']);
  RULES.forEach(([filter, replacement], index) => converter.addRule(String(index), { filter, replacement }));
  return converter.turndown(body);
}
