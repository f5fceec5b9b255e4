// Zooms its child with the wheel, a pinch, a double click, buttons or keys, on desktop.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransformComponent, TransformWrapper, type ReactZoomPanPinchRef } from 'react-zoom-pan-pinch';
import { CORNER_RADIUS } from '../../config/designTokens';
import { MEDIA_FILLS, MIN_ZOOMED_SCALE } from '../../config/mediaTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { useViewerKeys } from '../../hooks/useViewerKeys';
import { IconButton } from '../common/IconButton';
import type { ZoomFrameProps } from './mediaProps';

const PAN_STEP = 100;

export function ZoomFrame({ maxScale, isCurrent, onZoomChange, children }: ZoomFrameProps): ReactNode {
  const { t } = useAppTranslation();
  const zoomRef = useRef<ReactZoomPanPinchRef>(null);
  const [isZoomed, setIsZoomed] = useState(false);
  useEffect(() => {
    if (!isCurrent && isZoomed) zoomRef.current?.centerView(1, 0);
  }, [isCurrent, isZoomed]);
  const panPicture = (x: number, y: number): void => void zoomRef.current?.panBy(x * PAN_STEP, y * PAN_STEP, 0);
  useViewerKeys(
    {
      '+': () => zoomRef.current?.zoomIn(),
      '=': () => zoomRef.current?.zoomIn(),
      '-': () => zoomRef.current?.zoomOut(),
      ...(isZoomed && {
        ArrowLeft: () => panPicture(1, 0),
        ArrowRight: () => panPicture(-1, 0),
        ArrowUp: () => panPicture(0, 1),
        ArrowDown: () => panPicture(0, -1),
      }),
    },
    isCurrent,
  );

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
