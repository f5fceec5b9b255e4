// Opens menus, sheets, confirmation dialogs and toasts for the caller's screen.
import { useMemo } from 'react';
import { useOverlayStore } from '../context/AccountContext';
import { useScreenId } from '../context/ScreenContext';
import { useAppTranslation } from '../context/TranslationContext';
import { getErrorText } from '../i18n/translator';
import type { ConfirmationRequest, MenuRequest, SheetRequest, ToastRequest } from '../types/overlays';

interface Overlays {
  openMenu(menu: MenuRequest): void;
  openSheet(sheet: SheetRequest): void;
  requestConfirmation(confirmation: ConfirmationRequest): void;
  showToast(toast: ToastRequest): void;
  /** Shows `title` until `action` settles. */
  runWithProgressToast(title: string, action: () => Promise<unknown>): Promise<void>;
  /** Runs `action` and shows its error, if any, in a toast. */
  runWithErrorToast(action: () => unknown): Promise<void>;
}

export function useOverlays(): Overlays {
  const store = useOverlayStore();
  const screenId = useScreenId();
  const { t } = useAppTranslation();
  return useMemo(
    () => ({
      openMenu: (menu) => store.openModal('menu', menu, screenId),
      openSheet: (sheet) => store.openModal('sheet', sheet, screenId),
      requestConfirmation: (confirmation) => store.openModal('confirmation', confirmation, screenId),
      showToast: (toast) => store.setState({ toast }),
      async runWithProgressToast(title, action) {
        const toast = { title, isPending: true };
        store.setState({ toast });
        await action().finally(() => store.getState().toast === toast && store.setState({ toast: null }));
      },
      async runWithErrorToast(action) {
        try {
          await action();
        } catch (error) {
          store.setState({ toast: { title: getErrorText(error, t), isError: true } });
        }
      },
    }),
    [store, screenId, t],
  );
}
