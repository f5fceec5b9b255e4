// One chat: header, messages and composer.
import type { ReactNode } from 'react';
import { CallButton } from '../components/calls/CallButton';
import { MissingChat } from '../components/chats/MissingChat';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { ConversationFooter } from '../components/conversation/ConversationFooter';
import { ConversationHistory } from '../components/conversation/ConversationHistory';
import { ConversationTitle } from '../components/conversation/ConversationTitle';
import { isDeletedProfile } from '../domain/account/contactLinks';
import { useChat } from '../hooks/useChat';
import { useVoicePlaybackScope } from '../hooks/useVoicePlaybackScope';
import type { ScreenProps } from '../types/routes';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { conversationId, messageId } = route.params;
  const chat = useChat(conversationId);
  useVoicePlaybackScope();
  if (!chat) return <MissingChat />;
  return (
    <DetailScreenLayout
      key={chat.id}
      title={<ConversationTitle chat={chat} />}
      actions={chat.isMember && !isDeletedProfile(chat.peer) && <CallButton conversationId={chat.id} />}
    >
      <ConversationHistory
        key={messageId}
        conversationId={chat.id}
        isGroup={chat.kind === 'group'}
        isMember={chat.isMember}
        targetMessageId={messageId}
      />
      <ConversationFooter chat={chat} />
    </DetailScreenLayout>
  );
}
