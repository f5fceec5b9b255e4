// Opens the pending invitation above the current screen.
import { useEffect } from 'react';
import { useAppServices } from '../context/AppContext';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function InvitationRouter(): null {
  const { pendingInvitation } = useAppServices();
  const { pushDetail } = useAppNavigation();
  useEffect(() => {
    function openPendingInvitation(): void {
      const { token } = pendingInvitation.getState();
      if (!token) return;
      pendingInvitation.setState({ token: undefined });
      pushDetail('Invitation', { token });
    }
    openPendingInvitation();
    return pendingInvitation.subscribe(openPendingInvitation);
  }, [pendingInvitation, pushDetail]);
  return null;
}
