// Opens the call's private note beside the minimized call, and creates it the first time.
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOverlays } from '../../hooks/useOverlays';
import { formatCallNoteTitle } from '../../i18n/callText';
import { getMemberName } from '../../i18n/messageText';
import type { CallViewProps } from './callViewProps';

export function useCallNoteOpener({ call, controls }: CallViewProps): () => Promise<void> {
  const { t } = useAppTranslation();
  const { calls, clock, messaging } = useAccountClient();
  const { formatDate } = useDateFormat();
  const { pushDetail } = useAppNavigation();
  const { runWithErrorToast } = useOverlays();

  function buildTitle(): string {
    const profiles = messaging.getProfiles(call.conversationId);
    const members = call.participants.slice(1).filter(({ phase }) => call.kind === 'group' && phase !== 'ringing');
    const names = members.map(({ userId }) => getMemberName(profiles, userId, t));
    const date = formatDate(clock.getServerTime(), 'longDate');
    return formatCallNoteTitle(names.length > 0 ? names : [call.subject.displayName], date, t);
  }

  return () =>
    runWithErrorToast(async () => {
      const favoriteId = await calls.getOrCreateNote(call.id, buildTitle());
      controls.setMinimized(true);
      pushDetail('NoteEditor', { favoriteId });
    });
}
