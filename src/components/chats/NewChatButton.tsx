// Opens the New chat sheet. It floats above the list in the phone layout, and is in the header beside other panes.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { IconCircle } from '../common/IconCircle';
import { PressableSurface } from '../common/PressableSurface';
import { NewChatChoices } from './NewChatChoices';

export function NewChatButton({ isFloating }: { isFloating?: boolean }): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const title = t('chats.newChat');
  return (
    <PressableSurface
      aria-label={title}
      onPress={() => openSheet({ title, renderContent: (closeSheet) => <NewChatChoices onClose={closeSheet} /> })}
      style={[styles.button, isFloating && styles.floating]}
    >
      <IconCircle icon="add" size={isFloating ? 56 : LAYOUT.touchTarget} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CORNER_RADIUS.pill, boxShadow: BOX_SHADOW.medium },
  floating: { position: 'absolute', right: LAYOUT.formGutter, bottom: 12 },
});
