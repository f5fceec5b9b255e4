// Stacks the window's layers, from the bottom: screens, sheet, call, toast, menu, confirmation dialog.
import { useCallback, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient, useNavigationStore, useOverlayStore } from '../../context/AccountContext';
import { ScreenIdContext } from '../../context/ScreenContext';
import { hasOpenModal } from '../../stores/overlayStore';
import { Pane } from '../common/Pane';
import { ConfirmDialog } from './ConfirmDialog';
import { ContextMenu } from './ContextMenu';
import { CoverableLayer } from './CoverableLayer';
import { ModalSheet } from './ModalSheet';
import { ToastCard } from './ToastCard';

function useSubjectMessageWatch(kind: 'menu' | 'sheet'): void {
  const store = useOverlayStore();
  const { repository } = useAccountClient().messaging;
  const messages = useStore(store, (state) => state[kind]?.subjectMessages);
  useEffect(() => {
    // Only the user can remove a message that the server does not have yet.
    const subscriptions = messages
      ?.filter(({ serverAt }) => serverAt)
      .map((message) =>
        repository.subscribeToMessage(message.conversationId, message.id, (currentMessage) => {
          if (currentMessage?.kind !== message.kind) store.setState({ [kind]: null });
        }),
      );
    return () => subscriptions?.forEach((unsubscribe) => unsubscribe());
  }, [store, repository, kind, messages]);
}

export function OverlayHost({ call, children }: PropsWithChildren<{ call?: ReactNode }>): ReactNode {
  const store = useOverlayStore();
  const state = useStore(store);
  const { sheet, menu, confirmation, toast } = state;
  const isCallFullScreen = useStore(useNavigationStore(), (navigation) => navigation.isCallFullScreen);
  const isRinging = useStore(useAccountClient().calls.store, (calls) => calls.call?.phase === 'incoming');
  useSubjectMessageWatch('menu');
  useSubjectMessageWatch('sheet');
  const closeToast = useCallback(() => store.setState({ toast: null }), [store]);
  return (
    <>
      <CoverableLayer
        isCovered={isCallFullScreen || hasOpenModal(state)}
        keepsTyping={isRinging}
        style={styles.screens}
      >
        {children}
      </CoverableLayer>
      <CoverableLayer isCovered={Boolean(menu ?? confirmation)} style={styles.layer}>
        {sheet && (
          <Pane isVisible={!isCallFullScreen}>
            <ScreenIdContext value={sheet.screenId}>
              <ModalSheet
                {...sheet}
                onClose={() => store.getState().sheet === sheet && store.setState({ sheet: null })}
              />
            </ScreenIdContext>
          </Pane>
        )}
        {call}
      </CoverableLayer>
      {toast && <ToastCard toast={toast} onClose={closeToast} />}
      {menu && <ContextMenu {...menu} onClose={() => store.setState({ menu: null })} />}
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => store.setState({ confirmation: null })} />}
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
