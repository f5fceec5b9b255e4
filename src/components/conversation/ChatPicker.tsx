// The content of the Forward and Send to chat sheets: a searchable list of chats with checkboxes.
import { xor } from 'es-toolkit/array/xor';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getContactRelation } from '../../domain/account/contactLinks';
import type { Chat } from '../../domain/conversation/conversation';
import type { NoteContent } from '../../domain/favorite/favorite';
import type { MessageContent } from '../../domain/message/message';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOverlays } from '../../hooks/useOverlays';
import type { AccountClient } from '../../services/account/accountClient';
import { filterByQuery } from '../../utils/searchTerms';
import { ActionButton } from '../common/ActionButton';
import { EmptyState } from '../common/EmptyState';
import { InlineBanner } from '../common/InlineBanner';
import { CheckboxCard } from '../common/OptionCards';
import { getChatAvatarSubject, ProfileAvatar } from '../common/ProfileAvatar';
import { RowFrame, RowList } from '../common/RowList';
import { HAS_HARDWARE_KEYBOARD } from '../common/screenFocus';
import { SearchField } from '../common/SearchField';
import { SectionLabel } from '../common/SectionLabel';
import { ThemedText } from '../common/ThemedText';
import { useIsShortWindow } from '../common/useIsShortWindow';
import { SendModeChoice } from '../sharedNotes/SendModeChoice';

/** In the order of the chat list, followed by the chats that were deleted locally. */
function listWritableChats({ messaging, contacts, userId }: AccountClient): Chat[] {
  const { listedChats, chats } = messaging.chatList.getState();
  return [...new Set([...listedChats, ...chats.values()])].filter(({ id, kind, isMember }) =>
    kind === 'group' ? isMember : getContactRelation(contacts.links.getRecord(id), userId) === 'contact',
  );
}

function ChatOption({ chat, isChecked, onToggle }: { chat: Chat; isChecked: boolean; onToggle(): void }): ReactNode {
  const { t } = useAppTranslation();
  return (
    <RowFrame>
      <CheckboxCard isChecked={isChecked} onPress={onToggle}>
        <View style={styles.option}>
          <ProfileAvatar profile={getChatAvatarSubject(chat)} size={44} />
          <View style={styles.fill}>
            <ThemedText variant="strong" numberOfLines={1}>
              {chat.title}
            </ThemedText>
            <ThemedText variant="detail" tone="secondary" numberOfLines={1}>
              {chat.peer ? `@${chat.peer.handle}` : t('groups.memberCount', { count: chat.memberCount })}
            </ThemedText>
          </View>
        </View>
      </CheckboxCard>
    </RowFrame>
  );
}

export interface ChatPickerProps {
  contents: MessageContent[];
  /** Offers to send it as a live note instead of `contents`. */
  note?: NoteContent;
  onSent?(): void;
  onClose(): void;
}

export function ChatPicker({ contents, note, onSent, onClose }: ChatPickerProps): ReactNode {
  const { t } = useAppTranslation();
  const client = useAccountClient();
  const { showToast } = useOverlays();
  const { openDetail } = useAppNavigation();
  // A snapshot, so that an incoming message cannot move another chat under the pointer.
  const [chats] = useState(() => listWritableChats(client));
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isLive, setIsLive] = useState(false);
  const { runAction, errorText } = useAsyncAction();
  const isShortWindow = useIsShortWindow();
  if (chats.length === 0) return <EmptyState icon="chatbubbles-outline" text={t('chats.empty')} />;

  const matches = filterByQuery(chats, query, ({ title, peer }) => (peer ? `${title} @${peer.handle}` : title));

  function toggleChat(chatId: string): void {
    setSelectedIds((ids) => xor(ids, [chatId]));
  }

  /** After a refusal, only the chats that have no note yet stay selected. */
  async function shareNote({ title, bodyMarkdown, attachments = [] }: NoteContent): Promise<void> {
    for (const chatId of selectedIds) {
      await client.sharedNotes.createNote(chatId, { title, bodyMarkdown, attachments });
      toggleChat(chatId);
    }
  }

  async function submitContents(): Promise<void> {
    if (note && isLive) await shareNote(note);
    else client.messaging.sendToChats(selectedIds, contents);
    onClose();
    onSent?.();
    showToast({
      title: t('messages.sendingToChats', { count: selectedIds.length }),
      icon: 'arrow-redo',
      onPress: () => openDetail('Conversation', { conversationId: selectedIds[0]! }),
    });
  }

  // It scrolls with the chats, so that a short window or the keyboard leaves them some height.
  const listHeader = (
    <>
      {note && <SendModeChoice isLive={isLive} onChange={setIsLive} />}
      {!isLive && contents.length > 1 && !contents[0]!.isForwarded && (
        <InlineBanner icon="information-circle-outline" text={t('messages.splitNotice', { count: contents.length })} />
      )}
    </>
  );

  return (
    <View style={[styles.picker, note && styles.pickerWithModes]}>
      {errorText !== undefined && <InlineBanner isError icon="alert-circle-outline" text={errorText} />}
      <SearchField autoFocus={HAS_HARDWARE_KEYBOARD} label={t('common.search')} value={query} onChangeText={setQuery} />
      <RowList
        data={matches}
        ListHeaderComponent={query ? null : listHeader}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={<EmptyState icon="search-outline" text={t('chats.noMatch', { query })} />}
        renderItem={({ item: chat }) => (
          <ChatOption chat={chat} isChecked={selectedIds.includes(chat.id)} onToggle={() => toggleChat(chat.id)} />
        )}
      />
      <RowFrame>
        {!isShortWindow && <SectionLabel text={t('common.selectedCount', { total: selectedIds.length })} />}
        <ActionButton
          suppressesDoubleTap
          icon="send"
          label={t('chats.send')}
          disabled={selectedIds.length === 0}
          onPress={() => runAction(submitContents)}
        />
      </RowFrame>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { height: 520, flexShrink: 1, paddingTop: 4 },
  pickerWithModes: { height: 620 },
  option: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1 },
});
