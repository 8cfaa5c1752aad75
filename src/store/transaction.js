import { fileKeyOf } from '../utils/records/fileKeys';
import { selectFile } from './records';

const EMPTY_FILE = { records: {}, syncState: {} };

/** Gathers changes to loaded files, copying each table once, until the journal writes them. */
export function createTransaction(getState) {
    const files = new Map();
    const ownTables = new Set();
    const unswept = new Set();

    const fileAt = (key) => files.get(key) ?? selectFile(getState(), key) ?? EMPTY_FILE;
    const lookUp = (section) => (entity, where) =>
        fileAt(fileKeyOf(entity, where))[section][entity]?.[where.id];

    function writableFile(key, entity) {
        const file = fileAt(key);
        if (ownTables.has(file.records[entity])) return file;
        const copy = {
            records: { ...file.records, [entity]: { ...file.records[entity] } },
            syncState: { ...file.syncState, [entity]: { ...file.syncState[entity] } },
        };
        ownTables.add(copy.records[entity]);
        files.set(key, copy);
        return copy;
    }

    return {
        files,
        unswept,
        /** The stored version, which may be a tombstone. */
        get: lookUp('records'),
        /** For a dirty record, { dirty, updatedAt } with the last stamp known to be on the server. */
        syncStateOf: lookUp('syncState'),
        /** Without a sync state the record is clean. */
        set(entity, record, syncState) {
            const file = writableFile(fileKeyOf(entity, record), entity);
            file.records[entity][record.id] = record;
            if (syncState) file.syncState[entity][record.id] = syncState;
            else delete file.syncState[entity][record.id];
        },
    };
}
