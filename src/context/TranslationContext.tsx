// The active translation. Each `useTranslation` call copies the i18next instance, which is too slow for every list row.
import type { i18n } from 'i18next';
import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation, type UseTranslationResponse } from 'react-i18next';

type Translation = UseTranslationResponse<'translation', undefined>;

const TranslationContext = createContext<Translation | null>(null);

export function TranslationProvider({ translator, children }: PropsWithChildren<{ translator: i18n }>): ReactNode {
  return (
    <TranslationContext value={useTranslation('translation', { i18n: translator })}>{children}</TranslationContext>
  );
}

export function useAppTranslation(): Translation {
  return use(TranslationContext)!;
}
