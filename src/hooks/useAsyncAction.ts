// The pending state and the translated error of a form's submission.
import { useRef, useState } from 'react';
import { useAppTranslation } from '../context/TranslationContext';
import { hasErrorReason } from '../domain/common/errors';
import { getErrorText } from '../i18n/translator';
import { useIsOnline } from './useIsOnline';

export interface AsyncAction {
  isPending: boolean;
  error: unknown;
  errorText: string | undefined;
  /** Ignored while an earlier action is pending. */
  runAction(action: () => unknown): Promise<void>;
  clearError(): void;
}

export function useAsyncAction(): AsyncAction {
  const { t } = useAppTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>();
  const isRunningRef = useRef(false);
  const isOnline = useIsOnline();
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && hasErrorReason(error, 'common.errors.offline')) setError(undefined);
  }

  async function runAction(action: () => unknown): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await action();
    } catch (actionError) {
      setError(actionError);
    }
    isRunningRef.current = false;
    setIsPending(false);
  }

  return {
    isPending,
    error,
    errorText: error ? getErrorText(error, t) : undefined,
    runAction,
    clearError: () => setError(undefined),
  };
}
