// Two tabs writing the same files would overwrite each other, so one tab at a time holds an account.

// Long enough for a reloading page to let go.
const WAIT_MS = 400;
// The holder is asked to finish its writes first. A frozen tab never answers, and loses the lock.
const HANDOVER_MS = 3000;

function request(name, options, onStolen) {
    return new Promise((resolve) => {
        let held = false;
        navigator.locks
            .request(name, options, (lock) => {
                if (!lock) return resolve(null);
                held = true;
                return new Promise((release) => resolve(release));
            })
            .catch(() => (held ? onStolen() : resolve(null)));
    });
}

export const accountLock = {
    /** Resolves to a function that lets go, or to null if another tab holds the account. */
    async hold(uid, { takeOver, onLost }) {
        const name = `bellbook-${uid}`;
        const channel = new BroadcastChannel(name);
        if (takeOver) channel.postMessage('let go');
        let release = await request(
            name,
            { signal: AbortSignal.timeout(takeOver ? HANDOVER_MS : WAIT_MS) },
            onLost,
        );
        // A busy page can miss its own deadline, so a free lock is asked for once more.
        release ??= await request(name, takeOver ? { steal: true } : { ifAvailable: true }, onLost);
        if (!release) {
            channel.close();
            return null;
        }
        channel.onmessage = onLost;
        // Asks the browser not to evict the files when space runs low.
        navigator.storage?.persist?.();
        return () => {
            channel.close();
            release();
        };
    },
};
