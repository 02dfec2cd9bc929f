import { useCallback, useLayoutEffect, useRef } from 'react';

/** A gesture takes on new callbacks a moment late. This one stays the same and calls the latest. */
export function useSteady<Value>(listener: (value: Value) => void): (value: Value) => void {
  const latest = useRef(listener);
  useLayoutEffect(() => {
    latest.current = listener;
  });
  return useCallback((value) => latest.current(value), []);
}
