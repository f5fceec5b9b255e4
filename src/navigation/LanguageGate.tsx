// Renders the app once its language is loaded.
import type { PropsWithChildren, ReactNode } from 'react';
import { useActiveLanguage } from '../hooks/useActiveLanguage';

export function LanguageGate({ children }: PropsWithChildren): ReactNode {
  return useActiveLanguage() && children;
}
