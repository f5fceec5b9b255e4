// The members who match a partly typed @mention, above the composer.
import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { PublicProfile } from '../../domain/account/user';
import { PressableSurface } from '../common/PressableSurface';
import { ProfileAvatar } from '../common/ProfileAvatar';
import { ThemedText } from '../common/ThemedText';

const ROW_HEIGHT = 46;
const VISIBLE_ROW_COUNT = 4.5;

interface MentionSuggestionsProps {
  members: PublicProfile[];
  activeIndex: number;
  onSelect(member: PublicProfile): void;
}

export function MentionSuggestions({ members, activeIndex, onSelect }: MentionSuggestionsProps): ReactNode {
  const { t } = useAppTranslation();
  const { bevel, overlay, selectedFill } = usePalette();
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: Math.max(0, activeIndex - 2) * ROW_HEIGHT, animated: false });
  }, [activeIndex]);
  return (
    <ScrollView
      ref={scrollRef}
      role="menu"
      aria-label={t('messages.mentionSuggestions')}
      keyboardShouldPersistTaps="always"
      style={[styles.list, bevel, { backgroundColor: overlay }]}
    >
      {members.map((member, index) => (
        <PressableSurface
          key={member.id}
          role="menuitem"
          aria-label={`${member.displayName} @${member.handle}`}
          onPress={() => onSelect(member)}
          style={[styles.row, index === activeIndex && { backgroundColor: selectedFill }]}
        >
          <ProfileAvatar profile={member} size={32} />
          <ThemedText variant="label" numberOfLines={1} style={styles.name}>
            {member.displayName}
          </ThemedText>
          <ThemedText variant="detail" tone="secondary" numberOfLines={1} style={styles.name}>
            @{member.handle}
          </ThemedText>
        </PressableSurface>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0,
    maxHeight: ROW_HEIGHT * VISIBLE_ROW_COUNT,
    marginHorizontal: 8,
    borderRadius: CORNER_RADIUS.row,
    boxShadow: BOX_SHADOW.low,
  },
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: 12 },
  name: { flexShrink: 1 },
});
