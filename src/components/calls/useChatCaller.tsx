// Calls a chat: its contact, its running group call, or the members whom the user picks.
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Chat } from '../../domain/conversation/conversation';
import { useCallEntry } from '../../hooks/useCallStarter';
import { useOverlays } from '../../hooks/useOverlays';
import { CallMemberPicker } from './lazyCallViews';

export function useChatCaller(): (chat: Chat) => void {
  const { t } = useAppTranslation();
  const { connection } = useAccountClient();
  const { openSheet, showToast } = useOverlays();
  const enterCall = useCallEntry();

  return ({ id, peer, isMember, activeCallId }) => {
    if (!connection.isOnline()) return showToast({ title: t('calls.errors.offline'), icon: 'cloud-offline-outline' });
    if (peer) return void enterCall((calls) => calls.startCall(peer.id));
    if (!isMember) return showToast({ title: t('calls.endReasons.removed'), isError: true });
    if (activeCallId) return void enterCall((calls) => calls.joinCall(activeCallId));
    openSheet({
      title: t('calls.groupTitle'),
      renderContent: (closeSheet) => (
        <CallMemberPicker
          conversationId={id}
          onStart={(memberIds) => {
            closeSheet();
            void enterCall((calls) => calls.ringMembers(id, memberIds));
          }}
        />
      ),
    });
  };
}
