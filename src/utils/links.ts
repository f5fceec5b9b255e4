// Finds the links in user text, and decides which may be opened. Messages and notes share these rules.

export interface LinkRange {
  /** UTF-16 offsets; `end` is exclusive. */
  start: number;
  end: number;
  url: string;
}

/** A host without a scheme or `www.` needs one of these top-level domains, since hundreds of others are ordinary words. */
const BARE_DOMAINS = new Set(
  `com org net edu gov mil int info biz app dev xyz online site shop store tech blog news cloud wiki asia ae ar at au bd be
  bg bo br ca ch cl cn co cr cu cz de dk ec ee eg es eu fi fm fr gg gr gt hk hn hr hu id ie il in io ir it jp ke kh kr kz lk
  lt lu lv ly ma me mo mx my mz ng ni nl no np nz pa pe ph pk pt qa ro ru sa se sg si sk sv th tr tv tw ua uk us uy ve vn
  za`.split(/\s+/),
);
/** These are also file extensions or words, so they need a path or a second-level domain such as `com`. */
const AMBIGUOUS_DOMAIN_PATTERN = /\.([a-z]{2}|link|page|live|social)$/i;
const SECOND_LEVEL_DOMAIN_PATTERN = /\.(com?|org|net|edu|go[bv])\.[a-z]{2}$/i;

const LATIN = 'a-z\\d\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u024f';
/** Thai, kana, Han and Hangul: scripts whose words follow a link without a space. */
const UNSPACED = '\\u0e00-\\u0e7f\\u3005-\\u3007\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7af\\uff66-\\uff9f';
/** Controls, spaces, quotes, sentence punctuation outside ASCII, symbols and emoji. An en dash is common in paths. */
const DELIMITERS =
  '\\0-\\x20"<>`\\\\\\x7f-\\xbf\\u060c\\u061b-\\u061f\\u0964\\u0965\\u2000-\\u2012\\u2014-\\u2bff\\u3000-\\u3004' +
  '\\u3008-\\u3020\\ud83c-\\ud83e\\ufe00-\\ufe6f\\ufeff-\\uff0f\\uff1a-\\uff20\\uff3b-\\uff40\\uff5b-\\uff65';

const LABEL = `[${LATIN}](?:[${LATIN}_-]{0,61}[${LATIN}])?`;
const HOST = `${LABEL}(?:\\.${LABEL}){1,10}`;
const NON_ASCII = `[^${DELIMITERS}!-~]`;
const INTERNATIONAL_HOST = `(?:(?:[a-z\\d-]|${NON_ASCII}){1,63}\\.){1,10}(?:[a-z]{2,63}|${NON_ASCII}{2,63})`;
const PORT = '(?::\\d{1,5})?';
/** Captures an origin with its scheme, an e-mail address, or a bare host. Every repetition is bounded. */
const LINK_START_SOURCE =
  `(https?://(?:${HOST}|${INTERNATIONAL_HOST}|${LABEL}|\\[[\\da-f:]{2,39}\\])${PORT})` +
  `|(?<![${LATIN}_@/\\\\-]|[${LATIN}]\\.)(?:(?:mailto:)?([a-z\\d][\\w.+&'=-]{0,63}@${HOST})|(${HOST})${PORT})`;
const ANCHORED_LINK_PATTERN = new RegExp(`^(?:${LINK_START_SOURCE})`, 'i');
const PATH_PATTERN = new RegExp(`^[/?#][^${DELIMITERS}]{0,4000}`);
/** Unspaced text that follows a complete ASCII word or punctuation, and leads to no further URL syntax. */
const ADJOINING_PROSE_PATTERN = new RegExp(`^([!-~]*[a-z\\d.,;!?)])[${UNSPACED}](?!.*[/.?=&#_-][a-z\\d])`, 'i');
const TRAILING_PUNCTUATION = ".,:;!?'*~|([{";
const BRACKET_PAIRS: Record<string, string> = { ')': '(', ']': '[', '}': '{' };

export function isOpenableUrl(url: string): boolean {
  return /^(https?:\/\/|mailto:)/i.test(url);
}

/** Such text has no links, because the override would show an address reversed. */
export function hasDirectionOverride(text: string): boolean {
  return text.includes('\u202e');
}

function findUnmatchedBracket(path: string): number {
  const openBrackets: string[] = [];
  for (const { 0: bracket, index } of path.matchAll(/[()[\]{}]/g)) {
    if (!BRACKET_PAIRS[bracket]) openBrackets.push(bracket);
    else if (openBrackets.pop() !== BRACKET_PAIRS[bracket]) return index;
  }
  return path.length;
}

/** The path, query and fragment at the start of `text`, without the sentence around them. */
function matchPath(text: string): string {
  let path = PATH_PATTERN.exec(text)?.[0] ?? '';
  path = path.slice(0, findUnmatchedBracket(path)).split(/(?<=[^!-~])https?:\/\//i, 1)[0]!;
  // Titles such as /wiki/JR東日本 mix scripts.
  if (!path.startsWith('/wiki/')) path = ADJOINING_PROSE_PATTERN.exec(path)?.[1] ?? path;
  let length = path.length;
  while (length > 0 && TRAILING_PUNCTUATION.includes(path[length - 1]!)) length--;
  return path.slice(0, length);
}

function isLinkableHost(host: string, path: string): boolean {
  const topLevelDomain = host.slice(host.lastIndexOf('.') + 1);
  // `Done.It works` lacks a space.
  if (/^[A-Z][a-z]$/.test(topLevelDomain)) return false;
  if (BARE_DOMAINS.has(topLevelDomain.toLowerCase()) || /^www\..+\.[a-z]{2,}$/i.test(host)) return true;
  return SECOND_LEVEL_DOMAIN_PATTERN.test(host) || (path.startsWith('/') && AMBIGUOUS_DOMAIN_PATTERN.test(host));
}

function resolveLink({ 0: head, 1: origin, 2: email, 3: host, index, input }: RegExpExecArray): LinkRange | null {
  const headEnd = index + head.length;
  if (email) {
    // `icon@2x.png` and `react@19.2.3` are not addresses.
    return /@(?!\dx\.).*\.[a-z]{2,}$/i.test(email) ? { start: index, end: headEnd, url: `mailto:${email}` } : null;
  }
  const remainder = input.slice(headEnd);
  // In `https://bank.com@example.com`, the first name is not the host.
  if (/^(:[\w.%-]{0,64})?@/.test(remainder)) return null;
  const path = matchPath(remainder);
  if (host && !isLinkableHost(host, path)) return null;
  return { start: index, end: headEnd + path.length, url: `${origin ? '' : 'https://'}${head}${path}` };
}

/** For a parser that visits each position: it does not search the rest of `text`. */
export function findLinkAtStart(text: string): LinkRange | null {
  const match = ANCHORED_LINK_PATTERN.exec(text);
  return match && resolveLink(match);
}

/** In order and without overlap. */
export function findLinks(text: string): LinkRange[] {
  const links: LinkRange[] = [];
  if (!/\.[a-z]|:\/\//i.test(text) || hasDirectionOverride(text)) return links;
  const pattern = new RegExp(LINK_START_SOURCE, 'gi');
  for (let match; (match = pattern.exec(text));) {
    const link = resolveLink(match);
    if (!link) continue;
    links.push(link);
    pattern.lastIndex = link.end;
  }
  return links;
}
