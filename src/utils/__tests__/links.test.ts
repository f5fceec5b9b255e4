import fc from 'fast-check';
import { noteParser } from '../../domain/favorite/noteMarkdown';
import { findLinks, isOpenableUrl } from '../links';

const findLinkTexts = (text) => findLinks(text).map(({ start, end }) => text.slice(start, end));

function findNoteLinkTexts(markdown) {
  const tokens = noteParser.parse(markdown, {}).flatMap(({ children }) => children ?? []);
  return tokens.filter((_, index) => tokens[index - 1]?.type === 'link_open').map(({ content }) => content);
}

// ⟦ and ⟧ enclose the expected links.
test.each([
  '⟦https://example.com⟧。谢谢',
  '⟦https://example.com⟧.谢谢',
  '请看⟦https://example.com/a⟧，然后回复',
  '請看⟦example.com/a⟧然後回覆',
  '「⟦https://ja.wikipedia.org/wiki/東京⟧」と⟦https://ja.wikipedia.org/wiki/JR東日本⟧、⟦https://example.com/a⟧を見て',
  '⟦https://example.com/2027年报告.pdf⟧ ⟦https://example.com/?q=東京⟧ ⟦https://例え.jp/⟧',
  '⟦https://example.com/a⟧和⟦https://example.org/b⟧',
  'ดูที่⟦https://example.com⟧นะครับ ⟦https://example.com/ข่าว⟧ เว็บ⟦example.co.th⟧ครับ',
  'यह देखें ⟦https://example.com/भारत⟧। धन्यवाद',
  '¿Viste ⟦https://example.es/año⟧? ¡«⟦www.españa.example⟧»!',
  'Guarda “⟦example.it/città⟧”… e l’⟦https://example.it⟧',
  'Veja (⟦https://example.com.br/Rio_(cidade)⟧), lihat ⟦example.co.id⟧.',
  '⟦https://example.com/a⟧👍 ⟦http://localhost:8081/a_b_?x[]=1#top⟧',
  '⟦https://example.com/?to=https://example.org/a⟧ ⟦docs.rs/serde⟧ ⟦abc.com.py⟧',
  'Write to ⟦r&d@example.test⟧. 联系⟦mina@example.com⟧。',
  'run setup.py, read README.md or src/main.rs, unzip a.zip, set user.name to 3.14. Done.It works',
  'icon@2x.png react@19.2.3 ftp://example.com javascript:alert(1)',
  'https://bank.com@example.com',
  '\u202ehttps://example.com/moc.knab',
])('messages and notes find the links of %s', (markedText) => {
  const text = markedText.replace(/[⟦⟧]/g, '');
  const expectedTexts = markedText.match(/(?<=⟦).*?(?=⟧)/g) ?? [];
  expect(findLinkTexts(text)).toEqual(expectedTexts);
  expect(findNoteLinkTexts(text)).toEqual(expectedTexts);
});

test('a link in a note ends before emphasis, and is not found in code', () => {
  expect(findNoteLinkTexts('**https://a.com/x_y_z** ~~https://b.com/x~~ `https://c.com`')).toEqual([
    'https://a.com/x_y_z',
    'https://b.com/x',
  ]);
});

test('ranges are ordered, and each opens exactly the text that it covers', () => {
  const unit = fc.constantFrom('https://', 'a', '.com', 'www.', ...'/.@()。東ก ?😀');
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (text) => {
      let previousEnd = 0;
      for (const { start, end, url } of findLinks(text)) {
        expect(start).toBeGreaterThanOrEqual(previousEnd);
        expect(['', 'https://', 'mailto:'].map((scheme) => scheme + text.slice(start, end))).toContain(url);
        expect(isOpenableUrl(url)).toBe(true);
        previousEnd = end;
      }
    }),
  );
});
