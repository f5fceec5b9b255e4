// Copies text to the clipboard and shows the outcome in a toast.
import { useCallback } from 'react';
import { useAppTranslation } from '../context/TranslationContext';
import { useOverlays } from './useOverlays';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useAppTranslation();
  const { showToast, runWithErrorToast } = useOverlays();
  return useCallback(
    (text) =>
      runWithErrorToast(async () => {
        await (await import('expo-clipboard')).setStringAsync(text);
        showToast({ title: t('chats.copied') });
      }),
    [t, showToast, runWithErrorToast],
  );
}
