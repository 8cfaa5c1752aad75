import { ENTITIES } from '../config/entities';
import { PlainError } from '../utils/common/errors';
import { sameValue } from '../utils/common/values';
import { fieldsOf, problemsOf } from '../utils/records/fields';
import { fileKeyOf } from '../utils/records/fileKeys';
import { isFinalDeletion, parentsOf, tombstoneOf } from '../utils/records/versions';

/** Creates a record, or replaces the one with this id. */
export const put = (entity, record) => ({ entity, record });
/** Changes some fields and keeps the rest as stored, whatever has arrived since `record` was read. */
export const patch = (entity, record, fields) => ({ entity, record, fields });
export const remove = (entity, record) => ({ entity, record, removed: true });

const parentLinks = (entity, record) =>
    parentsOf(entity)
        .filter(([field]) => record[field])
        .map(([field, parent]) => [parent, { id: record[field], courseId: record.courseId }]);

function liveVersion(transaction, { entity, record, fields }, stored) {
    const values = fieldsOf(entity, {
        ...(fields && stored && !stored.deleted ? stored : record),
        ...fields,
    });
    const [problem] = Object.values(problemsOf(entity, values));
    if (problem) throw new PlainError(problem);
    const lineage = [[entity, record], ...parentLinks(entity, values)];
    if (lineage.some(([name, where]) => isFinalDeletion(name, transaction.get(name, where)))) {
        throw new PlainError('This can’t be saved, because what it belongs to was deleted.');
    }
    return { id: record.id, ...values, deleted: false };
}

/** Applies one change, and returns the resulting record with the change that would undo it, if any. */
export function applyChange(transaction, change, { now, newId }) {
    const { entity, record, removed } = change;
    const stored = transaction.get(entity, record);
    const wasLive = Boolean(stored) && !stored.deleted;
    const next = removed ? tombstoneOf(entity, record) : liveVersion(transaction, change, stored);
    // Restamping an unchanged record would overwrite another device's real edit.
    const unchanged = removed
        ? !wasLive
        : wasLive && sameValue(fieldsOf(entity, stored), fieldsOf(entity, next));
    if (unchanged) return { record: stored };

    const stamped = { ...next, updatedAt: Math.max(now(), (stored?.updatedAt ?? 0) + 1), writeId: newId() };
    transaction.set(
        entity,
        stamped,
        transaction.syncStateOf(entity, record) ?? { dirty: true, updatedAt: stored?.updatedAt ?? 0 },
    );
    if (isFinalDeletion(entity, stamped)) transaction.unswept.add(record.courseId ?? record.id);
    return { record: stamped, undo: wasLive ? put(entity, stored) : remove(entity, stamped) };
}

/**
 * The one way a teacher's edit reaches the store. Resolves once the files are written, in the order of
 * the changes, to the resulting `records` and the changes that `undo` them.
 */
export const editRecords = (requested) => (dispatch, getState, account) =>
    account.journal.transact(async (transaction) => {
        const changes = requested.map((change, index) => {
            const { entity, record } = change;
            const id = record.id ?? ENTITIES[entity].idOf?.(record) ?? account.newId();
            // A millisecond apart, so that records made together keep their order.
            return { ...change, record: { createdAt: account.now() + index, ...record, id } };
        });
        const touched = changes.flatMap(({ entity, record, fields }) => [
            [entity, record],
            ...parentLinks(entity, { ...record, ...fields }),
        ]);
        await account.loader.loadFiles(touched.map(([entity, where]) => fileKeyOf(entity, where)));
        const results = changes.map((change) => applyChange(transaction, change, account));
        return {
            records: results.map(({ record }) => record),
            undo: results.flatMap(({ undo }) => undo ?? []).reverse(),
        };
    });

/** Updates `existing` if there is one, and otherwise creates the record. */
export const saveRecord = (entity, existing, fields) =>
    editRecords([existing ? patch(entity, existing, fields) : put(entity, fields)]);

export const deleteRecord = (entity, record) => editRecords([remove(entity, record)]);
