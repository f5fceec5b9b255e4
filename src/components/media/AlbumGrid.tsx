// The photos and videos of an album. Each tile is a message, with its own menu and checkbox.
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS } from '../../config/designTokens';
import { useConversationStore } from '../../context/ConversationContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { splitIntoGridLines } from '../../domain/media/albums';
import type { AttachmentMessage } from '../../domain/media/mediaItems';
import type { Message } from '../../domain/message/message';
import { toggleSelection } from '../../stores/conversationStore';
import type { MenuItem } from '../../types/overlays';
import { formatFileName } from '../../utils/fileNames';
import { CheckMark } from '../common/CheckMark';
import { useMenuHandler } from '../common/MenuTarget';
import { PressableSurface } from '../common/PressableSurface';
import { AttachmentContent } from './AttachmentContent';
import { PICTURE_WIDTH } from './AttachmentFrame';

const TILE_GAP = 2;
const MAX_LINE_HEIGHT = 170;

export interface AlbumProps {
  messages: AttachmentMessage[];
  getTileMenuItems(message: Message): MenuItem[];
}

interface TileProps extends Pick<AlbumProps, 'getTileMenuItems'> {
  onOpenAlbumMenu(event: GestureResponderEvent): void;
}

function AlbumTile({
  message,
  getTileMenuItems,
  onOpenAlbumMenu,
}: TileProps & { message: AttachmentMessage }): ReactNode {
  const { t } = useAppTranslation();
  const { overlay } = usePalette();
  const store = useConversationStore();
  // `undefined` outside selection mode.
  const isSelected = useStore(store, ({ selectedIds }) =>
    selectedIds.length > 0 ? selectedIds.includes(message.id) : undefined,
  );
  const tileRef = useRef<View & Partial<Pick<Element, 'getBoundingClientRect'>>>(null);

  function listMenuItems(event: GestureResponderEvent): MenuItem[] {
    const items = getTileMenuItems(message);
    const albumItem: MenuItem = {
      label: t('media.wholeAlbum'),
      icon: 'albums-outline',
      onSelect: () => onOpenAlbumMenu(event),
    };
    // The destructive item stays last.
    return [...items.slice(0, -1), albumItem, ...items.slice(-1)];
  }
  const openTileMenu = useMenuHandler(listMenuItems, {
    subjectMessages: [message],
    measureSubject: () => tileRef.current?.getBoundingClientRect?.(),
  });

  function handleMenuEvent(event: GestureResponderEvent): void {
    event.stopPropagation();
    event.persist();
    openTileMenu(event);
  }

  return (
    <View ref={tileRef} testID="album-tile" {...{ onContextMenu: handleMenuEvent }} style={styles.tile}>
      <AttachmentContent message={message} layout="tile" tone="primary" onLongPress={handleMenuEvent} />
      {isSelected !== undefined && (
        <PressableSurface
          role="checkbox"
          aria-label={formatFileName(message.attachment.fileName)}
          aria-checked={isSelected}
          onPress={() => toggleSelection(store, [message.id], [])}
          style={styles.selection}
        >
          <View style={[styles.checkMark, { backgroundColor: overlay }]}>
            <CheckMark isChecked={isSelected} />
          </View>
        </PressableSurface>
      )}
    </View>
  );
}

export function AlbumGrid({ messages, ...tileProps }: AlbumProps & TileProps): ReactNode {
  return (
    <View testID="album" style={styles.grid}>
      {splitIntoGridLines(messages).map((line, index) => (
        <View
          key={index}
          style={[styles.line, { minHeight: Math.min(MAX_LINE_HEIGHT, Math.round(PICTURE_WIDTH / line.length)) }]}
        >
          {line.map((message) => (
            <AlbumTile key={message.id} message={message} {...tileProps} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    width: PICTURE_WIDTH,
    maxWidth: '100%',
    gap: TILE_GAP,
    borderRadius: CORNER_RADIUS.control,
    overflow: 'hidden',
  },
  line: { flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1 },
  selection: { position: 'absolute', inset: 0, alignItems: 'flex-end', padding: 6, backgroundColor: 'transparent' },
  checkMark: { borderRadius: 7 },
});
