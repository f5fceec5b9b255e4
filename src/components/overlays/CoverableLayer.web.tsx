// A layer that the keyboard and screen readers skip while something modal covers it, on desktop.
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CoverableLayerProps } from '../common/platformProps';

export function CoverableLayer({ isCovered, keepsTyping, style, children }: CoverableLayerProps): ReactNode {
  const layerRef = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    if (!isCovered) return;
    const layer = layerRef.current!;
    const field = keepsTyping ? layer.querySelector(':read-write:focus') : null;
    const disableLayer = (): void => void (layer.inert = true);
    if (field) field.addEventListener('blur', disableLayer);
    else disableLayer();
    return () => {
      field?.removeEventListener('blur', disableLayer);
      layer.inert = false;
    };
  }, [isCovered, keepsTyping]);
  return (
    <View ref={layerRef} style={style}>
      {children}
    </View>
  );
}
