// The full-screen viewer, which steps through the images of a conversation.
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../components/common/IconButton';
import { ModalLayer } from '../components/common/ModalLayer';
import { ThemedText } from '../components/common/ThemedText';
import { ViewerPage } from '../components/media/ViewerPage';
import { MEDIA_FILLS } from '../config/mediaTokens';
import { useAppTranslation } from '../context/TranslationContext';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useArrowKeys } from '../hooks/useArrowKeys';
import { useMediaItems } from '../hooks/useMediaItems';
import { useMediaLibrary } from '../hooks/useMediaLibrary';
import type { ScreenProps } from '../types/routes';

export function ImageViewerScreen({ navigation, route }: ScreenProps<'ImageViewer'>): ReactNode {
  const { itemId, conversationId } = route.params;
  const { t } = useAppTranslation();
  const { goBack } = useAppNavigation();
  const library = useMediaLibrary();
  const items = useMediaItems(conversationId);
  const images = items?.filter(({ kind }) => kind === 'image') ?? [];
  const index = images.findIndex(({ id }) => id === itemId);
  const isRemoved = items !== undefined && index < 0;
  useEffect(() => {
    if (isRemoved) goBack();
  }, [isRemoved, goBack]);

  function moveSelection(offset: number): void {
    const target = images[index + offset];
    if (target) navigation.setParams({ itemId: target.id });
  }
  useArrowKeys(moveSelection);

  if (!library || index < 0) return null;
  return (
    <ModalLayer label={t('chats.kinds.image')} onClose={goBack}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.screen}>
        <ViewerPage key={itemId} library={library} item={images[index]!} onClose={goBack} />
        {images.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              tone="inverse"
              label={t('media.previousImage')}
              disabled={index === 0}
              onPress={() => moveSelection(-1)}
            />
            <ThemedText variant="help" tone="inverse">
              {t('media.imagePosition', { position: index + 1, total: images.length })}
            </ThemedText>
            <IconButton
              icon="chevron-forward"
              tone="inverse"
              label={t('media.nextImage')}
              disabled={index === images.length - 1}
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
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 16, padding: 8 },
});
