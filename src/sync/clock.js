import { selectDirty } from '../store/records';

// Measuring over a slow network can be off by seconds, which is no reason to restamp.
const TOLERANCE_MS = 60_000;

/** Stores the offset to server time, and resolves to the server's time. */
export async function measureClock({ journal, deviceNow }, remote) {
    const sentAt = deviceNow();
    await remote.touchClock();
    const midpoint = (sentAt + deviceNow()) / 2;
    const serverTime = await remote.readClock();
    await journal.updateLedger(() => ({ clockOffset: Math.round(serverTime - midpoint) }));
    return serverTime;
}

/** An edit stamped by a fast clock would be refused for as long as the clock is ahead. */
export const restampFutureEdits = ({ journal, store, now, newId }) =>
    journal.transact((transaction) => {
        for (const { entity, record, syncState } of selectDirty(store.getState())) {
            const updatedAt = Math.max(now(), syncState.updatedAt + 1);
            if (record.updatedAt > updatedAt + TOLERANCE_MS) {
                transaction.set(entity, { ...record, updatedAt, writeId: newId() }, syncState);
            }
        }
    });
