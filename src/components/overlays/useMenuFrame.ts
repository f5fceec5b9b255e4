// Where a menu opens: at the pointer or, for a message, as near to it as leaves the message visible.
import { maxBy } from 'es-toolkit/array/maxBy';
import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LAYOUT } from '../../config/designTokens';
import type { MenuRequest } from '../../types/overlays';
import { listFreeAreas, moveInside, type Rectangle } from '../../utils/popoverPosition';
import { useIsNarrowWindow, useTextScale } from '../common/useTextScale';

export const MENU_ITEM_HEIGHT = 46;
const MENU_WIDTHS = { plain: 240, compactRow: 280, twoColumns: 362 };
const BORDER_HEIGHT = 3;
const PADDING_HEIGHT = 10;
const SUBJECT_MARGIN = 4;
/** With less height beside its message, the menu covers a part of the message instead. */
const MIN_SCROLLING_HEIGHT = 4.5 * MENU_ITEM_HEIGHT;

interface MenuFrame {
  frame: ViewStyle;
  subject: Rectangle | undefined;
  hasTwoColumns: boolean;
  onContentSizeChange(width: number, height: number): void;
}

function addMargin({ x, y, width, height }: Rectangle): Rectangle {
  return { x, width, y: y - SUBJECT_MARGIN, height: height + 2 * SUBJECT_MARGIN };
}

export function useMenuFrame({ items, anchor, measureSubject }: MenuRequest): MenuFrame {
  const windowSize = useWindowDimensions();
  const textScale = Math.max(1, useTextScale());
  const canHaveTwoColumns = !useIsNarrowWindow(LAYOUT.tileRowMinWidth);
  const insets = useSafeAreaInsets();
  const [contentHeight, setContentHeight] = useState<number>();
  const [subjectFrame, setSubjectFrame] = useState(measureSubject);
  // Opening the menu closes the keyboard, which moves the message.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setSubjectFrame(measureSubject?.()));
    return () => subscription.remove();
  }, [measureSubject]);

  const margin = LAYOUT.listGutter;
  const bounds = {
    x: margin,
    y: insets.top + margin,
    width: windowSize.width - 2 * margin,
    height: windowSize.height - insets.top - insets.bottom - 2 * margin,
  };
  const subject = subjectFrame && addMargin(subjectFrame);
  const findArea = (width: number, height: number): Rectangle | undefined => {
    const areas = (subject ? listFreeAreas(bounds, subject) : []).filter((area) => area.width >= width);
    return areas.find((area) => area.height >= height) ?? maxBy(areas, (area) => area.height);
  };
  const labelledCount = items.filter(({ isCompact }) => !isCompact).length;
  const hasCompactRow = labelledCount < items.length;
  const estimateHeight = (columnCount: number): number =>
    (Math.ceil(labelledCount / columnCount) + Number(hasCompactRow)) * MENU_ITEM_HEIGHT + PADDING_HEIGHT;
  const scaleWidth = (width: number): number => Math.min(width * textScale, bounds.width);
  const columnWidth = scaleWidth(hasCompactRow ? MENU_WIDTHS.compactRow : MENU_WIDTHS.plain);
  const columnHeight = estimateHeight(1) + BORDER_HEIGHT;
  const hasTwoColumns = canHaveTwoColumns && (findArea(columnWidth, columnHeight)?.height ?? Infinity) < columnHeight;

  const width = hasTwoColumns ? scaleWidth(MENU_WIDTHS.twoColumns) : columnWidth;
  const height = (contentHeight ?? estimateHeight(hasTwoColumns ? 2 : 1)) + BORDER_HEIGHT;
  const freeArea = findArea(width, height);
  const area = freeArea && freeArea.height >= Math.min(height, MIN_SCROLLING_HEIGHT) ? freeArea : bounds;
  const { x, y } = moveInside({ ...anchor, width, height }, area);
  return {
    subject,
    hasTwoColumns,
    frame: { left: x, top: y, width, maxHeight: area.height },
    onContentSizeChange: (_, newHeight) => setContentHeight(newHeight),
  };
}
