// The user's personal link, or that of a group which they own.
import { useCallback, useEffect, useState } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import type { InvitationChange, InvitationLink } from '../../domain/invitation/invitationCallables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useChat } from '../../hooks/useChat';
import { useOverlays } from '../../hooks/useOverlays';
import { useServerValue } from '../../hooks/useServerValue';
import { changeInvitationLink, readStoredPersonalLink } from '../../services/contacts/invitationLinks';

interface LinkControls {
  /** `undefined` while it is unknown, and `null` while the group has none. */
  link: InvitationLink | null | undefined;
  error: unknown;
  isChanging: boolean;
  reloadLink(): void;
  /** Shows a failure in a toast. */
  changeLink(change: InvitationChange): Promise<void>;
}

/** A `null` `conversationId` selects the personal link, which is created when it is first shown. */
export function useInvitationLink(conversationId: string | null): LinkControls {
  const client = useAccountClient();
  const { runWithErrorToast } = useOverlays();
  const { runAction, isPending } = useAsyncAction();
  const [storedLink, setStoredLink] = useState<InvitationLink>();
  const fetchLink = useCallback(
    () => changeInvitationLink(client, conversationId, { action: conversationId ? 'read' : 'create' }),
    [client, conversationId],
  );
  const { value, error, setValue, reloadValue } = useServerValue(
    fetchLink,
    useChat(conversationId ?? '')?.joinRequestCount,
  );
  useEffect(() => {
    if (!conversationId) void readStoredPersonalLink(client).then((link) => link && setStoredLink(link));
  }, [client, conversationId]);

  return {
    link: value === undefined ? storedLink : value,
    error,
    isChanging: isPending,
    reloadLink: reloadValue,
    changeLink: (change) =>
      runAction(() =>
        runWithErrorToast(async () => setValue(await changeInvitationLink(client, conversationId, change))),
      ),
  };
}
