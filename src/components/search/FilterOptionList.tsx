// The content of the sheet that chooses a chat or a sender for a search.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { filterByQuery } from '../../utils/searchTerms';
import { EmptyState } from '../common/EmptyState';
import { PressableCard } from '../common/PressableCard';
import { ProfileAvatar, type AvatarSubject } from '../common/ProfileAvatar';
import { RowFrame, RowList } from '../common/RowList';
import { HAS_HARDWARE_KEYBOARD } from '../common/screenFocus';
import { SearchField } from '../common/SearchField';
import { ThemedText } from '../common/ThemedText';

export interface FilterOption {
  id: string;
  name: string;
  avatar: AvatarSubject;
}

export function FilterOptionList({
  listOptions,
  onSelect,
}: {
  listOptions(): FilterOption[];
  onSelect(id: string): void;
}): ReactNode {
  const { t } = useAppTranslation();
  const [options] = useState(listOptions);
  const [query, setQuery] = useState('');
  return (
    <View style={styles.picker}>
      <SearchField autoFocus={HAS_HARDWARE_KEYBOARD} label={t('common.search')} value={query} onChangeText={setQuery} />
      <RowList
        data={filterByQuery(options, query, ({ name }) => name)}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={
          <EmptyState icon="search-outline" text={query ? t('search.noMatch', { query }) : t('chats.empty')} />
        }
        renderItem={({ item: { id, name, avatar } }) => (
          <RowFrame>
            <PressableCard aria-label={name} onPress={() => onSelect(id)} style={styles.option}>
              <ProfileAvatar profile={avatar} size={36} />
              <ThemedText variant="strong" numberOfLines={1} style={styles.name}>
                {name}
              </ThemedText>
            </PressableCard>
          </RowFrame>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { height: 460, flexShrink: 1, paddingTop: 4 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
