import fc from 'fast-check';
import {
  displayNameSchema,
  emailSchema,
  groupTitleSchema,
  handleSchema,
  signInCodeSchema,
} from '../../domain/common/inputSchemas';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { isOpenableUrl } from '../links';
import {
  foldSearchText,
  getNameInitials,
  limitClusters,
  takeGraphemes,
  trimKeepingIndent,
  validateText,
} from '../text';

const COOK = '👩🏽‍🍳';

test('typed identifiers are trimmed, case-folded and NFKC-normalized', () => {
  expect(emailSchema.parse(' Mina@Example.TEST ')).toBe('mina@example.test');
  expect(signInCodeSchema.parse('１２３ 456')).toBe('123456');
  expect(handleSchema.parse(' ＠River_7')).toBe('river_7');
});

test.each(['ab', 'a'.repeat(21), 'river 7', 'río'])('the handle %p is invalid', (handle) => {
  expect(handleSchema.safeParse(handle).success).toBe(false);
});

test('a display name has 1 to 40 graphemes', () => {
  expect(
    [COOK.repeat(40), COOK.repeat(41), ' \u3000\n'].map((name) => displayNameSchema.safeParse(name).success),
  ).toEqual([true, false, false]);
});

test('initials and truncation keep whole graphemes', () => {
  expect(getNameInitials(`${COOK} Kitchen`)).toBe(`${COOK}K`);
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(COOK, 'a', 'ข้', '🇯🇵', 'é')),
      fc.integer({ min: 1, max: 12 }),
      (graphemes, count) => {
        expect(takeGraphemes(graphemes.join(''), count)).toBe(graphemes.slice(0, count).join(''));
      },
    ),
  );
});

test('a body that the app accepts is within the UTF-16 cap of the rules', () => {
  fc.assert(
    fc.property(fc.constantFrom('a', '😀', COOK), fc.integer({ min: 1, max: 4_100 }), (grapheme, count) => {
      const isWithinLimits = count <= 4_000 && grapheme.length * count <= 16_000;
      expect(validateText(grapheme.repeat(count), MESSAGE_BODY_LIMIT)).toBe(isWithinLimits ? 'valid' : 'tooLong');
    }),
  );
});

test('only http, https and mailto links open', () => {
  const urls = [
    'https://a.test',
    'HTTP://a.test',
    'mailto:a@b.test',
    'javascript:alert(1)',
    'file:///etc/hosts',
    'ftp://a.test',
    ' https://a.test',
  ];
  expect(urls.filter(isOpenableUrl)).toEqual(urls.slice(0, 3));
});

test.each(['๑๒๓ ๔๕๐', '१२३४५०', '١٢٣٤٥٠', '𝟭𝟮𝟯𝟰𝟱𝟬'])('the code %s is 123450', (code) => {
  expect(signInCodeSchema.parse(code)).toBe('123450');
});

test('an address may have any character of a dot-atom', () => {
  const validEmails = ['r&d@example.test', "o'neil=x/y+z@example.xn--p1ai", '\u200emina@example.test'];
  const invalidEmails = [
    'a@example',
    'a..b@example.test',
    'a.@example.test',
    'a,b@example.test',
    'a\r\nb@example.test',
  ];
  expect([...validEmails, ...invalidEmails].filter((email) => emailSchema.safeParse(email).success)).toEqual(
    validEmails,
  );
});

test.each(['\u200b', '\u3164', '\u2800 \u2060', '\u200d\ufe0f', '\u202e'])('the name %j is blank', (name) => {
  expect([displayNameSchema, groupTitleSchema].map((schema) => schema.safeParse(name).success)).toEqual([false, false]);
});

test.each(['\u0e47', '\u0301\u0316', '\u0e47\u200b', '\u0e33', '\u1100', '👩\u200d', 'क्'])(
  'a cluster of thousands of %j is shortened for display, previews and search',
  (unit) => {
    const text = `ก${unit.repeat(5_000)} end`;
    for (const result of [limitClusters(text), foldSearchText(text)]) expect(result).toMatch(/^ก.{1,32} end$/);
    expect(takeGraphemes(text, 120).length).toBeLessThan(40);
  },
);

test('real text keeps its clusters', () => {
  const text = `น้ำที่ผู้ใหญ่ดื่มเมื่อกี้ स्त्रियोंकीलक्ष्मी ཧྐྵྨླྺྼྻྂ ${COOK.repeat(9)}👩🏽‍❤️‍💋‍👨🏻🏴󠁧󠁢󠁳󠁣󠁴󠁿`;
  expect(limitClusters(text)).toBe(text);
});

test('trimming keeps the first indent of several lines', () => {
  expect([' \n    alpha\n    beta \n', '  alpha \n'].map(trimKeepingIndent)).toEqual(['    alpha\n    beta', 'alpha']);
});
