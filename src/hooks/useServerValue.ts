// A value that a callable returns. It is requested again on reconnection and when `fetchValue` changes.
import { useEffect, useRef, useState } from 'react';
import { useIsOnline } from './useIsOnline';

interface ServerValue<T> {
  /** `undefined` until the first response. A later failure keeps it. */
  value?: T;
  error?: unknown;
  /** For the response of a change. It supersedes the request in flight. */
  setValue(value: T): void;
  reloadValue(): void;
}

/** A change of `revision` also repeats the request. */
export function useServerValue<T>(fetchValue: () => Promise<T>, revision?: unknown): ServerValue<T> {
  const isOnline = useIsOnline();
  const [state, setState] = useState<{ value?: T; error?: unknown }>({});
  const [reloadCount, setReloadCount] = useState(0);
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => {
    const controller = (controllerRef.current = new AbortController());
    fetchValue().then(
      (value) => controller.signal.aborted || setState({ value }),
      (error: unknown) => controller.signal.aborted || setState(({ value }) => ({ value, error })),
    );
    return () => controller.abort();
  }, [fetchValue, revision, isOnline, reloadCount]);

  return {
    ...state,
    setValue(value) {
      controllerRef.current?.abort();
      setState({ value });
    },
    reloadValue() {
      setState(({ value }) => ({ value }));
      setReloadCount((count) => count + 1);
    },
  };
}
