// The emoji picker in its two positions: at the composer, and in the Reactions sheet.
import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import type { MessageReference } from '../../domain/message/message';
import { useIsSplitView } from '../../hooks/useIsSplitView';
import { useOverlays } from '../../hooks/useOverlays';
import { useWindowEvent } from '../../hooks/useWindowEvent';
import { EmojiChooser } from './EmojiChooser';

const POPOVER_WIDTH = 392;

interface EmojiPanelProps {
  onSelect(emoji: string): void;
  onClose(): void;
}

/** In the phone layout it takes the keyboard's position; beside other panes it floats above the composer. */
export function EmojiPanel({ onClose, ...props }: EmojiPanelProps): ReactNode {
  const { bevel, overlay } = usePalette();
  const { width, height } = useWindowDimensions();
  const isFloating = useIsSplitView();
  const panelRef = useRef<View & HTMLElement>(null);
  // The panel's parent is the composer.
  useWindowEvent('click', ({ target }) => panelRef.current?.parentElement?.contains(target as Node) || onClose());
  return (
    <View
      ref={panelRef}
      style={[
        { height: Math.min(isFloating ? 400 : 340, height / 2), flexShrink: 1, backgroundColor: overlay },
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
