// A message's reactions with their counts. A press adds or removes the user's own.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { UserMessage } from '../../domain/message/message';
import { countReactions } from '../../domain/message/reactions';
import { useOverlays } from '../../hooks/useOverlays';
import { PressableSurface } from '../common/PressableSurface';
import { ThemedText } from '../common/ThemedText';

const CHIP_HIT_SLOP = { top: 7, bottom: 7 };

export function ReactionChips({ message }: { message: UserMessage }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const { outgoingFill, divider, text } = usePalette();
  const { reactions = {} } = message;
  return (
    <View style={styles.chips}>
      {countReactions(reactions).map(({ emoji, count }) => {
        const isOwn = reactions[userId] === emoji;
        return (
          <PressableSurface
            key={emoji}
            role="checkbox"
            aria-checked={isOwn}
            aria-label={t('messages.reactionCount', { emoji, count })}
            hitSlop={CHIP_HIT_SLOP}
            onPress={() => runWithErrorToast(() => messaging.setReaction(message, isOwn ? null : emoji))}
            style={[styles.chip, { backgroundColor: outgoingFill, borderColor: isOwn ? text.accent : divider }]}
          >
            <ThemedText variant="label" tone={isOwn ? 'accent' : 'secondary'} selectable={false}>
              {emoji} {count}
            </ThemedText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingVertical: 4 },
  chip: {
    minWidth: LAYOUT.touchTarget,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderWidth: 1.5,
    borderRadius: CORNER_RADIUS.pill,
  },
});
