// User text with tappable links. Render it inside a Text.
import { lazy, Suspense, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

/** Every link has a dot or a colon inside a word. Other text does not load the tokenizer. */
const LINK_CANDIDATE_PATTERN = /\S[.:][^\s.\d]|\/\/\S/;
const TokenizedText = lazy(() => import('./TokenizedText'));

export function LinkedText({ text }: { text: string }): ReactNode {
  if (!LINK_CANDIDATE_PATTERN.test(text)) return text;
  return (
    <ErrorBoundary fallback={text}>
      <Suspense fallback={text}>
        <TokenizedText text={text} />
      </Suspense>
    </ErrorBoundary>
  );
}
