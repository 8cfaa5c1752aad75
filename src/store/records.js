// Reads records out of the store. Results keep their identity until the files behind them change.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { ENTITIES } from '../config/entities';
import { fileKeyOf, partTouches, shelfKeyOf, splitFileKey } from '../utils/records/fileKeys';
import { parentsOf } from '../utils/records/versions';

const NONE = [];
const NO_IDS = new Set();

export function selectFile(state, key) {
    const { shelf, part } = splitFileKey(key);
    return state.shelves[shelf]?.[part];
}

/** The stored version of one record, which may be a tombstone. */
export const selectStored = (state, entity, where) =>
    selectFile(state, fileKeyOf(entity, where))?.records[entity]?.[where.id];

const filesOn = weakMapMemoize((shelf, from, to) =>
    Object.keys(shelf)
        .filter((part) => partTouches(part, from, to))
        .sort()
        .map((part) => shelf[part]),
);

/** The files that hold an entity. Dated ones come in order, and a range narrows them to those it touches. */
export function selectFiles(state, entity, courseId, range) {
    const shelf = state.shelves[shelfKeyOf(entity, courseId)];
    const { from, to } = (ENTITIES[entity].file.dated && range) || {};
    return shelf ? filesOn(shelf, from, to) : NONE;
}

const storedIn = weakMapMemoize((files, entity) =>
    files.flatMap((file) => Object.values(file.records[entity] ?? {})),
);

const selectAllStored = (state, entity, courseId, range) =>
    storedIn(selectFiles(state, entity, courseId, range), entity);

const splitLiveAndGone = weakMapMemoize((records, entity, ...goneParents) => {
    const fields = parentsOf(entity).map(([field]) => field);
    const live = [];
    const gone = new Set();
    for (const record of records) {
        if (record.deleted || fields.some((field, index) => goneParents[index].has(record[field])))
            gone.add(record.id);
        else live.push(record);
    }
    return { live, gone: gone.size > 0 ? gone : NO_IDS };
});

function selectLiveAndGone(state, entity, courseId, range) {
    const goneParents = parentsOf(entity).map(
        ([, parent]) => selectLiveAndGone(state, parent, courseId).gone,
    );
    return splitLiveAndGone(selectAllStored(state, entity, courseId, range), entity, ...goneParents);
}

/** The records that are neither deleted nor under a deleted parent, in no particular order. */
export const selectRecords = (state, entity, courseId, range) =>
    selectLiveAndGone(state, entity, courseId, range).live;

/** Live records under a deleted parent. A parent that is merely missing may yet arrive, and doesn't count. */
export function selectOrphans(state, entity, courseId) {
    const { gone } = selectLiveAndGone(state, entity, courseId);
    return selectAllStored(state, entity, courseId).filter(
        (record) => !record.deleted && gone.has(record.id),
    );
}

/** [{ entity, record, syncState }] for what a file has not yet backed up. */
export const dirtyIn = weakMapMemoize((file) =>
    Object.entries(file.syncState).flatMap(([entity, states]) =>
        Object.entries(states).map(([id, syncState]) => ({
            entity,
            record: file.records[entity][id],
            syncState,
        })),
    ),
);

const dirtyOnShelf = weakMapMemoize((shelf) => Object.values(shelf).flatMap((file) => dirtyIn(file)));
const dirtyOnShelves = weakMapMemoize((shelves) =>
    Object.values(shelves).flatMap((shelf) => dirtyOnShelf(shelf)),
);

export const selectDirty = (state) => dirtyOnShelves(state.shelves);
