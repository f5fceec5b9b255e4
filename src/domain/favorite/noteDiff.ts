// The edits that turn one body into another.
import { diffComm } from 'node-diff3';
import type { BodyEdit } from './noteSource';

export function countCommonPrefix<T>(left: T[], right: T[]): number {
  let count = 0;
  while (count < left.length && count < right.length && left[count] === right[count]) count++;
  return count;
}

/** Replaces `removedText`, at `offset`, without the code points that `insertedText` shares with it at either end. */
export function createMinimalEdit(offset: number, removedText: string, insertedText: string): BodyEdit {
  const [removed, inserted] = [[...removedText], [...insertedText]];
  const prefixCount = countCommonPrefix(removed, inserted);
  const suffixCount = countCommonPrefix(removed.slice(prefixCount).reverse(), inserted.slice(prefixCount).reverse());
  const getMiddle = (codePoints: string[]): string =>
    codePoints.slice(prefixCount, codePoints.length - suffixCount).join('');
  const from = offset + removed.slice(0, prefixCount).join('').length;
  return { from, to: from + getMiddle(removed).length, insert: getMiddle(inserted) };
}

export function diffBodies(previousBody: string, body: string): BodyEdit[] {
  if (previousBody === body) return [];
  const splitLines = (text: string): string[] => text.match(/[^\n]*\n|[^\n]+/g) ?? [];
  const edits: BodyEdit[] = [];
  let offset = 0;
  function addEdit(removedText: string, insertedText: string): void {
    if (removedText !== insertedText) edits.push(createMinimalEdit(offset, removedText, insertedText));
    offset += removedText.length;
  }
  for (const { common, buffer1, buffer2 } of diffComm(splitLines(previousBody), splitLines(body))) {
    if (common) offset += common.join('').length;
    else if (buffer1.length === buffer2.length) buffer1.forEach((line, index) => addEdit(line, buffer2[index]!));
    else addEdit(buffer1.join(''), buffer2.join(''));
  }
  return edits;
}
