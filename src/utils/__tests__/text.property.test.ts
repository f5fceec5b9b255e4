import fc from 'fast-check';
import { displayNameSchema, emailSchema, handleSchema, signInCodeSchema } from '../../domain/common/inputSchemas';
import { MESSAGE_BODY_LIMIT } from '../../domain/message/messageLimits';
import { isOpenableUrl } from '../links';
import { getNameInitials, takeGraphemes, validateText } from '../text';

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
