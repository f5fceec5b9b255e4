import fc from 'fast-check';
import { getAttachmentPath, getExportPath, getObjectName, parseObjectName } from '../filePaths';

const pathLikeText = fc
  .array(fc.oneof(fc.constantFrom('/', '..', '\\', '.', '\0'), fc.string()))
  .map((parts) => parts.join(''));

test('an attachment path is one safe segment that identifies its object', () => {
  fc.assert(
    fc.property(pathLikeText, pathLikeText, pathLikeText, (objectKey, mime, fileName) => {
      const path = getAttachmentPath({ kind: 'file', attachment: { objectKey, mime, fileName } });
      expect(path).toMatch(/^files\/[\w-]*\.\w+$/);
      expect(parseObjectName(path)).toBe(getObjectName(objectKey));
    }),
  );
});

test('an export copy stays in its directory and keeps a plain name', () => {
  fc.assert(
    fc.property(pathLikeText, (fileName) => {
      expect(getExportPath(fileName)).toMatch(/^exports\/(?!.*\.\.)[^/\\]+$/);
    }),
  );
  expect(['見積 #3 50%.pdf', '../../a.pdf'].map(getExportPath)).toEqual([
    'exports/見積 #3 50%.pdf',
    'exports/attachment.pdf',
  ]);
});
