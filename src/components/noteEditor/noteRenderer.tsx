// Renders a line's content or a table with react-native-markdown-display.
import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { AstRenderer, parser, type RenderFunction } from 'react-native-markdown-display';
import { CODE_FONT_FAMILY, FONT_STYLES } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { noteParser } from '../../domain/favorite/noteMarkdown';
import { parseNoteUrl } from '../../domain/favorite/noteReferences';
import type { MessageReference } from '../../domain/message/message';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TextLink } from '../common/TextLink';
import { ThemedText } from '../common/ThemedText';

/** By node type. */
export const EMPHASIS_STYLES = StyleSheet.create({
  strong: FONT_STYLES.bold,
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
  code: { fontSize: 14, fontFamily: CODE_FONT_FAMILY },
});

function MessageLink({ conversationId, id }: MessageReference): ReactNode {
  const { t } = useAppTranslation();
  const { openMessage } = useAppNavigation();
  return (
    <ThemedText
      role="link"
      tone="accent"
      aria-label={t('favorites.openChat')}
      onPress={() => openMessage(conversationId, id)}
    >
      {' ↗\ufe0e '}
    </ThemedText>
  );
}

function InlineCode({ children }: PropsWithChildren): ReactNode {
  return <Text style={[EMPHASIS_STYLES.code, { backgroundColor: usePalette().inputFill }]}>{children}</Text>;
}

function TableCell({
  isHeader,
  textAlign,
  children,
}: PropsWithChildren<Pick<TextStyle, 'textAlign'> & { isHeader: boolean }>): ReactNode {
  const { inputFill, inputBorder } = usePalette();
  return (
    <View style={[styles.tableCell, { borderColor: inputBorder }, isHeader && { backgroundColor: inputFill }]}>
      <ThemedText selectable style={{ textAlign }}>
        {children}
      </ThemedText>
    </View>
  );
}

const renderChildren: RenderFunction = (node, children) => <Fragment key={node.index}>{children}</Fragment>;

const renderEmphasis: RenderFunction = (node, children) => (
  <Text key={node.index} style={EMPHASIS_STYLES[node.type as keyof typeof EMPHASIS_STYLES]}>
    {children}
  </Text>
);

const renderCell: RenderFunction = ({ index, type, attributes }, children) => (
  <TableCell key={index} isHeader={type === 'th'} textAlign={attributes.style?.replace('text-align:', '')}>
    {children}
  </TableCell>
);

const renderer = new AstRenderer(
  {
    ...Object.fromEntries(
      ['body', 'paragraph', 'textgroup', 'table', 'thead', 'tbody', 'unknown'].map((type) => [type, renderChildren]),
    ),
    text: (node) => node.content,
    inline: () => null,
    strong: renderEmphasis,
    em: renderEmphasis,
    s: renderEmphasis,
    code_inline: (node) => <InlineCode key={node.index}>{node.content}</InlineCode>,
    tr: (node, children) => (
      <View key={node.index} style={styles.tableRow}>
        {children}
      </View>
    ),
    th: renderCell,
    td: renderCell,
    link({ index, attributes }, children) {
      const target = parseNoteUrl(attributes.href);
      // The row shows an attachment below its text.
      if (target) return target.type === 'message' && <MessageLink key={index} {...target} />;
      return (
        <TextLink key={index} url={attributes.href}>
          {children}
        </TextLink>
      );
    },
  },
  {},
);

/** A line's content yields the children of a Text; a table yields views. */
export function renderMarkdown(source: string): ReactNode {
  // `parser` passes the node array to its callback and returns the result; its declared types differ.
  return parser(source, renderer.render as never, noteParser) as ReactNode;
}

const styles = StyleSheet.create({
  tableRow: { flexDirection: 'row' },
  tableCell: { flex: 1, padding: 6, borderBottomWidth: StyleSheet.hairlineWidth },
});
