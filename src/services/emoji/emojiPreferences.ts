// The recent emoji and the skin tone of an account on this device. They load when a picker first opens.
import { union } from 'es-toolkit/array/union';
import { once } from 'es-toolkit/function/once';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../types/adapters';
import type { AccountCore } from '../account/accountCore';

const STORAGE_KEY = 'emojiPreferences';
const MAX_RECENT_COUNT = 24;

interface EmojiPreferences {
  /** Newest first. */
  recentEmojis: string[];
  /** An emoji modifier, or empty. */
  skinTone: string;
}

export interface EmojiPreferenceStore extends ReadonlyStore<EmojiPreferences & { isLoaded: boolean }> {
  loadPreferences(): void;
  recordEmoji(emoji: string): void;
  setSkinTone(skinTone: string): void;
}

export function createEmojiPreferences({ storage, runInBackground }: AccountCore): EmojiPreferenceStore {
  const store = createStore(() => ({ recentEmojis: [] as string[], skinTone: '', isLoaded: false }));

  function updatePreferences(changes: Partial<EmojiPreferences>): void {
    store.setState(changes);
    const { isLoaded, ...preferences } = store.getState();
    void storage.writeValue(STORAGE_KEY, preferences);
  }

  return {
    ...store,
    loadPreferences: once(() =>
      runInBackground(
        `Reading ${STORAGE_KEY}`,
        storage
          .readValue<EmojiPreferences>(STORAGE_KEY)
          .then((preferences) => store.setState({ ...preferences }))
          .finally(() => store.setState({ isLoaded: true })),
      ),
    ),
    recordEmoji: (emoji) =>
      updatePreferences({ recentEmojis: union([emoji], store.getState().recentEmojis).slice(0, MAX_RECENT_COUNT) }),
    setSkinTone: (skinTone) => updatePreferences({ skinTone }),
  };
}
