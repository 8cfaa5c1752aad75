import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { PROJECT_ID, TEST_PORTS } from '../../dev/ports';
import { createRemote } from '../../src/services/firebase/remote';
import { newId } from './device';

setLogLevel('silent');

/** The app's own Firestore service on the emulator, signed in as `signedInAs` and under the real rules. */
export function remoteFor(uid, signedInAs = uid) {
    const db = getFirestore(initializeApp({ projectId: PROJECT_ID }, newId()));
    connectFirestoreEmulator(db, '127.0.0.1', TEST_PORTS.firestore, {
        mockUserToken: { user_id: signedInAs },
    });
    return createRemote(db, uid);
}
