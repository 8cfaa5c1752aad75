import { ENTITIES } from '../config/entities';
import { dateInId } from '../config/filing';
import { selectDirty, selectStored } from '../store/records';
import { fileKeyOf } from '../utils/records/fileKeys';
import { mergeServerCopies } from './merge';

// Side by side rather than in a batch, where one stale record would fail them all.
const AT_ONCE = 10;

export const isRefusal = (error) => error?.code === 'permission-denied';

const sessionIdOf = (mark) =>
    ENTITIES.attendanceSessions.idOf({ courseId: mark.courseId, date: dateInId(mark.id) });

// The server must never hold a live session without its marks: marks go up before their session, and a
// session's tombstone before theirs.
function readyToSend(dirty) {
    const awaitingMarks = new Set();
    const beingDeleted = new Set();
    for (const { entity, record } of dirty) {
        if (entity === 'attendanceMarks') awaitingMarks.add(sessionIdOf(record));
        if (entity === 'attendanceSessions' && record.deleted) beingDeleted.add(record.id);
    }
    return dirty.filter(({ entity, record }) => {
        if (entity === 'attendanceMarks') return !beingDeleted.has(sessionIdOf(record));
        return entity !== 'attendanceSessions' || record.deleted || !awaitingMarks.has(record.id);
    });
}

/** Sends each dirty record once. Resolves to whether any was refused, and rejects if the network failed. */
export async function push(account, remote) {
    const { journal, ledger, store } = account;
    const tried = new Set();
    let refused = false;
    let failure;

    // Resolves to what the server holds afterwards.
    async function send({ entity, record }) {
        try {
            await remote.write(entity, record);
            return [{ entity, record }];
        } catch (error) {
            if (!isRefusal(error)) throw error;
            refused = true;
            const serverCopy = await remote.read(entity, record.id);
            return serverCopy ? [{ entity, record: serverCopy }] : [];
        }
    }

    async function sendTogether(items) {
        items.forEach(({ record }) => tried.add(record));
        const current = items.filter(
            ({ entity, record }) => selectStored(store.getState(), entity, record) === record,
        );
        const outcomes = await Promise.allSettled(current.map(send));
        await mergeServerCopies(
            account,
            outcomes.flatMap(({ value }) => value ?? []),
        );
        const failures = outcomes.filter(({ status }) => status === 'rejected');
        failure ??= failures[0];
        // With the network down, the rest would only time out one after another.
        if (failures.length === AT_ONCE) throw failure.reason;
    }

    for (;;) {
        const ready = readyToSend(selectDirty(store.getState())).filter(({ record }) => !tried.has(record));
        if (ready.length === 0) break;
        for (let start = 0; start < ready.length; start += AT_ONCE)
            await sendTogether(ready.slice(start, start + AT_ONCE));
    }

    if (ledger.read().pending.length > 0) {
        await journal.updateLedger(() => ({
            pending: [
                ...new Set(
                    selectDirty(store.getState()).map(({ entity, record }) => fileKeyOf(entity, record)),
                ),
            ],
        }));
    }
    if (failure) throw failure.reason;
    return refused;
}
