import { useCallback, useLayoutEffect, useRef } from 'react';

/** The latest `callback` behind one identity, so that memoised rows don't render again. */
export function useStableCallback(callback) {
    const latest = useRef(callback);
    useLayoutEffect(() => {
        latest.current = callback;
    });
    return useCallback((...args) => latest.current(...args), []);
}
