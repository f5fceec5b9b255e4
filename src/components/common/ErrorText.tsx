// An error line that assistive technology announces.
import type { ReactNode } from 'react';
import { ThemedText } from './ThemedText';

export function ErrorText({ text }: { text: string | undefined }): ReactNode {
  if (!text) return null;
  return (
    <ThemedText role="alert" aria-live="assertive" variant="help" tone="destructive">
      {text}
    </ThemedText>
  );
}
