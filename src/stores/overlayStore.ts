// Which menu, sheet, confirmation dialog and toast are open.
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ConfirmationRequest, MenuRequest, SheetRequest, ToastRequest } from '../types/overlays';

export interface OverlayState {
  menu: MenuRequest | null;
  sheet: SheetRequest | null;
  confirmation: ConfirmationRequest | null;
  toast: ToastRequest | null;
}

export function createOverlayStore(): StoreApi<OverlayState> {
  return createStore<OverlayState>(() => ({ menu: null, sheet: null, confirmation: null, toast: null }));
}
