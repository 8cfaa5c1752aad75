import { createContext, useContext } from 'react';

/** Holds the one open sheet and the latest toast. It is apart from their libraries, which load after Today. */
export function createOverlays() {
    const listeners = new Set();
    let state = { sheet: null, sheetKey: 0, toast: null };

    function change(fields) {
        state = { ...state, ...fields };
        listeners.forEach((listener) => listener());
    }

    return {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        openSheet: (sheet) => change({ sheet, sheetKey: state.sheetKey + 1 }),
        closeSheet: () => state.sheet && change({ sheet: null }),
        /** Options are `failed` and `onUndo`. */
        toast: (message, options) => change({ toast: { message, ...options } }),
        dismissToast: () => state.toast && change({ toast: null }),
    };
}

export const OverlayContext = createContext(null);

export const useOverlays = () => useContext(OverlayContext);

/** Inside a sheet: { Input, setUnsaved, requestClose }. */
export const SheetContext = createContext(null);
