import { formatCallNoteTitle } from '../callText';
import { createTranslator } from '../translator';

const LONG_NAME = 'n'.repeat(40);

test.each([
  [['Bob', 'Carol'], 'Call with Bob, Carol, May 4, 2027'],
  [['Bob', LONG_NAME, LONG_NAME, 'Dan'], `Call with Bob, ${LONG_NAME} +2, May 4, 2027`],
])('titles the note of a call with %j', (names, expectedTitle) => {
  expect(formatCallNoteTitle(names, 'May 4, 2027', createTranslator().t)).toBe(expectedTitle);
});
