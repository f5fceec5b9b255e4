// The full-screen viewer, which steps through the photos and videos of a conversation or of Favorites.
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../components/common/IconButton';
import { ModalLayer } from '../components/common/ModalLayer';
import { MAIN_FIELD_PROPS } from '../components/common/screenFocus';
import { ThemedText } from '../components/common/ThemedText';
import { FormattedBody } from '../components/conversation/FormattedBody';
import { SwipeTrack } from '../components/media/SwipeTrack';
import { ViewerHeader } from '../components/media/ViewerHeader';
import { ViewerPage } from '../components/media/ViewerPage';
import { LAYOUT } from '../config/designTokens';
import { MEDIA_FILLS, SWIPE } from '../config/mediaTokens';
import { useAppTranslation } from '../context/TranslationContext';
import { isVisualMedia, type AttachmentMessage } from '../domain/media/mediaItems';
import { getFormattedText } from '../domain/message/messageEdits';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useMediaItems } from '../hooks/useMediaItems';
import { useMediaLibrary } from '../hooks/useMediaLibrary';
import { useViewerKeys } from '../hooks/useViewerKeys';
import type { ImageSize, MediaItem } from '../types/media';
import type { ScreenProps } from '../types/routes';

const VIDEO_CONTROLS_HEIGHT = 90;

const isMessage = (item: MediaItem): item is AttachmentMessage => 'senderId' in item;

/** An album's caption belongs to each of its pictures. */
function findCaptionMessage(message: AttachmentMessage, items: MediaItem[]): AttachmentMessage | undefined {
  if (message.body) return message;
  return items
    .filter(isMessage)
    .find(
      ({ albumId, senderId, body }) => body && albumId && albumId === message.albumId && senderId === message.senderId,
    );
}

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>): ReactNode {
  const { itemId, conversationId } = route.params;
  const { t } = useAppTranslation();
  const { goBack } = useAppNavigation();
  const library = useMediaLibrary();
  const allItems = useMediaItems(conversationId);
  const [frame, setFrame] = useState<ImageSize>();
  const [isZoomed, setIsZoomed] = useState(false);
  const items = allItems?.filter(isVisualMedia) ?? [];
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  const isRemoved = allItems !== undefined && !item;
  useEffect(() => {
    if (isRemoved) goBack();
  }, [isRemoved, goBack]);

  function moveSelection(offset: number): void {
    const target = items[index + offset];
    if (!target) return;
    setIsZoomed(false);
    navigation.setParams({ itemId: target.id });
  }
  useViewerKeys({ ArrowLeft: () => moveSelection(-1), ArrowRight: () => moveSelection(1) }, !isZoomed);

  function finishSwipe(distanceX: number, distanceY: number): void {
    if (Math.abs(distanceX) > Math.max(SWIPE.pageDistance, Math.abs(distanceY))) moveSelection(-Math.sign(distanceX));
    else if (Math.abs(distanceY) > SWIPE.closeDistance) goBack();
  }

  /** A screen underneath a call has no size. */
  function resizeFrame({ width, height }: ImageSize): void {
    if (width === 0 || (width === frame?.width && height === frame.height)) return;
    setFrame({ width, height });
    setIsZoomed(false);
  }

  if (!library || !item) return null;
  const message = isMessage(item) ? item : undefined;
  const captionMessage = message && findCaptionMessage(message, items);
  return (
    <ModalLayer label={t(item.kind === 'image' ? 'chats.kinds.image' : 'media.video')} onClose={goBack}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <ViewerHeader library={library} item={item} message={message} />
        <View
          {...MAIN_FIELD_PROPS}
          tabIndex={-1}
          testID="viewer-frame"
          style={styles.frame}
          onLayout={({ nativeEvent }) => resizeFrame(nativeEvent.layout)}
        >
          {frame && (
            <SwipeTrack
              key={frame.width}
              pageOffset={index * frame.width}
              isEnabled={!isZoomed}
              bottomInset={item.kind === 'image' ? 0 : VIDEO_CONTROLS_HEIGHT}
              onRelease={finishSwipe}
            >
              {[index - 1, index, index + 1].map(
                (pageIndex) =>
                  items[pageIndex] && (
                    <View
                      key={items[pageIndex].id}
                      testID={pageIndex === index ? 'viewer-page' : undefined}
                      aria-hidden={pageIndex !== index}
                      style={[styles.page, frame, { left: pageIndex * frame.width }]}
                    >
                      <ViewerPage
                        library={library}
                        item={items[pageIndex]}
                        frame={frame}
                        isCurrent={pageIndex === index}
                        onZoomChange={setIsZoomed}
                      />
                    </View>
                  ),
              )}
            </SwipeTrack>
          )}
        </View>
        {captionMessage && (
          <ScrollView style={styles.caption}>
            <FormattedBody
              content={getFormattedText(captionMessage)}
              tone="inverse"
              onLongPress={() => undefined}
              style={styles.captionText}
            />
          </ScrollView>
        )}
        {items.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              tone="inverse"
              label={t('media.previousImage')}
              disabled={index === 0}
              onPress={() => moveSelection(-1)}
            />
            <ThemedText variant="help" tone="inverse" aria-live="polite">
              {t('media.imagePosition', { position: index + 1, total: items.length })}
            </ThemedText>
            <IconButton
              icon="chevron-forward"
              tone="inverse"
              label={t('media.nextImage')}
              disabled={index === items.length - 1}
              onPress={() => moveSelection(1)}
            />
          </View>
        )}
      </SafeAreaView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: MEDIA_FILLS.viewer },
  frame: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', overflow: 'hidden' },
  caption: { flexGrow: 0, maxHeight: 110, maxWidth: LAYOUT.maxContentWidth, width: '100%', alignSelf: 'center' },
  captionText: { textAlign: 'center', paddingHorizontal: LAYOUT.formGutter, paddingVertical: 8 },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16, padding: 4 },
});
