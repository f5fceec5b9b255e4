import fc from 'fast-check';
import { buildSnippet } from '../searchSnippet';
import { parseSearchTerms } from '../searchTerms';
import { foldSearchText } from '../text';

const listMatches = (text, query) =>
  buildSnippet(text, parseSearchTerms(query)).flatMap((segment) => (segment.isMatch ? segment.text : []));

test.each([
  ['渋谷', '明日は渋谷で会議です', ['渋谷']],
  ['饭', '今天一起吃饭吗', ['饭']],
  ['ข้าว', 'กินข้าวด้วยกัน', ['ข้าว']],
  ['ข', 'กินข้าว', ['ข้']],
  ['cafe', 'CAFÉ or cafe\u0301', ['CAFÉ', 'cafe\u0301']],
  ['ＴＥＲＮ　１', 'tern 1', ['tern', '1']],
  ['ガイド', 'ﾊﾞｽｶﾞｲﾄﾞです', ['ｶﾞｲﾄﾞ']],
  ['strasse 5', 'Große Straße 5', ['Straße', '5']],
  ["rice don't", 'don’t buy rice', ['don’t', 'rice']],
  ['lodz', 'İzmir, Łódź', ['Łódź']],
  ['ΟΔΟΣ', 'οδοστρωμα', ['οδοσ']],
  ['(a.*', 'aaa (a.* b', ['(a.*']],
  ['🍳', 'the 👩🏽‍🍳 cooks', ['👩🏽‍🍳']],
  ['ข่าว', 'ข้าว', []],
  ['าง', 'ทำงาน', []],
  ['か', 'が', []],
  ['कल', 'काल', []],
  ['и', 'й', []],
])('%p in %p highlights %p', (query, text, expectedMatches) => {
  expect(listMatches(text, query)).toEqual(expectedMatches);
});

test('a snippet of a long text starts shortly before the match', () => {
  expect(buildSnippet(`${'a'.repeat(5_000)}\n\nquay${'b'.repeat(5_000)}`, ['quay'])).toEqual([
    { text: `…${'a'.repeat(18)} `, isMatch: false },
    { text: 'quay', isMatch: true },
    { text: `${'b'.repeat(60)}…`, isMatch: false },
  ]);
});

test('a snippet shows each word, however far apart they are', () => {
  expect(listMatches(`oats ${'and '.repeat(500)}rice`, 'rice oats')).toEqual(['oats', 'rice']);
});

test('every run of graphemes is found, and the first highlight contains it', () => {
  const grapheme = fc.constantFrom('a', 'É', 'e\u0301', 'ß', 'İ', 'Σ', 'ｶﾞ', 'Ａ', 'ข้', 'ทำ', '渋', '한', '👩🏽‍🍳', '+');
  const createText = (minLength) => fc.string({ unit: grapheme, minLength, maxLength: 40, size: 'max' });
  fc.assert(
    fc.property(createText(0), createText(1), createText(0), (prefix, query, suffix) => {
      expect(foldSearchText(listMatches(prefix + query + suffix, query)[0])).toContain(foldSearchText(query));
    }),
  );
});
