// The group's members who match the @mention that is being typed.
import { useState } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { filterProfiles } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import { replaceSelection } from '../../domain/message/markupEditing';
import { findPartialMention } from '../../domain/message/mentions';
import type { ComposerField } from './useComposerText';

const MAX_SUGGESTION_COUNT = 20;

export interface MentionChoices {
  members: PublicProfile[];
  activeIndex: number;
  moveActiveIndex(step: number): void;
  insertMention(member: PublicProfile): void;
  /** Hides the suggestions until the mention changes. */
  dismissSuggestions(): void;
}

export function useMentionSuggestions(
  conversationId: string,
  { text, selection, applyChange }: ComposerField,
): MentionChoices {
  const { messaging, userId } = useAccountClient();
  const mention = selection.start === selection.end ? findPartialMention(text, selection.end) : undefined;
  const initialState = { mentionKey: JSON.stringify(mention), activeIndex: 0, isDismissed: false };
  const [state, setState] = useState(initialState);
  if (state.mentionKey !== initialState.mentionKey) setState(initialState);

  function listMembers(): PublicProfile[] {
    const chat = messaging.chatList.getState().chats.get(conversationId);
    if (!mention || state.isDismissed || chat?.kind !== 'group') return [];
    const otherMembers = chat.memberIds.flatMap((id) => (id !== userId && chat.profiles[id]) || []);
    // Enter must not turn a complete handle into a longer one.
    const getRank = ({ handle }: PublicProfile): number => Number(handle !== mention.query.toLowerCase());
    return filterProfiles(otherMembers, mention.query)
      .sort((left, right) => getRank(left) - getRank(right))
      .slice(0, MAX_SUGGESTION_COUNT);
  }

  const members = listMembers();
  const activeIndex = Math.min(state.activeIndex, members.length - 1);
  return {
    members,
    activeIndex,
    moveActiveIndex: (step) =>
      setState({ ...state, activeIndex: (activeIndex + step + members.length) % members.length }),
    dismissSuggestions: () => setState({ ...state, isDismissed: true }),
    insertMention({ handle }) {
      const end = selection.end + /^\w* ?/.exec(text.slice(selection.end))![0].length;
      applyChange(replaceSelection({ text, selection: { start: mention!.start, end } }, `@${handle} `));
    },
  };
}
