// The content of the keyboard shortcuts dialog.
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isAppleUserAgent } from '../../config/appShortcuts';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { ScrollColumn } from '../common/ScrollColumn';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';

const APPLE_KEY_NAMES: Record<string, string> = { Ctrl: '⌘', Alt: '⌥', Shift: '⇧' };

const SECTIONS = [
  {
    title: 'settings.shortcuts.navigation',
    shortcuts: [
      ['common.search', 'Ctrl K'],
      ['common.tabs.Chats', 'Ctrl 1'],
      ['common.tabs.Contacts', 'Ctrl 2'],
      ['common.tabs.Favorites', 'Ctrl 3'],
      ['common.tabs.Me', 'Ctrl 4'],
      ['settings.shortcuts.title', 'Ctrl /'],
      ['settings.shortcuts.closeDialog', 'Esc'],
    ],
  },
  {
    title: 'common.tabs.Chats',
    shortcuts: [
      ['settings.shortcuts.previousChat', 'Alt ↑'],
      ['settings.shortcuts.nextChat', 'Alt ↓'],
      ['navigation.nextUnreadChat', 'Alt Shift ↓'],
      ['search.chatLabel', 'Ctrl F'],
      ['calls.call', 'Ctrl Shift H'],
      ['navigation.scrollMessages', 'PgUp PgDn'],
      ['chats.send', 'Enter'],
      ['settings.shortcuts.newLine', 'Shift Enter'],
      ['messages.editLast', '↑'],
      ['messages.styles.bold', 'Ctrl B'],
      ['messages.styles.italic', 'Ctrl I'],
      ['messages.styles.strikethrough', 'Ctrl Shift X'],
      ['messages.styles.code', 'Ctrl E'],
    ],
  },
  {
    title: 'settings.shortcuts.notes',
    shortcuts: [
      ['favorites.formats.bold', 'Ctrl B'],
      ['favorites.formats.italic', 'Ctrl I'],
      ['favorites.formats.strikethrough', 'Ctrl Shift X'],
      ['favorites.formats.heading', 'Ctrl Shift 1'],
      ['favorites.formats.numberedList', 'Ctrl Shift 7'],
      ['favorites.formats.bulletList', 'Ctrl Shift 8'],
      ['favorites.formats.todo', 'Ctrl Shift 9'],
      ['favorites.formats.rule', 'Ctrl Shift Enter'],
      ['settings.shortcuts.indent', 'Ctrl ]'],
      ['settings.shortcuts.outdent', 'Ctrl ['],
      ['settings.shortcuts.togglePreview', 'Ctrl E'],
      ['common.save', 'Ctrl S'],
    ],
  },
] as const;

export function ShortcutList(): ReactNode {
  const { t } = useAppTranslation();
  const { bevel, inputFill } = usePalette();
  const keyNames = isAppleUserAgent(navigator.userAgent) ? APPLE_KEY_NAMES : {};
  return (
    <ScrollColumn tabIndex={0} contentContainerStyle={styles.list}>
      {SECTIONS.map(({ title, shortcuts }) => (
        <Fragment key={title}>
          <SectionLabel text={t(title)} />
          {shortcuts.map(([label, keys]) => (
            <View key={keys} style={styles.row}>
              <ThemedText variant="help" style={styles.label}>
                {t(label)}
              </ThemedText>
              <View style={styles.row}>
                {keys.split(' ').map((key) => (
                  <ThemedText
                    key={key}
                    variant="captionStrong"
                    style={[styles.key, bevel, { backgroundColor: inputFill }]}
                  >
                    {keyNames[key] ?? key}
                  </ThemedText>
                ))}
              </View>
            </View>
          ))}
        </Fragment>
      ))}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingTop: 0, paddingHorizontal: 16 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 4,
  },
  label: { flexGrow: 1, maxWidth: '100%' },
  key: { minWidth: 28, paddingHorizontal: 7, paddingVertical: 2, borderRadius: 7, textAlign: 'center' },
});
