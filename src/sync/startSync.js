import { selectDirty } from '../store/records';
import { statusChanged } from '../store/reducers';
import { createQueue } from '../utils/common/queue';
import { isRefusal, push } from './push';
import { syncRound } from './syncRound';

const AFTER_EDIT_MS = 400;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 300_000;

/** Decides when to sync: now, on returning to the app, on reconnecting, after an edit and after a failure. */
export function startSync({ account, remote, network, onForeground, onAccountDeleted }) {
    const { store } = account;
    const enqueue = createQueue();
    let stopped = false;
    let needsFullRound = true;
    let retryMs = FIRST_RETRY_MS;
    let timer;
    let queuedRun;

    function runIn(delay) {
        clearTimeout(timer);
        if (!stopped) timer = setTimeout(run, delay);
    }

    const reportFirstPull = (status) =>
        store.getState().status.pulledOnce || store.dispatch(statusChanged(status));

    async function exchange() {
        // A refusal may mean a wrong clock or a newer copy, and a full round settles both.
        if (!needsFullRound && !(await push(account, remote))) return;
        needsFullRound = false;
        await syncRound(account, remote);
    }

    async function attempt() {
        queuedRun = undefined;
        if (stopped || !network.isOnline()) return false;
        reportFirstPull({ firstPullFailed: false });
        try {
            await exchange();
            if (selectDirty(store.getState()).length === 0) {
                retryMs = FIRST_RETRY_MS;
                return true;
            }
        } catch (error) {
            needsFullRound = true;
            reportFirstPull({ firstPullFailed: true });
            // If either call fails, the retry below comes back here.
            if (isRefusal(error))
                await remote
                    .isAccountDeleted()
                    .then((deleted) => deleted && onAccountDeleted())
                    .catch(() => {});
        }
        runIn(retryMs);
        retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
        return false;
    }

    function run() {
        queuedRun ??= enqueue(attempt);
        return queuedRun;
    }

    /** Resolves to whether everything is now backed up. */
    function syncNow() {
        needsFullRound = true;
        return run();
    }

    let dirty = selectDirty(store.getState());
    const unsubscribes = [
        store.subscribe(() => {
            const previous = dirty;
            dirty = selectDirty(store.getState());
            if (dirty !== previous && dirty.length > 0) runIn(AFTER_EDIT_MS);
        }),
        network.subscribe(syncNow),
        onForeground(syncNow),
    ];
    syncNow();

    return {
        syncNow,
        stop() {
            stopped = true;
            clearTimeout(timer);
            unsubscribes.forEach((unsubscribe) => unsubscribe());
        },
    };
}
