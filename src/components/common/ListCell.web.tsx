// The container of a FlashList row on desktop. Recycled rows keep their position in the DOM, so `reading-order`
// gives the Tab key and screen readers the visual order. public/index.html sets `reading-flow` on the parent.
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { ListCellProps } from './platformProps';

const CELL_ATTRIBUTES = { dataSet: { listCell: true } };

export function ListCell({ index, style, ...props }: ListCellProps): ReactNode {
  return <View {...props} {...CELL_ATTRIBUTES} style={[style, { readingOrder: String(index) } as ViewStyle]} />;
}
