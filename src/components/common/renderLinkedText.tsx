// The children of a Text that shows user text with tappable links.
import type { ReactNode } from 'react';
import { findLinks } from '../../utils/links';
import { limitClusters } from '../../utils/text';
import { TextLink } from './TextLink';

export function renderLinkedText(sourceText: string): ReactNode {
  const text = limitClusters(sourceText);
  const links = findLinks(text);
  if (links.length === 0) return text;
  const parts = links.flatMap(({ start, end, url }, index) => [
    text.slice(links[index - 1]?.end ?? 0, start),
    <TextLink key={start} url={url}>
      {text.slice(start, end)}
    </TextLink>,
  ]);
  return [...parts, text.slice(links.at(-1)!.end)];
}
