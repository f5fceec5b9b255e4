// Chooses the members whom a group call rings.
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { filterProfiles } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import { MAX_CALL_SIZE } from '../../domain/call/callLimits';
import { useChat } from '../../hooks/useChat';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { CheckboxCard } from '../common/OptionCards';
import { ProfileSummary } from '../common/ProfileSummary';
import { HAS_HARDWARE_KEYBOARD } from '../common/screenFocus';
import { SearchField } from '../common/SearchField';
import { ThemedText } from '../common/ThemedText';

const MAX_CALLEE_COUNT = MAX_CALL_SIZE - 1;

interface CallMemberPickerProps {
  conversationId: string;
  onStart(memberIds: string[]): void;
}

export function CallMemberPicker({ conversationId, onStart }: CallMemberPickerProps): ReactNode {
  const { t, i18n } = useAppTranslation();
  const { userId } = useAccountClient();
  const chat = useChat(conversationId);
  const memberIds = chat?.memberIds.filter((id) => id !== userId) ?? [];
  const canRingAll = memberIds.length <= MAX_CALLEE_COUNT;
  const [query, setQuery] = useState('');
  const [pickedIds, setPickedIds] = useState(canRingAll ? memberIds : []);
  const selectedIds = pickedIds.filter((id) => memberIds.includes(id));
  const members = memberIds
    .flatMap((id) => chat?.profiles[id] ?? [])
    .sort((left, right) => left.displayName.localeCompare(right.displayName, i18n.language));

  function renderMember({ item: profile }: { item: PublicProfile }) {
    const isChecked = selectedIds.includes(profile.id);
    return (
      <CheckboxCard
        testID="call-member"
        isChecked={isChecked}
        disabled={!isChecked && selectedIds.length >= MAX_CALLEE_COUNT}
        onPress={() => setPickedIds(xor(selectedIds, [profile.id]))}
      >
        <ProfileSummary profile={profile} />
      </CheckboxCard>
    );
  }

  return (
    <>
      <ThemedText variant="help" tone="secondary" style={styles.help}>
        {t('calls.pickMembers', { limit: MAX_CALLEE_COUNT })}
      </ThemedText>
      {!canRingAll && (
        <SearchField
          autoFocus={HAS_HARDWARE_KEYBOARD}
          label={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlatList
        data={filterProfiles(members, query)}
        renderItem={renderMember}
        ListEmptyComponent={
          query ? <EmptyState icon="search-outline" text={t('calls.noMemberMatch', { query })} /> : null
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <ActionButton
        suppressesDoubleTap
        icon="call"
        label={t('calls.start')}
        disabled={selectedIds.length === 0}
        onPress={() => onStart(selectedIds)}
        style={styles.start}
      />
    </>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: LAYOUT.formGutter, paddingBottom: 8 },
  list: { gap: LAYOUT.rowGap, paddingHorizontal: LAYOUT.listGutter, paddingVertical: 6 },
  start: { marginHorizontal: LAYOUT.listGutter, marginVertical: 8 },
});
