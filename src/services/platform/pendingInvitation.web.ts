// The invitation that the desktop app has yet to open. The window's URL keeps it across a reload.
import { createStore } from 'zustand/vanilla';
import { formatInvitationUrl, parseInvitationToken } from '../../domain/invitation/invitationUrls';
import type { CreatePendingInvitation, PendingInvitation } from '../../types/adapters';

interface LaunchQueue {
  setConsumer(consumer: (launch: { targetURL?: string }) => void): void;
}

export const createPendingInvitation: CreatePendingInvitation = () => {
  // An entry with state is the navigator's, so its invitation has been opened.
  const initialToken = history.state ? undefined : parseInvitationToken(window.location.href);
  const store: PendingInvitation = createStore<{ token?: string }>(() => ({ token: initialToken }));
  let isStarting = true;

  // A link focuses the installed app without navigating it. The launch that opened the window is delivered at once.
  (window as { launchQueue?: LaunchQueue }).launchQueue?.setConsumer(({ targetURL = '' }) => {
    const token = parseInvitationToken(targetURL);
    if (isStarting || !token) return;
    store.setState({ token });
    // A signed-in app has taken it.
    if (store.getState().token) history.replaceState(null, '', formatInvitationUrl('/', token));
  });
  isStarting = false;
  return store;
};
