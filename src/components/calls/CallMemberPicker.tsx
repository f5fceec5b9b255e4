// The members of a group whom the user can call.
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { filterProfiles } from '../../domain/account/contactLinks';
import { useChat } from '../../hooks/useChat';
import { useContactEntries } from '../../hooks/useContactEntries';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { PressableCard } from '../common/PressableCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { SearchField } from '../common/SearchField';

const MIN_SEARCHABLE_COUNT = 8;

interface CallMemberPickerProps {
  conversationId: string;
  onSelect(memberId: string): void;
}

export function CallMemberPicker({ conversationId, onSelect }: CallMemberPickerProps): ReactNode {
  const { t } = useAppTranslation();
  const [query, setQuery] = useState('');
  const conversation = useChat(conversationId);
  const memberIds = new Set(conversation?.memberIds);
  const members = useContactEntries().contact.filter(({ id }) => memberIds.has(id));
  const matches = filterProfiles(members, query);

  if (members.length === 0) return <EmptyState icon="people-outline" text={t('calls.noCallableMembers')} />;
  return (
    <>
      {members.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
        {matches.length === 0 && <EmptyState icon="search-outline" text={t('calls.noMemberMatch', { query })} />}
        {matches.map((profile) => (
          <PressableCard key={profile.id} testID="call-member" onPress={() => onSelect(profile.id)}>
            <ProfileSummary profile={profile}>
              <IconCircle icon="call" size={34} />
            </ProfileSummary>
          </PressableCard>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: LAYOUT.rowGap, padding: LAYOUT.listGutter, paddingTop: 6 } });
