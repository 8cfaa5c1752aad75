// Everything but sign-in and Today is one bundle that loads after the first frame.
import { useSyncExternalStore } from 'react';
import { loadOnce } from '../services/loadOnce';

const listeners = new Set();
let parts;

export const loadLaterParts = loadOnce(async () => {
    parts = await import('./laterParts');
    listeners.forEach((listener) => listener());
    return parts;
});

function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

/** The bundle's exports, or undefined until it has loaded. */
export const useLaterParts = () => useSyncExternalStore(subscribe, () => parts);
