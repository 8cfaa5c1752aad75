import { PlainError } from '../utils/common/errors';
import { createQueue } from '../utils/common/queue';
import { dirtyIn } from './records';
import { filesStored, statusChanged } from './reducers';
import { createTransaction } from './transaction';

export const SAVE_FAILED = 'Couldn’t save on this device. Free some space, then try again.';

/** The only writer of an account's files. The store changes after the disk does, so it never shows more than is safe. */
export function createJournal({ slots, ledger, store }) {
    const enqueue = createQueue();
    const unwritten = new Map();
    let closed = false;

    const inTurn = (job) =>
        closed ? Promise.reject(new PlainError('This account is no longer open here.')) : enqueue(job);

    async function writeUnwritten(keys = [...unwritten.keys()]) {
        for (const key of keys) {
            const value = unwritten.get(key);
            await (value === undefined ? slots.remove(key) : slots.write(key, value));
            unwritten.delete(key);
        }
    }

    async function reportingFailure(write) {
        try {
            await write();
        } catch (cause) {
            store.dispatch(statusChanged({ saveFailed: true }));
            throw new PlainError(SAVE_FAILED, { cause });
        }
        if (!store.getState().status.saveFailed) return;
        // The warning stays until the drafts that failed are written too.
        await writeUnwritten().then(
            () => store.dispatch(statusChanged({ saveFailed: false })),
            () => {},
        );
    }

    async function writeAllOrNone({ files, unswept }) {
        ledger.addTo(
            'pending',
            [...files.keys()].filter((key) => dirtyIn(files.get(key)).length > 0),
        );
        ledger.addTo('unswept', unswept);
        await ledger.flush();
        const takeBacks = [];
        try {
            for (const [key, file] of files) takeBacks.unshift(await slots.write(key, file));
        } catch (error) {
            for (const takeBack of takeBacks) await takeBack();
            throw error;
        }
    }

    return {
        /** Runs `job(transaction)` alone, and resolves to its result once its changes are written. */
        transact: (job) =>
            inTurn(async () => {
                const transaction = createTransaction(store.getState);
                const result = await job(transaction);
                if (transaction.files.size > 0) {
                    await reportingFailure(() => writeAllOrNone(transaction));
                    store.dispatch(filesStored([...transaction.files]));
                }
                return result;
            }),

        updateLedger: (change) =>
            inTurn(() => {
                ledger.set(change(ledger.read()));
                return reportingFailure(ledger.flush);
            }),

        /** The value is read when its turn comes, so a burst of changes costs one write. */
        writeLocal: (key, readValue) =>
            inTurn(async () => {
                // The tap or key behind it gets its frame first.
                await new Promise((resolve) => setTimeout(resolve));
                unwritten.set(key, readValue());
                return reportingFailure(() => writeUnwritten([key]));
            }),

        /** Lets the writes already asked for finish, and refuses any more. */
        close() {
            closed = true;
            return enqueue(() => {});
        },
    };
}
