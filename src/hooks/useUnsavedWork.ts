// Requests confirmation before navigation, a reload, closing the window or "Use here" discards a screen's work.
import { useEffect, useEffectEvent } from 'react';
import { useNavigationStore } from '../context/AccountContext';
import { useScreenId } from '../context/ScreenContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { UnsavedWork } from '../types/overlays';

type UnsavedWorkOptions = Partial<Pick<UnsavedWork, 'isLostOnTabChange' | 'onDiscard'> & UnsavedWork['prompt']>;

export function useUnsavedWork(hasUnsavedWork: boolean, options: UnsavedWorkOptions = {}): void {
  const { t } = useAppTranslation();
  const store = useNavigationStore();
  const screenId = useScreenId();
  const {
    title = t('navigation.discardTitle'),
    body = t('navigation.discardBody'),
    confirmLabel = t('messages.voice.discard'),
    isLostOnTabChange = false,
  } = options;
  const handleDiscard = useEffectEvent(() => options.onDiscard?.());

  useEffect(() => {
    if (!hasUnsavedWork || !screenId) return;
    const prompt = { title, body, confirmLabel };
    const work: UnsavedWork = { screenId, prompt, isLostOnTabChange, onDiscard: () => handleDiscard() };
    store.setState(({ unsavedWork }) => ({ unsavedWork: [...unsavedWork, work] }));
    return () => store.setState(({ unsavedWork }) => ({ unsavedWork: unsavedWork.filter((entry) => entry !== work) }));
  }, [store, hasUnsavedWork, screenId, title, body, confirmLabel, isLostOnTabChange]);
}
