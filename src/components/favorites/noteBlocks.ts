// Splits a note into the rows of its preview: top-level blocks, and the items of top-level lists.
import type { View } from 'react-native';
import { parser, type ASTNode } from 'react-native-markdown-display';
import { noteParser } from '../../domain/favorite/noteMarkdown';

export interface NoteBlock {
  key: string;
  node: ASTNode;
  parentNodes: ASTNode[];
}

/** The library's keys differ on every parse, which would remount a to-do when it is toggled. */
function assignStableKeys(nodes: ASTNode[]): void {
  for (const node of nodes) {
    node.key = String(node.index);
    assignStableKeys(node.children);
  }
}

export function parseNoteBlocks(markdown: string): NoteBlock[] {
  // `parser` passes the node array to its callback and returns the result; its declared types differ.
  const nodes: ASTNode[] = parser(markdown, (parsedNodes) => parsedNodes as unknown as View, noteParser);
  assignStableKeys(nodes);
  return nodes.flatMap((node): NoteBlock[] =>
    node.type.endsWith('_list')
      ? node.children.map((item) => ({ key: `${node.key}/${item.key}`, node: item, parentNodes: [node] }))
      : [{ key: node.key, node, parentNodes: [] }],
  );
}
