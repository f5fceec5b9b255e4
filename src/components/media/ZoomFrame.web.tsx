// Zooms its child with the wheel, a pinch, a double click or buttons, on desktop.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TransformComponent, TransformWrapper } from 'react-zoom-pan-pinch';
import { CORNER_RADIUS } from '../../config/designTokens';
import { MEDIA_FILLS } from '../../config/mediaTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { IconButton } from '../common/IconButton';
import type { ZoomFrameProps } from './mediaProps';

export function ZoomFrame({ maxScale, children }: ZoomFrameProps): ReactNode {
  const { t } = useAppTranslation();
  return (
    <TransformWrapper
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
          <View style={styles.controls}>
            <IconButton icon="remove" tone="inverse" label={t('media.zoomOut')} onPress={() => zoomOut()} />
            <IconButton icon="add" tone="inverse" label={t('media.zoomIn')} onPress={() => zoomIn()} />
          </View>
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
