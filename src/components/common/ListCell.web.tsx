// The container of a FlashList row on desktop. Recycled rows keep their position in the DOM, so `reading-order`
// gives the Tab key and screen readers the visual order. public/index.html sets `reading-flow` on the parent.
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { ListCellProps } from './platformProps';

export function ListCell({ index, style, onLayout, ...props }: ListCellProps): ReactNode {
  // react-native-web reports a layout from a timer. The list may be shorter by then, and throws for a removed index.
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => void (onLayoutRef.current = undefined);
  }, [onLayout]);
  return (
    <View
      {...props}
      {...{ dataSet: { listCell: index } }}
      onLayout={(event) => onLayoutRef.current?.(event)}
      style={[style, { readingOrder: String(index) } as ViewStyle]}
    />
  );
}
