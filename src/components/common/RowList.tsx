// A virtualized list of cards with the list gutter, centered in wide panes.
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { LAYOUT } from '../../config/designTokens';
import { ListCell } from './ListCell';
import { ROW_LIST_PROPS } from './listKeyboard';
import { PlainView } from './plainElements';

/** Without this, a row that moves to the top would be inserted above the viewport. */
const NO_POSITION_ANCHOR = { disabled: true };
/** Fills the viewport in fewer layout passes than the default of two rows at a time. */
const FIRST_DRAW_OPTIONS = { initialDrawBatchSize: 12 };
const SCROLLING_DRAW_DISTANCE = 200;

/** Wraps each row, header and footer of a `RowList`. */
export function RowFrame({ children }: PropsWithChildren): ReactNode {
  return <PlainView style={styles.frame}>{children}</PlainView>;
}

export function RowList<T>(props: FlashListProps<T> & { ref?: Ref<FlashListRef<T>> }): ReactNode {
  // The first frame has only the visible rows.
  const [drawDistance, setDrawDistance] = useState(0);
  return (
    <FlashList
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      onLoad={() => setDrawDistance(SCROLLING_DRAW_DISTANCE)}
      overrideProps={FIRST_DRAW_OPTIONS}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      {...ROW_LIST_PROPS}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: LAYOUT.maxContentWidth,
    alignSelf: 'center',
    gap: LAYOUT.rowGap,
    paddingHorizontal: LAYOUT.listGutter,
    paddingVertical: LAYOUT.rowGap / 2,
  },
});
