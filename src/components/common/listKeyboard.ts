// Makes a list one Tab stop on desktop: the arrow keys move between its rows, and between it and its search field.
// They also move between radio buttons, tabs and a toolbar's buttons.
import { sortBy } from 'es-toolkit/array/sortBy';

export const SEARCH_FIELD_SELECTOR = 'input[enterkeyhint=search]';
const LIST_SELECTOR = '[data-row-list]';
const CELL_SELECTOR = '[data-list-cell]';
const CONTROL_SELECTOR = 'button:enabled, a[href], [tabindex="0"]';
const SCOPE_SELECTOR = '[data-screen], [aria-modal], [data-list-scope]';
const GROUP_SELECTOR = '[role=radiogroup], [role=tablist], [role=toolbar]';
const ROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
const CONTROL_STEPS: Record<string, number> = { ArrowRight: 1, ArrowLeft: -1 };

/** For a FlashList whose cells are `ListCell`s. */
export const ROW_LIST_PROPS = { dataSet: { rowList: 'rows' } };
/** The same, and Enter in the search field opens the first row. */
export const RESULT_LIST_PROPS = { dataSet: { rowList: 'results' } };
/** For a panel with its own search field and list, inside a screen that has another list. */
export const LIST_SCOPE_PROPS = { dataSet: { listScope: true } };
/** For the control that the up and down keys focus, instead of its row's first. Of several, the last one is used. */
export const ROW_TARGET_PROPS = { dataSet: { rowTarget: true } };
/** For a row of equal columns. The up and down keys keep the column, and the others continue in the next row. */
export const GRID_ROW_PROPS = { dataSet: { gridRow: true } };

const getCellIndex = (cell: HTMLElement): number => Number(cell.dataset.listCell);
const isGridCell = (cell: Element): boolean => cell.querySelector('[data-grid-row]') !== null;
const listControls = (cell: Element): HTMLElement[] => [...cell.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];

/** In visual order, which recycling makes different from the DOM's. */
function listCells(list: Element): HTMLElement[] {
  const cells = [...list.querySelectorAll<HTMLElement>(CELL_SELECTOR)].filter((cell) => listControls(cell).length > 0);
  return sortBy(cells, [getCellIndex]);
}

function findRowTarget(cell: Element): HTMLElement | undefined {
  const controls = listControls(cell);
  return controls.findLast(({ dataset }) => dataset.rowTarget) ?? controls[0];
}

/** Returns a function that later finds the row of `element` or, after that row's removal, the one at its index. */
export function createRowLocator(element: Element): () => HTMLElement | undefined {
  const cell = element.closest<HTMLElement>(CELL_SELECTOR);
  const list = cell?.closest(LIST_SELECTOR);
  if (!cell || !list) return () => undefined;
  const index = getCellIndex(cell);
  return () => {
    const cells = cell.isConnected ? [cell] : listCells(list);
    const nearestCell = cells.find((entry) => getCellIndex(entry) >= index) ?? cells.at(-1);
    return nearestCell && findRowTarget(nearestCell);
  };
}

/** Reports added and removed elements in the list that has the keyboard focus, until the user's next input. */
export function observeFocusedList(onChange: () => void): void {
  const { activeElement } = document;
  const list = activeElement?.matches(':focus-visible') && activeElement.closest(LIST_SELECTOR);
  if (!list) return;
  const observer = new MutationObserver(onChange);
  observer.observe(list, { childList: true, subtree: true });
  for (const type of ['keydown', 'pointerdown'])
    window.addEventListener(type, () => observer.disconnect(), { capture: true, once: true });
}

function moveFocus(event: KeyboardEvent, target: HTMLElement | null | undefined): void {
  if (!target) return;
  event.preventDefault();
  target.focus({ preventScroll: true });
  target.scrollIntoView({ block: 'nearest' });
}

/** The first list in the screen or dialog of `element`. */
function findNearestList(element: Element): HTMLElement | null | undefined {
  return element.closest(SCOPE_SELECTOR)?.querySelector<HTMLElement>(LIST_SELECTOR);
}

export function scrollNearestList(element: Element, pageCount: number): void {
  const list = findNearestList(element);
  if (list) list.scrollTop += pageCount * list.clientHeight;
}

function handleSearchFieldKey(event: KeyboardEvent, field: Element): void {
  const list = findNearestList(field);
  const opensResult = event.key === 'Enter' && list?.dataset.rowList === 'results';
  if (!list || !(opensResult || event.key === 'ArrowDown')) return;
  const [firstControl] = listCells(list).flatMap(listControls);
  moveFocus(event, firstControl);
  if (opensResult) firstControl?.click();
}

/** A screen's header has the focus when the screen opens. */
function handleHeaderKey(event: KeyboardEvent, header: Element): void {
  const list = findNearestList(header);
  if (list && event.key === 'ArrowDown') moveFocus(event, listCells(list).map(findRowTarget)[0]);
}

function handleGroupKey(event: KeyboardEvent, group: Element): void {
  const step = ROW_STEPS[event.key] ?? CONTROL_STEPS[event.key];
  const controls = listControls(group);
  if (step) moveFocus(event, controls.at((controls.indexOf(event.target as HTMLElement) + step) % controls.length));
}

export function handleListKey(event: KeyboardEvent): void {
  const { key, target } = event;
  if (event.altKey || event.ctrlKey || event.metaKey || event.isComposing || !(target instanceof HTMLElement)) return;
  if (target.matches(SEARCH_FIELD_SELECTOR)) return handleSearchFieldKey(event, target);
  if (target.matches('[data-screen] > :first-child')) return handleHeaderKey(event, target);
  const group = target.closest(GROUP_SELECTOR);
  if (group) return handleGroupKey(event, group);
  const cell = target.closest<HTMLElement>(CELL_SELECTOR);
  const list = cell?.closest<HTMLElement>(LIST_SELECTOR);
  if (!cell || !list || (target.role === 'slider' && CONTROL_STEPS[key])) return;
  const cells = listCells(list);
  const controls = listControls(cell);
  const searchField = list.closest(SCOPE_SELECTOR)?.querySelector<HTMLElement>(SEARCH_FIELD_SELECTOR);

  if (key === 'Tab') {
    // The browser moves the focus after this event, and skips the other rows while they are out of the tab order.
    const skippedControls = cells
      .flatMap((otherCell) => (otherCell === cell ? [] : listControls(otherCell)))
      .filter(({ tabIndex }) => tabIndex === 0);
    const setTabIndex = (tabIndex: number): void => skippedControls.forEach((control) => (control.tabIndex = tabIndex));
    setTabIndex(-1);
    setTimeout(setTabIndex, 0, 0);
  } else if (ROW_STEPS[key]) {
    const nextCell = cells[cells.indexOf(cell) + ROW_STEPS[key]];
    if (nextCell && isGridCell(nextCell))
      moveFocus(
        event,
        listControls(nextCell)
          .slice(0, controls.indexOf(target) + 1)
          .at(-1),
      );
    else if (nextCell) moveFocus(event, findRowTarget(nextCell));
    else if (key === 'ArrowUp') moveFocus(event, searchField);
  } else if (key === 'Escape' && list.dataset.rowList === 'results') {
    moveFocus(event, searchField);
  } else if (CONTROL_STEPS[key]) {
    const sequence = isGridCell(cell) ? cells.flatMap(listControls) : controls;
    moveFocus(event, sequence[sequence.indexOf(target) + CONTROL_STEPS[key]]);
  }
}
