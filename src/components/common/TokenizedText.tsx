// Splits text into plain runs and links.
import { find } from 'linkifyjs';
import type { ReactNode } from 'react';
import { TextLink } from './TextLink';

export default function TokenizedText({ text }: { text: string }): ReactNode {
  const links = find(text, { defaultProtocol: 'https' });
  const parts = links.flatMap(({ start, href, value }, index) => [
    text.slice(links[index - 1]?.end ?? 0, start),
    <TextLink key={start} url={href}>
      {value}
    </TextLink>,
  ]);
  return [...parts, text.slice(links.at(-1)?.end ?? 0)];
}
