// The desktop bundle evaluates a module, and registers its styles, at its first use. This does so for a conversation's
// components while the app is idle, instead of within the first click on a chat.
import { useEffect } from 'react';
import { CallButton } from '../calls/CallButton';
import { DetailScreenLayout } from '../common/DetailScreenLayout';
import { LengthCounter } from '../common/LengthCounter';
import { renderLinkedText } from '../common/renderLinkedText';
import { AttachmentButton } from '../media/AttachmentButton';
import { ChatNotesButton } from '../sharedNotes/ChatNotesButton';
import { ConversationActions } from './ConversationActions';
import { ConversationFooter } from './ConversationFooter';
import { ConversationHistory } from './ConversationHistory';
import { ConversationTitle } from './ConversationTitle';
import { FormattedBody } from './FormattedBody';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { MessageRow } from './MessageRow';
import { DateSeparator } from './MessageSeparators';

const PRELOAD_DELAY_MS = 200;

function evaluateModules(): unknown[] {
  const header = [DetailScreenLayout, ConversationTitle, ConversationActions, ChatNotesButton, CallButton];
  const history = [
    ConversationHistory,
    MessageList,
    DateSeparator,
    MessageRow,
    MessageBubble,
    FormattedBody,
    renderLinkedText,
  ];
  return [header, history, [ConversationFooter, MessageComposer, LengthCounter, AttachmentButton]];
}

export function useConversationPreload(): void {
  useEffect(() => {
    const timer = setTimeout(evaluateModules, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
