// One chat: header, messages and composer.
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MissingChat } from '../components/chats/MissingChat';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ConversationActions } from '../components/conversation/ConversationActions';
import { ConversationFooter } from '../components/conversation/ConversationFooter';
import { ConversationHistory } from '../components/conversation/ConversationHistory';
import { ConversationTitle } from '../components/conversation/ConversationTitle';
import { FileDropZone } from '../components/media/FileDropZone';
import { useChat } from '../hooks/useChat';
import { useVoicePlaybackScope } from '../hooks/useVoicePlaybackScope';
import type { ScreenProps } from '../types/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId, messageId } = route.params;
  // New params repeat the jump to `messageId`, even if they are equal.
  const [request, setRequest] = useState({ params: route.params, count: 0 });
  if (request.params !== route.params) setRequest({ params: route.params, count: request.count + 1 });
  const chat = useChat(conversationId);
  useVoicePlaybackScope();
  if (!chat) return <MissingChat />;
  return (
    <FileDropZone conversationId={chat.id} style={styles.screen}>
      <DetailScreenLayout title={<ConversationTitle chat={chat} />} actions={<ConversationActions chat={chat} />}>
        <ConversationHistory
          key={messageId && request.count}
          conversationId={chat.id}
          isGroup={chat.kind === 'group'}
          isMember={chat.isMember}
          targetMessageId={messageId}
        />
        <ConversationFooter chat={chat} />
      </DetailScreenLayout>
    </FileDropZone>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
