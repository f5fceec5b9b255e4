// Opens menus, sheets, confirmation dialogs and toasts.
import { useMemo } from 'react';
import { useOverlayStore } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { getErrorText } from '../i18n/translator';
import type { ConfirmationRequest, MenuRequest, SheetRequest, ToastRequest } from '../types/overlays';

export interface Overlays {
  openMenu(menu: MenuRequest): void;
  openSheet(sheet: SheetRequest): void;
  requestConfirmation(confirmation: ConfirmationRequest): void;
  showToast(toast: ToastRequest): void;
  /** Runs `action` and shows its error, if any, in a toast. */
  runWithErrorToast(action: () => unknown): Promise<void>;
}

export function useOverlays(): Overlays {
  const store = useOverlayStore();
  const { t } = useAppTranslation();
  return useMemo(
    () => ({
      openMenu: (menu) => store.setState({ menu }),
      openSheet: (sheet) => store.setState({ sheet }),
      requestConfirmation: (confirmation) => store.setState({ confirmation }),
      showToast: (toast) => store.setState({ toast }),
      async runWithErrorToast(action) {
        try {
          await action();
        } catch (error) {
          store.setState({ toast: { title: getErrorText(error, t), isError: true } });
        }
      },
    }),
    [store, t],
  );
}
