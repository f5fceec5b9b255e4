// Zooms its child with the wheel, a pinch, a double click or buttons, on desktop.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransformComponent, TransformWrapper, type ReactZoomPanPinchRef } from 'react-zoom-pan-pinch';
import { CORNER_RADIUS } from '../../config/designTokens';
import { MEDIA_FILLS, MIN_ZOOMED_SCALE } from '../../config/mediaTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { IconButton } from '../common/IconButton';
import type { ZoomFrameProps } from './mediaProps';

export function ZoomFrame({ maxScale, isCurrent, onZoomChange, children }: ZoomFrameProps): ReactNode {
  const { t } = useAppTranslation();
  const zoomRef = useRef<ReactZoomPanPinchRef>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => {
    if (!isCurrent && isZoomed) zoomRef.current?.centerView(1, 0);
  }, [isCurrent, isZoomed]);

  function handleScale(scale: number): void {
    if (isZoomed === scale > MIN_ZOOMED_SCALE) return;
    setIsZoomed(!isZoomed);
    onZoomChange(!isZoomed);
  }

  return (
    <TransformWrapper
      ref={zoomRef}
      // While it is not zoomed, a drag belongs to the viewer's swipe.
      panning={{ disabled: !isZoomed }}
      onTransform={(_zoom, { scale }) => handleScale(scale)}
      centerOnInit
      centerZoomedOut
      maxScale={maxScale}
      doubleClick={{ mode: 'toggle', step: 1.5 }}
      wheel={{ step: 0.004 }}
    >
      {({ zoomIn, zoomOut }) => (
        <>
          <TransformComponent wrapperStyle={{ position: 'absolute', width: '100%', height: '100%', cursor: 'grab' }}>
            {children}
          </TransformComponent>
          {isCurrent && (
            <View style={styles.controls}>
              <IconButton icon="remove" tone="inverse" label={t('media.zoomOut')} onPress={() => zoomOut()} />
              <IconButton icon="add" tone="inverse" label={t('media.zoomIn')} onPress={() => zoomIn()} />
            </View>
          )}
        </>
      )}
    </TransformWrapper>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    flexDirection: 'row',
    borderRadius: CORNER_RADIUS.pill,
    backgroundColor: MEDIA_FILLS.controls,
  },
});
