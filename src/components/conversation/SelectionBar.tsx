// Takes the composer's position while messages are selected: their count, and the actions on them.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useConversationStore } from '../../context/ConversationContext';
import { BarFontScale, usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Message } from '../../domain/message/message';
import { useDismissal } from '../../hooks/useDismissal';
import { useOverlays } from '../../hooks/useOverlays';
import { IconButton } from '../common/IconButton';
import { PressableSurface } from '../common/PressableSurface';
import { useFocusRestoration } from '../common/screenFocus';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';
import { useIsNarrowWindow } from '../common/useTextScale';
import { useMessageActions } from './useMessageActions';

/** `messages` are the window's, so an action always has the current text of each selected one. */
export function SelectionBar({ messages }: { messages: Message[] }): ReactNode {
  const { t } = useAppTranslation();
  const { divider, outgoingFill } = usePalette();
  const { runWithErrorToast } = useOverlays();
  const store = useConversationStore();
  const selectedIds = new Set(useStore(store, (state) => state.selectedIds));
  const selectedMessages = messages.filter(({ id }) => selectedIds.has(id));
  const count = selectedMessages.length;
  const endSelection = (): void => store.setState({ selectedIds: [] });
  const actions = useMessageActions()(selectedMessages, endSelection);
  const hasTwoRows = useIsNarrowWindow(LAYOUT.tileRowMinWidth);
  useDismissal(true, endSelection);
  useFocusRestoration();
  useEffect(() => {
    if (count === 0) store.setState({ selectedIds: [] });
  }, [store, count]);

  return (
    <BarFontScale>
      <View testID="selection-bar" style={[styles.bar, { borderTopColor: divider, backgroundColor: outgoingFill }]}>
        <View style={styles.summary}>
          <IconButton icon="close" tone="secondary" label={t('messages.cancelSelection')} onPress={endSelection} />
          <ThemedText variant="strong" aria-live="polite">
            {t('messages.selectedCount', { total: count })}
          </ThemedText>
        </View>
        <View style={styles.actions}>
          {Object.values(actions).map(({ label, icon, isAvailable, isDestructive, onSelect }) => (
            <PressableSurface
              key={label}
              aria-label={label}
              disabled={!isAvailable}
              onPress={() => runWithErrorToast(onSelect)}
              style={[styles.action, hasTwoRows && styles.wideAction]}
            >
              <ThemedIcon name={icon} size={22} tone={isDestructive ? 'destructive' : 'accent'} />
              <ThemedText variant="caption" tone={isDestructive ? 'destructive' : 'primary'} style={styles.label}>
                {label}
              </ThemedText>
            </PressableSurface>
          ))}
        </View>
      </View>
    </BarFontScale>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingHorizontal: 6, borderTopWidth: 1 },
  summary: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  actions: { flexGrow: 1, flexShrink: 1, flexBasis: 420, flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 4 },
  action: {
    flex: 1,
    minHeight: LAYOUT.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 6,
    borderRadius: CORNER_RADIUS.small,
  },
  wideAction: { minWidth: '30%' },
  label: { maxWidth: '100%', textAlign: 'center' },
});
