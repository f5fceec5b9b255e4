// Dragging a list item by its marker: vertically to reorder it, sideways to change its depth.
import type { EditorView } from '@codemirror/view';
import { isListItem, type NoteLine } from '../../../domain/favorite/noteLines';
import { dispatchEdit } from './editorState';
import { listItemLines, moveItem, shiftItems } from './lineCommands';
import { getLineAt, linesField } from './lineState';

const MIN_DRAG_DISTANCE = 8;
const MIN_SHIFT_DISTANCE = 24;
/** A touch that moves vertically within this duration scrolls, unless it is on the grip. */
const HOLD_DURATION_MS = 250;
const SCROLL_MARGIN = 48;
const SCROLL_STEP = 10;

/** The item that `item` passes when it is dropped at `clientY`. It is never inserted among deeper items. */
function findTarget(view: EditorView, item: NoteLine, clientY: number): NoteLine | undefined {
  const lines = view.state.field(linesField);
  const pointerIndex = getLineAt(view.state, view.lineBlockAtHeight(clientY - view.documentTop).from).index;
  const isCandidate = (line: NoteLine): boolean => isListItem(line) && line.depth <= item.depth;
  return pointerIndex < item.index
    ? lines.slice(pointerIndex, item.index).find(isCandidate)
    : lines.slice(item.index + 1, pointerIndex + 1).findLast(isCandidate);
}

function trackDrag(view: EditorView, marker: HTMLElement, start: PointerEvent): void {
  const controller = new AbortController();
  const options = { signal: controller.signal, passive: false };
  const { doc } = view.state;
  const item = getLineAt(view.state, view.posAtDOM(marker));
  const [indicator, preview] = ['note-drop-line', 'note-drag-preview'].map((className) =>
    Object.assign(document.createElement('div'), { className }),
  ) as [HTMLDivElement, HTMLDivElement];
  const startsAtOnce = start.pointerType === 'mouse' || start.target === marker.firstChild;
  const isLongPress = ({ timeStamp }: Event): boolean => startsAtOnce || timeStamp - start.timeStamp > HOLD_DURATION_MS;
  let pointer: PointerEvent | undefined;

  function drawFrame(): void {
    if (controller.signal.aborted || !pointer) return;
    // Another person's edit has outdated `item`.
    if (view.state.doc !== doc) return endDrag();
    const { top, bottom } = view.scrollDOM.getBoundingClientRect();
    const { clientX, clientY } = pointer;
    view.scrollDOM.scrollTop +=
      SCROLL_STEP * (Number(clientY > bottom - SCROLL_MARGIN) - Number(clientY < top + SCROLL_MARGIN));
    const target = findTarget(view, item, clientY) ?? item;
    const edge =
      target.index > item.index
        ? view.lineBlockAt(listItemLines(view.state, target).at(-1)!.from).bottom
        : view.lineBlockAt(target.from).top;
    indicator.style.top = `${edge + view.documentTop - top}px`;
    preview.style.transform = `translate(${clientX - start.clientX}px, ${clientY - top}px) translateY(-50%)`;
    requestAnimationFrame(drawFrame);
  }

  function endDrag(): void {
    controller.abort();
    indicator.remove();
    preview.remove();
  }

  function handleMove(event: PointerEvent): void {
    const [distanceX, distanceY] = [Math.abs(event.clientX - start.clientX), Math.abs(event.clientY - start.clientY)];
    if (!pointer) {
      if (Math.max(distanceX, distanceY) < MIN_DRAG_DISTANCE || !(isLongPress(event) || distanceX > distanceY)) return;
      preview.textContent = marker.parentElement!.textContent;
      view.dom.append(indicator, preview);
      requestAnimationFrame(drawFrame);
    }
    pointer = event;
  }

  function handleRelease({ clientX, clientY }: PointerEvent): void {
    endDrag();
    if (!pointer || view.state.doc !== doc) return;
    const target = findTarget(view, item, clientY);
    const shift = clientX - start.clientX;
    const shiftSpec = Math.abs(shift) < MIN_SHIFT_DISTANCE ? null : shiftItems(view.state, shift > 0 ? 1 : -1, [item]);
    const spec = target ? moveItem(view.state, item, target) : shiftSpec;
    dispatchEdit(view, spec && { ...spec, scrollIntoView: false });
  }

  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', handleRelease, options);
  window.addEventListener('pointercancel', endDrag, options);
  marker.addEventListener('contextmenu', (event) => event.preventDefault(), options);
  marker.addEventListener('touchmove', (event) => (pointer || isLongPress(event)) && event.preventDefault(), options);
}

export function enableItemDrag(view: EditorView, marker: HTMLElement): void {
  // A browser lets a listener prevent scrolling only if one was there when the touch began.
  marker.addEventListener('touchmove', () => undefined, { passive: false });
  marker.addEventListener('pointerdown', (event) => {
    if (event.isPrimary && event.button === 0 && !view.state.readOnly) trackDrag(view, marker, event);
  });
}
