import { Refusal } from '../refusal.js';

const RECENT_SIGN_IN_SECONDS = 300;

/** The auth user goes last, so that after a failure the teacher can still sign in and run it again. */
export async function deleteAccount({ db, auth, mediaStore }, { uid, token }, request) {
    // A call that was slow to leave the device would otherwise delete whoever had signed in since.
    if (request?.uid !== uid) throw new Refusal('invalid-argument', 'wrong-account');
    const signedInRecently = Date.now() / 1000 - token.auth_time <= RECENT_SIGN_IN_SECONDS;
    const marker = db.doc(`deletedAccounts/${uid}`);
    // Starting needs the password. Finishing what was started doesn't.
    if (!signedInRecently && !(await marker.get()).exists)
        throw new Refusal('failed-precondition', 'password-needed');

    await marker.set({ deletedAt: Date.now() });
    await db.recursiveDelete(db.doc(`teachers/${uid}`));
    for (const key of (await mediaStore?.list()) ?? []) {
        if (key.startsWith(`${uid}/`)) await mediaStore.remove(key);
    }
    await auth.deleteUser(uid).catch((error) => {
        if (error.code !== 'auth/user-not-found') throw error;
    });
    return { deleted: true };
}
