// The container of a FlashList row on phones.
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListCellProps } from './platformProps';

export function ListCell({ index, ...props }: ListCellProps): ReactNode {
  return <View {...props} />;
}
