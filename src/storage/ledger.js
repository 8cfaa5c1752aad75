// The account's bookkeeping for sync, in one small file.
import { createQueue } from '../utils/common/queue';

export const LEDGER_KEY = 'ledger';

const EMPTY = {
    pending: [], // files that may hold dirty records; they always load
    unswept: [], // courses that may hold children of a deleted parent
    cursors: {}, // how far each collection has been pulled
    cursorResets: 0, // lets a pull notice that its cursors were reset under it
    clockOffset: 0, // server time minus device time
    pulledOnce: false,
};

export function createLedger(slots, stored) {
    let current = { ...EMPTY, ...stored };
    let saved = current;
    const enqueue = createQueue();

    return {
        read: () => current,

        set(fields) {
            current = { ...current, ...fields };
        },

        addTo(list, items) {
            const merged = new Set([...current[list], ...items]);
            if (merged.size > current[list].length) current = { ...current, [list]: [...merged] };
        },

        flush: () =>
            enqueue(async () => {
                if (current === saved) return;
                const writing = current;
                await slots.write(LEDGER_KEY, writing);
                saved = writing;
            }),
    };
}
