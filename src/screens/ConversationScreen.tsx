// One chat: header, messages and composer.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { JoinCallBar } from '../components/calls/lazyCallViews';
import { MissingChat } from '../components/chats/MissingChat';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ConversationActions } from '../components/conversation/ConversationActions';
import { ConversationFooter } from '../components/conversation/ConversationFooter';
import { ConversationHistory } from '../components/conversation/ConversationHistory';
import { ConversationTitle } from '../components/conversation/ConversationTitle';
import { FileDropZone } from '../components/media/FileDropZone';
import { JoinRequestBar } from '../components/people/lazyPeopleViews';
import { useAccountClient } from '../context/AccountContext';
import { ConversationStoreContext } from '../context/ConversationContext';
import { useChat } from '../hooks/useChat';
import { useConversationViewState } from '../hooks/useConversationViewState';
import { useIsScreenVisible } from '../hooks/useIsScreenVisible';
import { useVoicePlaybackScope } from '../hooks/useVoicePlaybackScope';
import { createConversationStore } from '../stores/conversationStore';
import type { ChatRouteParams, ScreenProps } from '../types/routes';

/** New params repeat the jump to `messageId` even if they are equal. A remount with the same params does not. */
function useMessageRequest(params: ChatRouteParams['Conversation']): { messageId?: string; count: number } {
  const { readViewState, updateViewState } = useConversationViewState(params.conversationId);
  const [request, setRequest] = useState(() => ({
    params,
    messageId: readViewState().handledParams === params ? undefined : params.messageId,
    count: 0,
  }));
  if (params.messageId && request.params !== params)
    setRequest({ params, messageId: params.messageId, count: request.count + 1 });
  useEffect(() => updateViewState({ handledParams: params }));
  return request;
}

/** Opening a chat removes its unread mark. A mark that another device sets while the chat is open stays. */
function UnreadMarkRemover({ conversationId }: { conversationId: string }): null {
  const { messaging } = useAccountClient();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible && messaging.chatList.getState().chats.get(conversationId)?.isMarkedUnread)
      messaging.setMarkedUnread(conversationId, false);
  }, [messaging, conversationId, isVisible]);
  return null;
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId } = route.params;
  const request = useMessageRequest(route.params);
  const chat = useChat(conversationId);
  const [store] = useState(createConversationStore);
  useVoicePlaybackScope();
  if (!chat) return <MissingChat />;
  return (
    <FileDropZone conversationId={chat.id} style={styles.screen}>
      <DetailScreenLayout title={<ConversationTitle chat={chat} />} actions={<ConversationActions chat={chat} />}>
        {chat.isMember && chat.activeCallId && <JoinCallBar callId={chat.activeCallId} />}
        {chat.joinRequestCount > 0 && <JoinRequestBar chat={chat} />}
        <ConversationStoreContext value={store}>
          <ConversationHistory
            key={request.count}
            conversationId={chat.id}
            isGroup={chat.kind === 'group'}
            isMember={chat.isMember}
            targetMessageId={request.messageId}
          />
          <ConversationFooter chat={chat} />
        </ConversationStoreContext>
        <UnreadMarkRemover conversationId={chat.id} />
      </DetailScreenLayout>
    </FileDropZone>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
