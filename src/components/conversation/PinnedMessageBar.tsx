// The bar under a conversation's header. A press opens the shown pin and moves the bar to the one before it.
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { BarFontScale, usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { useQuotedMessage } from '../../hooks/useQuotedMessage';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { QuoteText } from './MessageQuote';
import { OpenMessageContext } from './openMessageContext';

interface PinnedMessageBarProps {
  conversationId: string;
  /** Oldest first, and not empty. */
  pinnedIds: string[];
  isMember: boolean;
}

export function PinnedMessageBar({ conversationId, pinnedIds, isMember }: PinnedMessageBarProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  const { requestConfirmation } = useOverlays();
  const { divider, outgoingFill } = usePalette();
  const openMessage = use(OpenMessageContext)!;
  const [position, setPosition] = useState({ pinnedIds, index: pinnedIds.length - 1 });
  const index = position.pinnedIds === pinnedIds ? position.index : pinnedIds.length - 1;
  const message = useQuotedMessage(conversationId, pinnedIds[index]!);
  const total = pinnedIds.length;

  function openPin(): void {
    if (message) openMessage(message.id);
    setPosition({ pinnedIds, index: (index + total - 1) % total });
  }

  return (
    <View style={[styles.bar, { borderBottomColor: divider, backgroundColor: outgoingFill }]}>
      <BarFontScale>
        <PressableSurface testID="pinned-bar" onPress={openPin} style={styles.pin}>
          <QuoteText
            original={message}
            tone="primary"
            getHeading={() =>
              total > 1 ? t('messages.pinPosition', { position: index + 1, total }) : t('messages.pinnedMessage')
            }
          />
        </PressableSurface>
      </BarFontScale>
      {isMember && message && (
        <IconButton
          icon="close"
          tone="secondary"
          label={t('chats.unpin')}
          onPress={() =>
            requestConfirmation({
              title: t('messages.unpinTitle'),
              body: t('messages.unpinBody'),
              confirmLabel: t('chats.unpin'),
              icon: 'pin-outline',
              isDestructive: false,
              onConfirm: () => messaging.setMessagePinned(message, false),
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingRight: 6, borderBottomWidth: 1 },
  pin: {
    flex: 1,
    flexDirection: 'row',
    paddingHorizontal: LAYOUT.listGutter,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS.small,
  },
});
