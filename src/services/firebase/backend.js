import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore/lite';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { PlainError } from '../../utils/common/errors';
import { withTimeout } from '../timeout';
import { createAuth } from './auth';
import { persistence } from './persistence';
import { createRemote } from './remote';

const DELETE_TIMEOUT_MS = 540_000;

export function connectFirebase(settings) {
    const app = initializeApp(settings);
    return {
        auth: initializeAuth(app, { persistence }),
        db: getFirestore(app),
        functions: getFunctions(app),
    };
}

/** The server as the rest of the app sees it. */
export function createBackend(firebase) {
    const auth = createAuth(firebase.auth);
    // The SDK's own timeout starts only after it has a token, which can stall too.
    const call = async (name, request, timeout) =>
        (await withTimeout(httpsCallable(firebase.functions, name, { timeout })(request), timeout)).data;

    return {
        auth,
        call,
        remoteFor: (uid) => createRemote(firebase.db, uid),
        async deleteAccount(uid) {
            await call('deleteAccount', { uid }, DELETE_TIMEOUT_MS).catch((cause) => {
                throw new PlainError(
                    'The account isn’t fully deleted yet. Check your connection and try again.',
                    { cause },
                );
            });
        },
    };
}
