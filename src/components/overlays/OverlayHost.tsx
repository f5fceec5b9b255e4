// Renders the open sheet, menu, confirmation dialog and toast above the screens.
import { useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useOverlayStore } from '../../context/AccountContext';
import { ConfirmDialog } from './ConfirmDialog';
import { ContextMenu } from './ContextMenu';
import { ModalSheet } from './ModalSheet';
import { ToastCard } from './ToastCard';

export function OverlayHost(): ReactNode {
  const store = useOverlayStore();
  const { sheet, menu, confirmation, toast } = useStore(store);
  const closeToast = useCallback(() => store.setState({ toast: null }), [store]);
  return (
    <>
      {sheet && (
        <ModalSheet {...sheet} onClose={() => store.getState().sheet === sheet && store.setState({ sheet: null })} />
      )}
      {menu && <ContextMenu {...menu} onClose={() => store.setState({ menu: null })} />}
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => store.setState({ confirmation: null })} />}
      {toast && <ToastCard toast={toast} onClose={closeToast} />}
    </>
  );
}
