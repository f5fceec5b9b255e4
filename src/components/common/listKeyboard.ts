// Makes a list one Tab stop on desktop: the arrow keys move between its rows, and between it and its search field.
import { sortBy } from 'es-toolkit/array/sortBy';

export const SEARCH_FIELD_SELECTOR = 'input[enterkeyhint=search]';
const LIST_SELECTOR = '[data-row-list]';
const CELL_SELECTOR = '[data-list-cell]';
const CONTROL_SELECTOR = 'button:enabled, a[href], [tabindex="0"]';
const SCOPE_SELECTOR = '[data-screen], [aria-modal], [data-list-scope]';
const ROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };
const CONTROL_STEPS: Record<string, number> = { ArrowRight: 1, ArrowLeft: -1 };

/** For a FlashList whose cells are `ListCell`s. */
export const ROW_LIST_PROPS = { dataSet: { rowList: 'rows' } };
/** The same, and Enter in the search field opens the first row. */
export const RESULT_LIST_PROPS = { dataSet: { rowList: 'results' } };
/** For a panel with its own search field and list, inside a screen that has another list. */
export const LIST_SCOPE_PROPS = { dataSet: { listScope: true } };

const listControls = (cell: Element): HTMLElement[] => [...cell.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)];

/** In visual order, which recycling makes different from the DOM's. */
function listCells(list: Element): HTMLElement[] {
  const cells = [...list.querySelectorAll<HTMLElement>(CELL_SELECTOR)].filter((cell) => listControls(cell).length > 0);
  return sortBy(cells, [({ dataset }) => Number(dataset.listCell)]);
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

export function handleListKey(event: KeyboardEvent): void {
  const { key, target } = event;
  if (event.altKey || event.ctrlKey || event.metaKey || event.isComposing || !(target instanceof HTMLElement)) return;
  if (target.matches(SEARCH_FIELD_SELECTOR)) return handleSearchFieldKey(event, target);
  const cell = target.closest<HTMLElement>(CELL_SELECTOR);
  const list = cell?.closest<HTMLElement>(LIST_SELECTOR);
  if (!cell || !list || (target.role === 'slider' && key !== 'Tab')) return;
  const cells = listCells(list);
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
    if (nextCell) moveFocus(event, listControls(nextCell)[0]);
    else if (key === 'ArrowUp') moveFocus(event, searchField);
  } else if (key === 'Escape' && list.dataset.rowList === 'results') {
    moveFocus(event, searchField);
  } else if (CONTROL_STEPS[key]) {
    const controls = listControls(cell);
    moveFocus(event, controls[controls.indexOf(target) + CONTROL_STEPS[key]]);
  }
}
