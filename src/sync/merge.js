import { fileKeyOf } from '../utils/records/fileKeys';
import { beats, isFinalDeletion, parentsOf } from '../utils/records/versions';

function mergeOne(transaction, entity, record) {
    const local = transaction.get(entity, record);
    const syncState = transaction.syncStateOf(entity, record);
    if (beats(entity, record, local)) {
        transaction.set(entity, record);
        const mayBeOrphan = !record.deleted && record.courseId && parentsOf(entity).length > 0;
        if (mayBeOrphan || isFinalDeletion(entity, record))
            transaction.unswept.add(record.courseId ?? record.id);
    } else if (syncState && local.writeId === record.writeId) {
        transaction.set(entity, local);
    } else if (syncState ? syncState.updatedAt < record.updatedAt : local.writeId !== record.writeId) {
        // The server is behind this device, perhaps after being restored from a backup.
        transaction.set(entity, local, { dirty: true, updatedAt: record.updatedAt });
    }
}

/** Takes in [{ entity, record }] that the server is known to hold, whether pulled or just pushed. */
export const mergeServerCopies = ({ journal, loader }, copies) =>
    journal.transact(async (transaction) => {
        await loader.loadFiles(copies.map(({ entity, record }) => fileKeyOf(entity, record)));
        for (const { entity, record } of copies) mergeOne(transaction, entity, record);
    });
