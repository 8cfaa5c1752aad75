import {
    createUserWithEmailAndPassword,
    EmailAuthProvider,
    onAuthStateChanged,
    reauthenticateWithCredential,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut,
} from 'firebase/auth';
import { NEEDS_CONNECTION, PlainError } from '../../utils/common/errors';
import { withTimeout } from '../timeout';

const TIMEOUT_MS = 20_000;
const WRONG_CREDENTIALS = 'That email and password don’t match.';

const MESSAGES = {
    timeout: NEEDS_CONNECTION,
    'auth/network-request-failed': NEEDS_CONNECTION,
    'auth/invalid-credential': WRONG_CREDENTIALS,
    'auth/user-not-found': WRONG_CREDENTIALS,
    'auth/wrong-password': WRONG_CREDENTIALS,
    'auth/invalid-email': 'That doesn’t look like an email address.',
    'auth/email-already-in-use': 'That email already has an account. Sign in instead.',
    'auth/weak-password': 'Choose a longer password.',
    'auth/password-does-not-meet-requirements': 'Choose a longer password, with a mix of characters.',
    'auth/too-many-requests': 'Too many tries. Wait a few minutes, or reset your password.',
    'auth/user-disabled': 'This account has been switched off.',
};

const explained = (promise) =>
    withTimeout(promise, TIMEOUT_MS).catch((cause) => {
        throw new PlainError(MESSAGES[cause.code] ?? 'The sign-in service had a problem. Try again.', {
            cause,
        });
    });

const userOf = (user) => user && { uid: user.uid, email: user.email };

export function createAuth(auth) {
    const entering =
        (method) =>
        async ({ email, password }) =>
            userOf((await explained(method(auth, email.trim(), password))).user);

    return {
        ready: () => auth.authStateReady(),
        currentUser: () => userOf(auth.currentUser),
        onChange: (listener) => onAuthStateChanged(auth, listener),
        signIn: entering(signInWithEmailAndPassword),
        signUp: entering(createUserWithEmailAndPassword),
        signOut: () => signOut(auth),

        // An unknown address gets the same answer, so the form can't be used to find who has an account.
        resetPassword: (email) =>
            explained(
                sendPasswordResetEmail(auth, email.trim()).catch((error) => {
                    if (error.code !== 'auth/user-not-found') throw error;
                }),
            ),

        async confirmPassword(password) {
            await auth.authStateReady();
            const user = auth.currentUser;
            await explained(
                reauthenticateWithCredential(user, EmailAuthProvider.credential(user.email, password)),
            );
        },
    };
}
