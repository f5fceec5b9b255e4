// The Contacts tab: handle search, requests and accepted contacts.
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { RowFrame, RowList } from '../components/common/RowList';
import { SearchField } from '../components/common/SearchField';
import { SectionLabel } from '../components/common/SectionLabel';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { ContactRow } from '../components/contacts/ContactRow';
import { HandleSearchStatus } from '../components/contacts/HandleSearchStatus';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { filterProfiles } from '../domain/account/contactLinks';
import type { PublicProfile } from '../domain/account/user';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useContactEntries } from '../hooks/useContactEntries';
import { useHandleSearch } from '../hooks/useHandleSearch';

/** A string is a section label. */
type ListItem = string | PublicProfile;

export function ContactListScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { profile, contacts } = useAccountClient();
  const ownHandle = useStore(profile.store, (state) => state.user!.handle);
  const hasSynced = useStore(contacts.links.syncStatus, (status) => status.hasSynced);
  const { openDetail } = useAppNavigation();
  const [query, setQuery] = useState('');
  const entries = useContactEntries();
  const search = useHandleSearch(query);
  const foundProfile = search.status === 'done' ? search.profile : null;

  function buildSection(label: string, profiles: PublicProfile[]): ListItem[] {
    const matches = filterProfiles(profiles, query).filter(({ id }) => id !== foundProfile?.id);
    return matches.length > 0 ? [label, ...matches] : [];
  }

  const items: ListItem[] = [
    ...(foundProfile ? [t('contacts.searchSection'), foundProfile] : []),
    ...buildSection(t('contacts.incomingSection'), entries.incoming),
    ...buildSection(t('contacts.outgoingSection'), entries.outgoing),
    ...buildSection(
      query ? t('common.tabs.Contacts') : t('contacts.contactCount', { count: entries.contact.length }),
      entries.contact,
    ),
  ];

  function renderEmptyList(): ReactNode {
    if (search.status !== 'idle') return <HandleSearchStatus search={search} />;
    return hasSynced ? (
      <EmptyState icon="people-outline" text={t('contacts.empty', { handle: ownHandle })} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <TabScreenLayout
      title={t('common.tabs.Contacts')}
      actions={
        <ActionButton isCompact icon="people" label={t('groups.newGroup')} onPress={() => openDetail('GroupCreate')} />
      }
    >
      <SearchField label={t('contacts.searchLabel')} value={query} onChangeText={setQuery} />
      {items.length === 0 ? (
        renderEmptyList()
      ) : (
        <RowList
          data={items}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) => (
            <RowFrame>
              {typeof item === 'string' ? <SectionLabel text={item} /> : <ContactRow profile={item} />}
            </RowFrame>
          )}
        />
      )}
    </TabScreenLayout>
  );
}
