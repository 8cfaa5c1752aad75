import { createAction } from '@reduxjs/toolkit';
import { splitFileKey } from '../utils/records/fileKeys';

/** [[key, file]]. A file is { records, syncState }, each by entity and then id. */
export const filesStored = createAction('shelves/filesStored');
/** [[key, value]]. An undefined value removes the entry. */
export const localChanged = createAction('local/changed');
export const statusChanged = createAction('status/changed');

// Plain reducers: Immer would walk and freeze every record that loads.
export const reducers = {
    /** Mirrors the record files on disk, split as they are, so an edit copies little. */
    shelves(state = {}, action) {
        if (!filesStored.match(action)) return state;
        const next = { ...state };
        for (const [key, file] of action.payload) {
            const { shelf, part } = splitFileKey(key);
            if (next[shelf] === state[shelf]) next[shelf] = { ...state[shelf] };
            next[shelf][part] = file;
        }
        return next;
    },

    /** Drafts and preferences, which stay on this device. */
    local(state = {}, action) {
        if (!localChanged.match(action)) return state;
        const entries = Object.entries({ ...state, ...Object.fromEntries(action.payload) });
        return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
    },

    status(
        state = {
            pulledOnce: false,
            pulledCount: 0,
            firstPullFailed: false,
            saveFailed: false,
            problem: null,
        },
        action,
    ) {
        return statusChanged.match(action) ? { ...state, ...action.payload } : state;
    },
};
