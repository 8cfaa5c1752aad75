// Puts accounts and records straight into the emulators.
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, doc, getFirestore, Timestamp, writeBatch } from 'firebase/firestore/lite';
import { PROJECT_ID } from '../ports';

const BATCH_SIZE = 500;

/** Resolves to the new account's id, or to undefined if the email already has one. */
export async function createAccount(ports, credentials) {
    const response = await fetch(
        `http://127.0.0.1:${ports.auth}/identitytoolkit.googleapis.com/v1/accounts:signUp?key=emulator`,
        {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(credentials),
        },
    );
    const { localId, error } = await response.json();
    if (error && error.message !== 'EMAIL_EXISTS')
        throw new Error(`The Auth emulator refused the account: ${error.message}`);
    return localId;
}

/** `records` is [{ entity, record }]. */
export async function uploadRecords(ports, uid, records) {
    const app = initializeApp({ projectId: PROJECT_ID }, `seed-${uid}`);
    const db = getFirestore(app);
    // "owner" is the emulator's own token for writing past the rules.
    connectFirestoreEmulator(db, '127.0.0.1', ports.firestore, { mockUserToken: 'owner' });
    for (let start = 0; start < records.length; start += BATCH_SIZE) {
        const batch = writeBatch(db);
        for (const {
            entity,
            record: { id, ...fields },
        } of records.slice(start, start + BATCH_SIZE)) {
            batch.set(doc(db, 'teachers', uid, entity, id), {
                ...fields,
                syncedAt: Timestamp.fromMillis(fields.updatedAt),
            });
        }
        await batch.commit();
    }
    await deleteApp(app);
}
