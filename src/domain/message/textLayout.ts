// Arranges a message's text for display. Another user's entities may overlap or lie outside the text.
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { findLinks } from '../../utils/links';
import type { FormattedText, MessageEntity } from './message';
import { sliceFormattedText } from './messageSplitting';

export interface TextRun {
  text: string;
  entities: MessageEntity[];
  url?: string;
}

type TextBlock = { type: 'paragraph'; runs: TextRun[] } | { type: 'codeBlock'; code: string; language?: string };

function listRuns({ body, entities = [] }: FormattedText): TextRun[] {
  const links = findLinks(body);
  const edges = [
    ...entities.flatMap(({ offset, length }) => [offset, offset + length]),
    ...links.flatMap(({ start, end }) => [start, end]),
  ];
  // No run starts inside a character or a stack of marks.
  const isRunStart = (index: number): boolean => index < body.length && !/[\p{M}\udc00-\udfff]/u.test(body[index]!);
  const starts = uniq([0, ...edges.filter(isRunStart)]).sort((left, right) => left - right);
  return starts.map((start, index) => {
    const runEntities = entities.filter(({ offset, length }) => offset <= start && start < offset + length);
    const link = links.find((range) => range.start <= start && start < range.end);
    const url = runEntities.some(({ type }) => type === 'code') ? undefined : link?.url;
    return { text: body.slice(start, starts[index + 1]), entities: runEntities, url };
  });
}

export function listTextBlocks(content: FormattedText): TextBlock[] {
  const { body, entities = [] } = content;
  const blocks: TextBlock[] = [];
  let position = 0;

  function addParagraph(end: number): void {
    const text = body.slice(position, end);
    const start = position === 0 ? 0 : end - text.trimStart().length;
    const paragraph = sliceFormattedText(content, start, position + text.trimEnd().length);
    if (paragraph.body !== '') blocks.push({ type: 'paragraph', runs: listRuns(paragraph) });
  }

  for (const entity of sortBy(entities, ['offset'])) {
    if (entity.type !== 'codeBlock' || entity.offset < position || entity.offset >= body.length) continue;
    addParagraph(entity.offset);
    position = entity.offset + entity.length;
    blocks.push({ type: 'codeBlock', code: body.slice(entity.offset, position), language: entity.language });
  }
  if (position < body.length) addParagraph(body.length);
  return blocks;
}
