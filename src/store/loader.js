import { ENTITIES } from '../config/entities';
import { NewerFormatError } from '../storage/slotFiles';
import { groupBy } from '../utils/common/lists';
import { partTouches, shelfKeyOf, splitFileKey } from '../utils/records/fileKeys';
import { parentsOf } from '../utils/records/versions';
import { filesStored, statusChanged } from './reducers';

const RECORD_GROUPS = new Set(Object.values(ENTITIES).map(({ file }) => file.group));

const withAncestors = (entity) => [
    entity,
    ...parentsOf(entity).flatMap(([, parent]) => withAncestors(parent)),
];

/** Brings record files into the store, each once. Its calls return null when there is nothing to wait for. */
export function createLoader({ keys, readFiles, dispatch }) {
    // Ten years make thousands of keys, so they are only taken apart a shelf at a time.
    const byShelf = groupBy(keys, (key) => key.slice(0, key.lastIndexOf('.')));
    const unloaded = new Set(
        [...byShelf.values()].filter(([key]) => RECORD_GROUPS.has(splitFileKey(key).group)).flat(),
    );
    const reading = new Map();

    async function read(fileKeys) {
        try {
            const found = (await readFiles(fileKeys)).filter(({ data }) => data);
            fileKeys.forEach((key) => unloaded.delete(key));
            dispatch(filesStored(found.map(({ key, data }) => [key, data])));
        } catch (error) {
            dispatch(statusChanged({ problem: openingProblem(error) }));
            throw error;
        }
    }

    function loadFiles(fileKeys) {
        const needed = [...new Set(fileKeys)].filter((key) => unloaded.has(key));
        if (needed.length === 0) return null;
        const fresh = needed.filter((key) => !reading.has(key));
        if (fresh.length > 0) {
            const promise = read(fresh);
            fresh.forEach((key) => reading.set(key, promise));
        }
        return Promise.all(new Set(needed.map((key) => reading.get(key))));
    }

    const keysOf = (entity, courseId, { from, to }) =>
        (byShelf.get(shelfKeyOf(entity, courseId)) ?? []).filter(
            (key) =>
                unloaded.has(key) &&
                (!ENTITIES[entity].file.dated || partTouches(splitFileKey(key).part, from, to)),
        );

    return {
        loadFiles,
        loadEverything: () => loadFiles(unloaded),
        /** Ancestors load too, since a deleted one hides the record. */
        load: (entities, courseIds = [undefined], range = {}) =>
            loadFiles(
                [...new Set(entities.flatMap(withAncestors))].flatMap((entity) =>
                    courseIds.flatMap((courseId) => keysOf(entity, courseId, range)),
                ),
            ),
    };
}

export const openingProblem = (error) => (error instanceof NewerFormatError ? 'newerFormat' : 'unreadable');
