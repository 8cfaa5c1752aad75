// The lite SDK has no write queue of its own, so a write that resolves is really on the server.
import {
    collection,
    doc,
    documentId,
    getDoc,
    getDocs,
    limit,
    orderBy,
    query,
    serverTimestamp,
    setDoc,
    startAfter,
    startAt,
    Timestamp,
} from 'firebase/firestore/lite';
import { withTimeout } from '../timeout';

const CALL_TIMEOUT_MS = 20_000;
const PAGE_TIMEOUT_MS = 120_000;

const toMicros = ({ seconds, nanoseconds }) => seconds * 1e6 + Math.floor(nanoseconds / 1000);
const fromMicros = (micros) => new Timestamp(Math.floor(micros / 1e6), (micros % 1e6) * 1000);

function recordOf(snapshot) {
    const { syncedAt, ...fields } = snapshot.data();
    return { id: snapshot.id, ...fields };
}

function resumeFrom(cursor) {
    if (!cursor) return [];
    return [
        cursor.id ? startAfter(fromMicros(cursor.micros), cursor.id) : startAt(fromMicros(cursor.micros)),
    ];
}

/** One teacher's collections in Firestore. */
export function createRemote(db, uid) {
    const reference = (entity, id) => doc(db, 'teachers', uid, entity, id);
    const fetchOne = (target) => withTimeout(getDoc(target), CALL_TIMEOUT_MS);
    const write = (entity, { id, ...fields }) =>
        withTimeout(
            setDoc(reference(entity, id), { ...fields, syncedAt: serverTimestamp() }),
            CALL_TIMEOUT_MS,
        );

    return {
        write,

        async read(entity, id) {
            const snapshot = await fetchOne(reference(entity, id));
            return snapshot.exists() ? recordOf(snapshot) : undefined;
        },

        /** In order of arrival at the server: an old offline edit arrives late, so `updatedAt` would miss it. */
        async readPage(entity, cursor, size) {
            const page = query(
                collection(db, 'teachers', uid, entity),
                orderBy('syncedAt'),
                orderBy(documentId()),
                ...resumeFrom(cursor),
                limit(size),
            );
            const { docs } = await withTimeout(getDocs(page), PAGE_TIMEOUT_MS);
            const last = docs.at(-1);
            return {
                records: docs.map(recordOf),
                cursor: last && { micros: toMicros(last.get('syncedAt')), id: last.id },
            };
        },

        touchClock: () => write('meta', { id: 'clock' }),
        readClock: async () => (await fetchOne(reference('meta', 'clock'))).get('syncedAt').toMillis(),
        isAccountDeleted: async () => (await fetchOne(doc(db, 'deletedAccounts', uid))).exists(),
    };
}
