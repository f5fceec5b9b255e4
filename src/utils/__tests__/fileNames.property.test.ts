import fc from 'fast-check';
import { formatFileName } from '../fileNames';

test.each([
  ['invoice\u202efdp.exe', 'invoicefdp.exe'],
  [`invoice.pdf${' '.repeat(200)}.exe. `, 'invoice.pdf .exe'],
  ['invoice.pdf\n\n\n.exe', 'invoice.pdf .exe'],
  [`${'a'.repeat(240)}1234.exe`, `${'a'.repeat(17)}…1234.exe`],
  [`${'見'.repeat(80)}積.exe`, `${'見'.repeat(8)}…見積.exe`],
  ['שלום.exe', '\u200e\u2068שלום\u2069.exe'],
  ['見積 #3 50%.pdf', '見積 #3 50%.pdf'],
  ['.gitignore', '.gitignore'],
])('shows %j as %j', (fileName, expectedText) => {
  expect(formatFileName(fileName, 26)).toBe(expectedText);
});

test('any name ends with its extension, without an override or a line break', () => {
  const unit = fc.constantFrom(...'a. \n\u202e\u202d\u2067\u0301見😀ש');
  fc.assert(
    fc.property(fc.string({ unit, size: 'medium' }), (stem) => {
      expect(formatFileName(`${stem}.exe`, 26)).toMatch(/^[^\n\u202d\u202e\u2067]*\.exe$/);
    }),
  );
});
