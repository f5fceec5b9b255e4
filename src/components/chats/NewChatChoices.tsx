// The content of the New chat sheet: New group, Find people, and the user's contacts.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { filterProfiles, getContactLinkId } from '../../domain/account/contactLinks';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useContactEntries } from '../../hooks/useContactEntries';
import { EmptyState } from '../common/EmptyState';
import { RESULT_LIST_PROPS } from '../common/listKeyboard';
import { PressableCard } from '../common/PressableCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { RowFrame, RowList } from '../common/RowList';
import { HAS_HARDWARE_KEYBOARD } from '../common/screenFocus';
import { SearchField } from '../common/SearchField';
import { SettingsRow } from '../common/SettingsRow';

export function NewChatChoices({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { userId } = useAccountClient();
  const { openDetail, openTab } = useAppNavigation();
  const [query, setQuery] = useState('');
  const contacts = filterProfiles(useContactEntries().contact, query);
  const hasQuery = query.trim() !== '';
  const createHandler = (openScreen: () => void) => (): void => {
    onClose();
    openScreen();
  };

  return (
    <View style={styles.sheet}>
      <SearchField autoFocus={HAS_HARDWARE_KEYBOARD} label={t('common.search')} value={query} onChangeText={setQuery} />
      <RowList
        {...RESULT_LIST_PROPS}
        data={contacts}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          hasQuery ? undefined : (
            <RowFrame>
              <SettingsRow
                hasChevron
                icon="people-outline"
                label={t('groups.newGroup')}
                onPress={createHandler(() => openDetail('GroupCreate'))}
              />
              <SettingsRow
                hasChevron
                icon="person-add-outline"
                label={t('chats.findPeople')}
                onPress={createHandler(() => openTab('Contacts'))}
              />
            </RowFrame>
          )
        }
        ListEmptyComponent={
          hasQuery ? <EmptyState icon="search-outline" text={t('search.noMatch', { query })} /> : undefined
        }
        renderItem={({ item: profile }) => (
          <RowFrame>
            <PressableCard
              onPress={createHandler(() =>
                openDetail('Conversation', { conversationId: getContactLinkId(userId, profile.id) }),
              )}
            >
              <ProfileSummary profile={profile} />
            </PressableCard>
          </RowFrame>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sheet: { height: 560, flexShrink: 1, paddingTop: 4 } });
