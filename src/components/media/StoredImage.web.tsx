// A local image that fills its parent, on desktop.
import type { ReactNode } from 'react';
import type { StoredImageProps } from './mediaProps';

export function StoredImage({ uri, fit, label = '', isTopAligned, onError }: StoredImageProps): ReactNode {
  return (
    <img
      src={uri}
      alt={label}
      decoding="async"
      draggable={false}
      onError={onError}
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: fit,
        objectPosition: isTopAligned ? 'top' : 'center',
      }}
    />
  );
}
