// A message's text or caption with its formatting, mentions, links and code blocks.
import type { ReactNode } from 'react';
import { Platform, StyleSheet, Text, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { CODE_FONT_FAMILY, CORNER_RADIUS, FONT_STYLES, INCOMING_INSET_FILL } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { FormattedText, MessageEntity } from '../../domain/message/message';
import { listTextBlocks, type TextRun } from '../../domain/message/textLayout';
import { useCopyText } from '../../hooks/useCopyText';
import { limitClusters } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { renderLinkedText } from '../common/renderLinkedText';
import { TextLink } from '../common/TextLink';
import { ThemedText } from '../common/ThemedText';
import type { BubbleContentProps } from './bubbleContentProps';

type BubbleProps = Omit<BubbleContentProps, 'message'>;

function useInsetFill(tone: BubbleProps['tone']): { backgroundColor: string } {
  const { selectedFill } = usePalette();
  return { backgroundColor: tone === 'inverse' ? INCOMING_INSET_FILL : selectedFill };
}

function StyledRun({ text, entities, url, tone }: TextRun & Pick<BubbleProps, 'tone'>): ReactNode {
  const { userId } = useAccountClient();
  const palette = usePalette();
  const insetFill = useInsetFill(tone);
  const hasType = (type: MessageEntity['type']): boolean => entities.some((entity) => entity.type === type);
  const isOwnMention = entities.some((entity) => entity.type === 'mention' && entity.userId === userId);
  const content = (
    <Text
      style={[
        hasType('mention') && [styles.mention, tone === 'primary' && { color: palette.text.accent }],
        hasType('bold') && styles.bold,
        hasType('italic') && [styles.italic, hasType('bold') && styles.systemBold],
        hasType('code') && [styles.code, { fontSize: Math.round(14 * palette.textScale) }],
        hasType('strikethrough') && styles.strikethrough,
        (hasType('code') || isOwnMention) && [styles.inset, insetFill],
      ]}
    >
      {limitClusters(text)}
    </Text>
  );
  return url ? <TextLink url={url}>{content}</TextLink> : content;
}

function CodeBlock({
  code,
  language,
  tone,
  onLongPress,
}: BubbleProps & { code: string; language?: string }): ReactNode {
  const { t } = useAppTranslation();
  const copyText = useCopyText();
  return (
    <View testID="code-block" style={[styles.codeBlock, useInsetFill(tone)]}>
      <View style={styles.codeHeader}>
        <ThemedText variant="captionStrong" tone={tone} selectable={false}>
          {language ?? t('messages.styles.code')}
        </ThemedText>
        <IconButton
          icon="copy-outline"
          iconSize={17}
          tone={tone}
          label={t('messages.copyCode')}
          onPress={() => copyText(code)}
          onLongPress={onLongPress}
        />
      </View>
      <ThemedText variant="help" tone={tone} style={[styles.code, styles.codeLines]}>
        {code}
      </ThemedText>
    </View>
  );
}

interface FormattedBodyProps extends BubbleProps {
  content: FormattedText;
  style: StyleProp<ViewStyle & TextStyle>;
}

export function FormattedBody({ content, tone, style, onLongPress }: FormattedBodyProps): ReactNode {
  if (!content.entities?.length) {
    return (
      <ThemedText tone={tone} style={style}>
        {renderLinkedText(content.body)}
      </ThemedText>
    );
  }
  return (
    <View style={style}>
      {listTextBlocks(content).map((block, blockIndex) =>
        block.type === 'codeBlock' ? (
          <CodeBlock key={blockIndex} {...block} tone={tone} onLongPress={onLongPress} />
        ) : (
          <ThemedText key={blockIndex} tone={tone}>
            {block.runs.map((run, runIndex) => (
              <StyledRun key={runIndex} {...run} tone={tone} />
            ))}
          </ThemedText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mention: FONT_STYLES.semiBold,
  bold: FONT_STYLES.bold,
  // A phone does not slant a bundled font, so italics use the system's.
  italic: {
    fontStyle: 'italic',
    ...Platform.select({ ios: { fontFamily: 'System' }, android: { fontFamily: 'sans-serif' } }),
  },
  systemBold: { fontWeight: '700' },
  strikethrough: { textDecorationLine: 'line-through' },
  code: { fontFamily: CODE_FONT_FAMILY },
  inset: { paddingHorizontal: 3, borderRadius: 4 },
  codeBlock: { marginVertical: 4, borderRadius: CORNER_RADIUS.small },
  codeHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12, paddingLeft: 10 },
  codeLines: { paddingHorizontal: 10, paddingBottom: 10 },
});
