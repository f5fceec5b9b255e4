// The placeholder or poster from a message, which fills its parent, on desktop.
import type { ReactNode } from 'react';
import type { InlinePreviewProps } from './mediaProps';

/** The inset hides the edge that the blur fades. */
const BLURRED_STYLE = { inset: -4, filter: 'blur(2px)' };

export function InlinePreview({ uri, isBlurred }: InlinePreviewProps): ReactNode {
  const background = `center / cover url("${uri}")`;
  return (
    <div
      data-testid="inline-preview"
      style={{ position: 'absolute', inset: 0, background, ...(isBlurred && BLURRED_STYLE) }}
    />
  );
}
