// A searchable list of contacts with checkboxes.
import { unionBy } from 'es-toolkit/array/unionBy';
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { filterProfiles } from '../../domain/account/contactLinks';
import { useContactEntries } from '../../hooks/useContactEntries';
import { useRefusedMembers } from '../../hooks/useRefusedMembers';
import { EmptyState } from '../common/EmptyState';
import { CheckboxCard } from '../common/OptionCards';
import { ProfileSummary } from '../common/ProfileSummary';
import { RowFrame, RowList } from '../common/RowList';
import { SearchField } from '../common/SearchField';
import { SectionLabel } from '../common/SectionLabel';

interface ContactPickerProps {
  /** In the order picked. */
  selectedIds: string[];
  excludedIds?: string[];
  onChangeSelection(selectedIds: string[]): void;
}

export function ContactPicker({ selectedIds, excludedIds = [], onChangeSelection }: ContactPickerProps): ReactNode {
  const { t } = useAppTranslation();
  const [query, setQuery] = useState('');
  // A refused member stays listed, so that the user can deselect them.
  const profiles = unionBy(useRefusedMembers(selectedIds).profiles, useContactEntries().contact, ({ id }) => id);
  const candidates = profiles.filter(({ id }) => !excludedIds.includes(id));
  if (candidates.length === 0) return <EmptyState icon="people-outline" text={t('groups.noCandidates')} />;
  return (
    <>
      <RowFrame>
        <SearchField
          label={t('groups.filterContacts')}
          value={query}
          onChangeText={setQuery}
          boxStyle={styles.search}
        />
        <SectionLabel text={t('groups.selectedCount', { count: selectedIds.length })} />
      </RowFrame>
      <RowList
        data={filterProfiles(candidates, query)}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="search-outline" text={t('search.noMatch', { query: query.trim() })} />}
        renderItem={({ item: profile }) => (
          <RowFrame>
            <CheckboxCard
              isChecked={selectedIds.includes(profile.id)}
              onPress={() => onChangeSelection(xor(selectedIds, [profile.id]))}
            >
              <ProfileSummary profile={profile} />
            </CheckboxCard>
          </RowFrame>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: 0, marginTop: 6, marginBottom: 0 } });
