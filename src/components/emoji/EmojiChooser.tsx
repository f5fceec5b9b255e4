// A search field, the skin tone choice, and the emoji by category with the recent ones first.
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { EMOJI_CATEGORIES, SKIN_TONES, type EmojiCatalog } from '../../domain/emoji/emojiCatalog';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { LanguageCode } from '../../i18n/languages';
import { getEmojiCatalog, loadEmojiCatalog } from '../../services/emoji/catalogLoader';
import { EmptyState } from '../common/EmptyState';
import { LIST_SCOPE_PROPS } from '../common/listKeyboard';
import { HAS_HARDWARE_KEYBOARD } from '../common/screenFocus';
import { SearchField } from '../common/SearchField';
import { EmojiButton, EmojiGrid, type EmojiSection } from './EmojiGrid';

const GRID_PADDING = 24;

interface EmojiChooserProps {
  width: number;
  onSelect(emoji: string): void;
}

function useEmojiCatalog(): EmojiCatalog {
  const { runInBackground } = useAccountClient();
  const language = useAppTranslation().i18n.language as LanguageCode;
  const isOnline = useIsOnline();
  const [catalog, setCatalog] = useState(() => getEmojiCatalog(language));
  // Depends on `isOnline` to repeat a download that failed.
  useEffect(
    () =>
      runInBackground(`Loading the emoji names of language ${language}`, loadEmojiCatalog(language).then(setCatalog)),
    [runInBackground, language, isOnline],
  );
  return catalog;
}

function LoadedChooser({ width, onSelect }: EmojiChooserProps): ReactNode {
  const { t } = useAppTranslation();
  const { emojiPreferences } = useAccountClient().messaging;
  const catalog = useEmojiCatalog();
  const skinTone = useStore(emojiPreferences, (state) => state.skinTone);
  // A snapshot, so that choosing an emoji moves no other one under the finger.
  const [{ recentEmojis }] = useState(emojiPreferences.getState);
  const [query, setQuery] = useState('');
  const [isChoosingTone, setIsChoosingTone] = useState(false);
  const sections = useMemo((): EmojiSection[] => {
    if (query.trim() !== '') return [{ entries: catalog.searchEntries(query) }];
    const recentEntries = recentEmojis.flatMap((emoji) => {
      const entry = catalog.findEntry(emoji);
      return entry ? { ...entry, emoji, hasSkinTones: false } : [];
    });
    return [
      { name: 'recent', entries: recentEntries },
      ...EMOJI_CATEGORIES.map((name) => ({
        name,
        entries: catalog.entries.filter(({ category }) => category === name),
      })),
    ];
  }, [catalog, query, recentEmojis]);

  return (
    <View {...LIST_SCOPE_PROPS} testID="emoji-picker" style={styles.chooser}>
      <View style={styles.header}>
        {isChoosingTone ? (
          SKIN_TONES.map((tone, index) => (
            <EmojiButton
              key={tone}
              emoji={`✋${tone}`}
              label={t(`messages.emoji.skinTones.${index as 0}`)}
              onPress={() => {
                emojiPreferences.setSkinTone(tone);
                setIsChoosingTone(false);
              }}
            />
          ))
        ) : (
          <SearchField
            autoFocus={HAS_HARDWARE_KEYBOARD}
            label={t('messages.emoji.search')}
            value={query}
            onChangeText={setQuery}
            boxStyle={styles.field}
          />
        )}
        <EmojiButton
          emoji={`✋${skinTone}`}
          label={t('messages.emoji.skinTone')}
          aria-expanded={isChoosingTone}
          onPress={() => setIsChoosingTone(!isChoosingTone)}
          style={styles.toneButton}
        />
      </View>
      {sections.some(({ entries }) => entries.length > 0) ? (
        <EmojiGrid
          key={query}
          sections={sections}
          columnCount={Math.floor((width - GRID_PADDING) / LAYOUT.touchTarget)}
          skinTone={skinTone}
          onSelect={(emoji) => {
            emojiPreferences.recordEmoji(emoji);
            onSelect(emoji);
          }}
        />
      ) : (
        <EmptyState icon="search-outline" text={t('search.noMatch', { query: query.trim() })} />
      )}
    </View>
  );
}

export function EmojiChooser(props: EmojiChooserProps): ReactNode {
  const { emojiPreferences } = useAccountClient().messaging;
  useEffect(() => emojiPreferences.loadPreferences(), [emojiPreferences]);
  return useStore(emojiPreferences, (state) => state.isLoaded) && <LoadedChooser {...props} />;
}

const styles = StyleSheet.create({
  chooser: { flex: 1 },
  header: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 10,
    paddingRight: 6,
    paddingTop: 8,
  },
  field: { flex: 1, marginHorizontal: 0, marginBottom: 0 },
  toneButton: { marginLeft: 'auto' },
});
