import { ENTITY_NAMES } from '../config/entities';
import { statusChanged } from '../store/reducers';
import { mergeServerCopies } from './merge';

const PAGE_SIZE = 1000;
// Commits can become visible out of order, so the last two minutes are always read again.
const SETTLE_MS = 120_000;
const SESSIONS = 'attendanceSessions';
const MARKS = 'attendanceMarks';

/** Fetches what changed on the server. `startedAt` is the server's time just before the call. */
export async function pull(account, remote, startedAt) {
    const { journal, ledger, store } = account;
    const { cursors, cursorResets } = ledger.read();
    const settled = { micros: Math.floor(startedAt - SETTLE_MS) * 1000 };

    async function readPages(entity, onPage) {
        let cursor = cursors[entity];
        for (;;) {
            const page = await remote.readPage(entity, cursor, PAGE_SIZE);
            if (page.records.length === 0) return;
            cursor = page.cursor;
            const { pulledOnce, pulledCount } = store.getState().status;
            if (!pulledOnce)
                store.dispatch(statusChanged({ pulledCount: pulledCount + page.records.length }));
            await onPage({
                copies: page.records.map((record) => ({ entity, record })),
                reached: { [entity]: cursor.micros < settled.micros ? cursor : settled },
            });
            if (page.records.length < PAGE_SIZE) return;
        }
    }

    async function apply(...pages) {
        if (pages.length === 0) return;
        await mergeServerCopies(
            account,
            pages.flatMap(({ copies }) => copies),
        );
        await journal.updateLedger((current) =>
            current.cursorResets === cursorResets
                ? { cursors: Object.assign({}, current.cursors, ...pages.map(({ reached }) => reached)) }
                : {},
        );
    }

    // A session without its marks would read "all present", so the two are applied together.
    async function pullRolls() {
        const pages = [];
        await readPages(SESSIONS, (page) => pages.push(page));
        await readPages(MARKS, (page) => pages.push(page));
        if (
            pages.some(({ copies }) =>
                copies.some(({ entity, record }) => entity === MARKS && record.deleted),
            )
        ) {
            // A roll deleted between the two reads would otherwise lose its marks and keep its session.
            await readPages(SESSIONS, ({ copies }) =>
                pages.push({ copies: copies.filter(({ record }) => record.deleted) }),
            );
        }
        await apply(...pages);
    }

    const others = ENTITY_NAMES.filter((entity) => entity !== SESSIONS && entity !== MARKS);
    const outcomes = await Promise.allSettled([
        pullRolls(),
        ...others.map((entity) => readPages(entity, apply)),
    ]);
    const failure = outcomes.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    await markPulledOnce(account);
}

/** From here on, an empty account really is empty. */
export async function markPulledOnce({ journal, store }) {
    if (store.getState().status.pulledOnce) return;
    await journal.updateLedger(() => ({ pulledOnce: true }));
    store.dispatch(statusChanged({ pulledOnce: true }));
}
