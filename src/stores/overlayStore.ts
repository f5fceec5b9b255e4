// Which menu, sheet, confirmation dialog and toast are open. All but the toast belong to a screen and close with it.
import { createStore, type StoreApi } from 'zustand/vanilla';
import { listShownScreenIds } from '../domain/navigation/appLocation';
import type { ConfirmationRequest, MenuRequest, SheetRequest, ToastRequest, UnsavedWork } from '../types/overlays';
import { listVisibleScreenIds, type NavigationState } from './navigationStore';

interface ModalRequests {
  menu: MenuRequest;
  sheet: SheetRequest;
  confirmation: ConfirmationRequest;
}

export type OverlayState = { [Kind in keyof ModalRequests]: (ModalRequests[Kind] & { screenId: string }) | null } & {
  toast: ToastRequest | null;
};

export interface OverlayStore extends StoreApi<OverlayState> {
  /** Does nothing unless the screen is visible. The default `screenId` is the top screen's. */
  openModal<Kind extends keyof ModalRequests>(kind: Kind, request: ModalRequests[Kind], screenId?: string): void;
  /** Calls `onDiscarded` once the user has agreed to lose `lostWork`, or at once if it is empty. */
  confirmDiscard(lostWork: UnsavedWork[], onDiscarded: () => void): void;
}

export function hasOpenModal({ menu, sheet, confirmation }: OverlayState): boolean {
  return Boolean(menu ?? sheet ?? confirmation);
}

export function createOverlayStore(navigationStore: StoreApi<NavigationState>): OverlayStore {
  const store = createStore<OverlayState>(() => ({ menu: null, sheet: null, confirmation: null, toast: null }));

  navigationStore.subscribe((state) => {
    for (const kind of ['menu', 'sheet', 'confirmation'] as const) {
      const screenId = store.getState()[kind]?.screenId;
      if (!screenId || listVisibleScreenIds(state).includes(screenId)) continue;
      // A sheet can hold the user's input, so it waits underneath a call.
      if (kind === 'sheet' && listShownScreenIds(state.location, state.paneCount).includes(screenId)) continue;
      store.setState({ [kind]: null });
    }
  });

  const openModal: OverlayStore['openModal'] = (kind, request, screenId) => {
    const visibleIds = listVisibleScreenIds(navigationStore.getState());
    if (screenId && !visibleIds.includes(screenId)) return;
    store.setState({ [kind]: { ...request, screenId: screenId ?? visibleIds.at(-1) } });
  };

  function confirmDiscard([work, ...otherWork]: UnsavedWork[], onDiscarded: () => void): void {
    if (!work) return onDiscarded();
    openModal('confirmation', {
      ...work.prompt,
      icon: 'trash-outline',
      onConfirm: () =>
        confirmDiscard(otherWork, () => {
          navigationStore.setState(({ unsavedWork }) => ({
            unsavedWork: unsavedWork.filter((entry) => entry !== work),
          }));
          work.onDiscard();
          onDiscarded();
        }),
    });
  }

  return { ...store, openModal, confirmDiscard };
}
