// The active translation. Each `useTranslation` call copies the i18next instance, which is too slow for every list row.
import { memoize } from 'es-toolkit/function/memoize';
import type { i18n, TFunction } from 'i18next';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Translation {
  t: TFunction;
  i18n: i18n;
}

const TranslationContext = createContext<Translation | null>(null);

/** i18next resolves a key anew at each call, and every list row makes several. */
function cachePlainKeys(t: TFunction): TFunction {
  const translateKey = t as (key: string, options?: object) => string;
  const translatePlainKey = memoize((key: string) => translateKey(key));
  return ((key: string, options?: object) =>
    options ? translateKey(key, options) : translatePlainKey(key)) as TFunction;
}

export function TranslationProvider({ translator, children }: PropsWithChildren<{ translator: i18n }>): ReactNode {
  const { t, i18n } = useTranslation('translation', { i18n: translator });
  const translation = useMemo(() => ({ t: cachePlainKeys(t), i18n }), [t, i18n]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useAppTranslation(): Translation {
  return use(TranslationContext)!;
}
