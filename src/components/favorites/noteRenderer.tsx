// The render rules that react-native-markdown-display applies to a note.
import { Platform, StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';
import { AstRenderer, renderRules, type ASTNode, type RenderFunction } from 'react-native-markdown-display';
import { CORNER_RADIUS, FONT_FAMILY, type Palette } from '../../config/designTokens';
import type { TodoItem } from '../../domain/favorite/noteMarkdown';
import { TextLink } from '../common/TextLink';
import { ThemedText } from '../common/ThemedText';
import { NoteListItem, NoteTodoItem } from './NoteListItem';

const HEADING_VARIANTS = ['title', 'header', 'strong', 'strong', 'strong', 'strong'] as const;

/** By node type. */
export const EMPHASIS_STYLES = StyleSheet.create({
  strong: { fontFamily: FONT_FAMILY.bold, fontWeight: '700' },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
});

function getTodoItem(node: ASTNode | undefined): TodoItem | undefined {
  return (node as { sourceMeta?: TodoItem } | undefined)?.sourceMeta;
}

function getPlainText(node: ASTNode): string {
  return node.type === 'softbreak' ? ' ' : node.content || node.children.map(getPlainText).join('');
}

const renderEmphasis: RenderFunction = (node, children) => (
  <Text key={node.key} style={EMPHASIS_STYLES[node.type as keyof typeof EMPHASIS_STYLES]}>
    {children}
  </Text>
);

const renderTextGroup: RenderFunction = (node, children, [parentNode]) => {
  const headingLevel = Number(parentNode?.type.match(/^heading(\d)/)?.[1] ?? 0);
  const isDone = getTodoItem(parentNode)?.isChecked;
  return (
    <ThemedText
      key={node.key}
      selectable
      {...(headingLevel > 0 && { role: 'heading', 'aria-level': headingLevel })}
      variant={HEADING_VARIANTS[headingLevel - 1]}
      tone={isDone ? 'secondary' : 'primary'}
      style={isDone && EMPHASIS_STYLES.s}
    >
      {children}
    </ThemedText>
  );
};

function createViewRule(style: StyleProp<ViewStyle>): RenderFunction {
  return function renderView(node, children) {
    return (
      <View key={node.key} style={style}>
        {children}
      </View>
    );
  };
}

export function createNoteRenderer(palette: Palette, onToggleTodo: (lineIndex: number) => void): AstRenderer {
  const codeFill = { backgroundColor: palette.inputFill };
  const lineColor = { borderColor: palette.inputBorder };

  const renderListItem: RenderFunction = (node, children, [list]) => {
    const todo = getTodoItem(node);
    if (todo) {
      const label = node.children
        .filter(({ type }) => type === 'textgroup')
        .map(getPlainText)
        .join(' ');
      return (
        <NoteTodoItem
          key={node.key}
          label={label}
          isChecked={todo.isChecked}
          onToggle={() => onToggleTodo(todo.lineIndex)}
        >
          {children}
        </NoteTodoItem>
      );
    }
    const marker =
      list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + node.index}${node.markup}` : '•';
    return (
      <NoteListItem key={node.key} marker={marker}>
        {children}
      </NoteListItem>
    );
  };

  return new AstRenderer(
    {
      ...renderRules,
      ...Object.fromEntries(
        HEADING_VARIANTS.map((_, index) => [`heading${index + 1}`, createViewRule(styles.heading)]),
      ),
      text: (node) => node.content,
      softbreak: () => '\n',
      textgroup: renderTextGroup,
      strong: renderEmphasis,
      em: renderEmphasis,
      s: renderEmphasis,
      list_item: renderListItem,
      paragraph: createViewRule(styles.block),
      blockquote: createViewRule([styles.block, styles.quote, lineColor]),
      table: createViewRule(styles.block),
      tr: createViewRule([styles.tableRow, lineColor]),
      th: createViewRule([styles.tableCell, codeFill]),
      td: createViewRule(styles.tableCell),
      hr: (node) => <View key={node.key} role="separator" style={[styles.rule, lineColor]} />,
      link: (node, children) => (
        <TextLink key={node.key} url={node.attributes.href}>
          {children}
        </TextLink>
      ),
      code_inline: (node) => (
        <Text key={node.key} style={[styles.code, codeFill]}>
          {node.content}
        </Text>
      ),
      fence: (node) => (
        <ThemedText key={node.key} selectable style={[styles.block, styles.code, styles.codeBlock, codeFill]}>
          {node.content.replace(/\n$/, '')}
        </ThemedText>
      ),
    },
    {},
  );
}

const styles = StyleSheet.create({
  block: { marginVertical: 6 },
  heading: { marginTop: 12, marginBottom: 2 },
  rule: { marginVertical: 12, borderTopWidth: 1 },
  quote: { paddingLeft: 14, borderLeftWidth: 3 },
  code: { fontSize: 14, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  codeBlock: { padding: 12, borderRadius: CORNER_RADIUS.small },
  tableRow: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tableCell: { flex: 1, padding: 6 },
});
