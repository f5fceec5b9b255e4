// The emoji picker in its two positions: at the composer, and in the Reactions sheet.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import type { MessageReference } from '../../domain/message/message';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { useOverlays } from '../../hooks/useOverlays';
import { EmojiChooser } from './EmojiChooser';

const POPOVER_WIDTH = 392;

/** In the phone layout it takes the keyboard's position; beside other panes it floats above the composer. */
export function EmojiPanel(props: { focusesSearch: boolean; onSelect(emoji: string): void }): ReactNode {
  const { bevel, overlay } = usePalette();
  const { width, height } = useWindowDimensions();
  const isFloating = useIsSplitView();
  return (
    <View
      style={[
        { height: Math.min(isFloating ? 400 : 340, height / 2), backgroundColor: overlay },
        isFloating && [styles.popover, bevel],
      ]}
    >
      <EmojiChooser {...props} width={isFloating ? POPOVER_WIDTH : width} />
    </View>
  );
}

interface ReactionPickerProps {
  message: MessageReference;
  ownEmoji: string | undefined;
  onClose(): void;
}

export function ReactionPicker({ message, ownEmoji, onClose }: ReactionPickerProps): ReactNode {
  const { messaging } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  return (
    <View style={styles.sheet}>
      <EmojiChooser
        width={Math.min(useWindowDimensions().width, POPOVER_WIDTH)}
        onSelect={(emoji) => {
          onClose();
          void runWithErrorToast(() => messaging.setReaction(message, emoji === ownEmoji ? null : emoji));
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  popover: {
    position: 'absolute',
    right: 8,
    bottom: '100%',
    width: POPOVER_WIDTH,
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS.row,
    boxShadow: BOX_SHADOW.high,
  },
  sheet: { height: 440, flexShrink: 1 },
});
