// The Contacts tab: search, the personal link, requests, accepted contacts and groups.
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { ActionButton } from '../components/common/ActionButton';
import { EmptyState, LoadingState } from '../components/common/EmptyState';
import { IconButton } from '../components/common/IconButton';
import { RowFrame, RowList } from '../components/common/RowList';
import { SearchField } from '../components/common/SearchField';
import { SectionLabel } from '../components/common/SectionLabel';
import { SettingsRow } from '../components/common/SettingsRow';
import { TabScreenLayout } from '../components/common/TabScreenLayout';
import { useIsNarrowWindow } from '../components/common/useTextScale';
import { ContactRow } from '../components/contacts/ContactRow';
import { GroupRow } from '../components/contacts/GroupRow';
import { HandleSearchStatus } from '../components/contacts/HandleSearchStatus';
import { usePersonalLinkSheet } from '../components/people/usePersonalLinkSheet';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { filterProfiles } from '../domain/account/contactLinks';
import type { PublicProfile } from '../domain/account/user';
import type { Chat } from '../domain/conversation/conversation';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useContactEntries } from '../hooks/useContactEntries';
import { useHandleSearch } from '../hooks/useHandleSearch';
import { foldSearchText } from '../utils/text';
import { AddMembersScreen } from './AddMembersScreen';
import { GroupCreateScreen } from './GroupCreateScreen';
import { RecentCallsScreen } from './RecentCallsScreen';

/** Loaded with this tab as one chunk: code that separate chunks share would move into the start-up bundle. */
export const CONTACT_DETAIL_SCREENS = { AddMembersScreen, GroupCreateScreen, RecentCallsScreen };

/** A string is a section label. */
type ListItem = string | PublicProfile | Chat;

function ListRow({ item }: { item: ListItem }): ReactNode {
  if (typeof item === 'string') return <SectionLabel text={item} />;
  return 'handle' in item ? <ContactRow profile={item} /> : <GroupRow chat={item} />;
}

export function ContactListScreen(): ReactNode {
  const { t, i18n } = useAppTranslation();
  const { profile, contacts, messaging } = useAccountClient();
  const ownHandle = useStore(profile.store, (state) => state.user!.handle);
  const hasSynced = useStore(contacts.links.syncStatus, (status) => status.hasSynced);
  const { openDetail } = useAppNavigation();
  const openPersonalLink = usePersonalLinkSheet();
  const [query, setQuery] = useState('');
  const entries = useContactEntries();
  const groups = useStore(
    messaging.chatList,
    useShallow(({ chats }) => [...chats.values()].filter(({ kind, isMember }) => kind === 'group' && isMember)),
  );
  const matchingGroups = groups
    .filter(({ title }) => foldSearchText(title).includes(foldSearchText(query.trim())))
    .sort((left, right) => left.title.localeCompare(right.title, i18n.language));
  const search = useHandleSearch(query);
  const foundProfile = search.status === 'done' ? search.profile : null;

  function buildSection(label: string, profiles: PublicProfile[]): ListItem[] {
    const matches = filterProfiles(profiles, query).filter(({ id }) => id !== foundProfile?.id);
    return matches.length > 0 ? [label, ...matches] : [];
  }

  const items: ListItem[] = [
    ...buildSection(t('contacts.incomingSection'), entries.incoming),
    ...buildSection(t('contacts.outgoingSection'), entries.outgoing),
    ...buildSection(
      query ? t('common.tabs.Contacts') : t('contacts.contactCount', { count: entries.contact.length }),
      entries.contact,
    ),
    ...(matchingGroups.length > 0 ? [t('navigation.groupsSection'), ...matchingGroups] : []),
    // Last, because it arrives late, and a non-contact's handle can equal a contact's name.
    ...(foundProfile ? [t('contacts.searchSection'), foundProfile] : []),
  ];

  const inviteRow = query.trim() === '' && (
    <RowFrame>
      <SettingsRow
        icon="qr-code-outline"
        label={t('invitations.invite')}
        description={t('invitations.inviteHelp')}
        onPress={openPersonalLink}
      />
    </RowFrame>
  );

  function renderEmptyList(): ReactNode {
    if (search.status !== 'idle') return <HandleSearchStatus search={search} query={query.trim()} />;
    return hasSynced ? (
      <EmptyState icon="people-outline" text={t('contacts.empty', { handle: ownHandle })} />
    ) : (
      <LoadingState />
    );
  }

  const isNarrowWindow = useIsNarrowWindow();
  const newGroupProps = {
    icon: 'people',
    label: t('groups.newGroup'),
    onPress: () => openDetail('GroupCreate'),
  } as const;

  return (
    <TabScreenLayout
      title={t('common.tabs.Contacts')}
      actions={
        <>
          <IconButton icon="time-outline" label={t('calls.recent.title')} onPress={() => openDetail('RecentCalls')} />
          {isNarrowWindow ? (
            <IconButton variant="primary" {...newGroupProps} />
          ) : (
            <ActionButton isCompact {...newGroupProps} />
          )}
        </>
      }
    >
      <SearchField label={t('contacts.searchLabel')} value={query} onChangeText={setQuery} />
      {items.length === 0 ? (
        <>
          {inviteRow}
          {renderEmptyList()}
        </>
      ) : (
        <RowList
          data={items}
          ListHeaderComponent={inviteRow || undefined}
          keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
          getItemType={(item) => typeof item}
          renderItem={({ item }) => (
            <RowFrame>
              <ListRow item={item} />
            </RowFrame>
          )}
        />
      )}
    </TabScreenLayout>
  );
}
