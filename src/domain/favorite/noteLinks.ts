// A markdown-it plugin that makes notes find links with the rule of messages.
import type MarkdownIt from 'markdown-it';
import type { StateCore } from 'markdown-it';
import { findLinkAtStart, findLinks, hasDirectionOverride, type LinkRange } from '../../utils/links';

/** What markdown-it reads of a linkify-it match. */
interface LinkMatch {
  index: number;
  lastIndex: number;
  url: string;
  text: string;
  schema: string;
}

function toLinkMatch(source: string, { start, end, url }: LinkRange): LinkMatch {
  return {
    index: start,
    lastIndex: end,
    url,
    text: source.slice(start, end),
    schema: url.slice(0, url.indexOf(':') + 1),
  };
}

/** The parser passes fragments to the rule, but an override lasts to the end of its paragraph. */
function removeReversedLinks({ tokens }: StateCore): void {
  for (const token of tokens.filter(({ content }) => hasDirectionOverride(content))) {
    token.children &&= token.children.filter(({ tag }) => tag !== 'a');
  }
}

export function applyLinkRule(parser: MarkdownIt): void {
  parser.set({ linkify: true });
  parser.core.ruler.after('linkify', 'reversed_links', removeReversedLinks);
  // A link reads as it was typed. The default decodes Punycode, which can imitate another host.
  parser.normalizeLinkText = (text) => text;
  parser.linkify.pretest = () => true;
  parser.linkify.test = (text: string) => findLinks(text).length > 0;
  parser.linkify.match = (text: string) => findLinks(text).map((link) => toLinkMatch(text, link));
  parser.linkify.matchAtStart = (text: string) => {
    const link = findLinkAtStart(text);
    return link && toLinkMatch(text, link);
  };
}
