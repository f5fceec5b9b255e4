// Runs a pure state machine, and the effects that follow from its state.
import { isEqual } from 'es-toolkit/predicate/isEqual';

export interface StateRunner<State, Event> {
  getState(): State;
  /** An event that an effect dispatches is applied after all effects of the current one. */
  dispatchEvent(event: Event): void;
  /**
   * Calls `startEffect` whenever the selected value changes to anything but `null`, `undefined` or `false`. The function
   * that it returns is called at the next change. Effects run in the order in which they were added.
   */
  addEffect<Value>(
    selectValue: (state: State) => Value | null | undefined | false,
    startEffect: (value: Value) => (() => void) | void,
  ): void;
}

export function createStateRunner<State, Event>(
  initialState: State,
  applyEvent: (state: State, event: Event) => State,
): StateRunner<State, Event> {
  const pendingEvents: Event[] = [];
  const effectUpdaters: (() => void)[] = [];
  let state = initialState;

  return {
    getState: () => state,
    dispatchEvent(event) {
      if (pendingEvents.push(event) > 1) return;
      try {
        for (const pendingEvent of pendingEvents) {
          state = applyEvent(state, pendingEvent);
          effectUpdaters.forEach((updateEffect) => updateEffect());
        }
      } finally {
        pendingEvents.length = 0;
      }
    },
    addEffect(selectValue, startEffect) {
      let currentValue: unknown;
      let stopEffect: (() => void) | void;
      effectUpdaters.push(() => {
        const value = selectValue(state);
        if (isEqual(value, currentValue)) return;
        currentValue = value;
        stopEffect?.();
        stopEffect = value === null || value === undefined || value === false ? undefined : startEffect(value);
      });
    },
  };
}

/** Returns a function that cancels the timer. */
export function startTimeout(callback: () => void, delayMs: number): () => void {
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}
