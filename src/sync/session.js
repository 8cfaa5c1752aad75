import { editRecords, put } from '../store/edit';
import { openingProblem } from '../store/loader';
import { openStore } from '../store/openStore';
import { loadForToday } from '../store/preload';
import { selectWaiting } from '../store/selectors';
import { sweep } from '../store/sweep';
import { createQueue } from '../utils/common/queue';
import { markPulledOnce } from './pull';
import { startSync } from './startSync';

/**
 * Which account is open on this device. Its state has a `phase`: starting, signedOut, elsewhere (another
 * tab holds the account), blocked (with a `problem`) or open (with `user` and `account`).
 */
function createSession(services) {
    const { files, lastUser, accountLock, mediaStore } = services;
    const enqueue = createQueue();
    const listeners = new Set();
    let state = { phase: 'starting' };
    let releaseLock;
    let sync;
    let watchingAuth = false;

    function setState(next) {
        state = next;
        listeners.forEach((listener) => listener());
    }

    const folderOf = (user) => files.folder(`account-${user.uid}`);

    async function open(user, { takeOver = false, prepare } = {}) {
        const onLost = () => enqueue(() => close({ phase: 'elsewhere', user }));
        releaseLock = await accountLock.hold(user.uid, { takeOver, onLost });
        if (!releaseLock) return setState({ phase: 'elsewhere', user });
        try {
            const account = await openStore({
                uid: user.uid,
                folder: folderOf(user),
                newId: services.newId,
                mediaStore,
            });
            await prepare?.(account);
            await account.store.dispatch(loadForToday());
            setState({ phase: 'open', user, account });
        } catch (error) {
            setState({ phase: 'blocked', user, problem: openingProblem(error) });
        }
    }

    async function close(next, whileLocked) {
        sync?.stop();
        sync = undefined;
        try {
            await state.account?.journal.close();
            await whileLocked?.(state);
        } finally {
            releaseLock?.();
            releaseLock = undefined;
            setState(next);
        }
    }

    async function end(shouldErase) {
        // Fetched first, so that a sign-out which can't finish doesn't look done.
        const { auth } = await services.backend();
        await close({ phase: 'signedOut' }, async ({ user, account }) => {
            await lastUser.write(null);
            await auth.signOut();
            await files.clearCache();
            if (account && shouldErase(selectWaiting(account.store.getState()))) await folderOf(user).erase();
        });
    }

    async function eraseDeletedAccount(uid) {
        if (state.user?.uid !== uid) return;
        await end(() => true);
        const keys = (await mediaStore?.list()) ?? [];
        await Promise.all(
            keys.filter((key) => key.startsWith(`${uid}/`)).map((key) => mediaStore.remove(key)),
        );
    }

    async function enter(user, options) {
        await lastUser.write(user);
        await open(user, options);
    }

    // A password reset and a deleted user look the same from here, so the files are always kept.
    async function followAuth({ auth }) {
        const user = auth.currentUser();
        if (!state.user || user?.uid === state.user.uid) return;
        if (!user) await lastUser.write(null);
        await close({ phase: 'signedOut', endedFor: state.user.email });
    }

    async function deleteEverywhere(uid) {
        await (await services.backend()).deleteAccount(uid);
        await enqueue(() => eraseDeletedAccount(uid));
    }

    const withAuth = (job) => enqueue(async () => job((await services.backend()).auth));

    return {
        getState: () => state,

        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },

        /** Opens the last account from its files, without waiting for Firebase. */
        start: (options) =>
            enqueue(async () => {
                if (state.phase !== 'starting') await close({ phase: 'starting' });
                const user = await lastUser.read();
                return user ? open(user, options) : setState({ phase: 'signedOut' });
            }),

        /** Brings in the server's side. It is safe to call again, and is left until a screen is showing. */
        async connect() {
            state.account?.store.dispatch(sweep()).catch(() => {});
            const backend = await services.backend();
            await backend.auth.ready();
            if (!watchingAuth) backend.auth.onChange(() => enqueue(() => followAuth(backend)));
            watchingAuth = true;
            await enqueue(async () => {
                await followAuth(backend);
                const { account } = state;
                if (!account || sync) return;
                // The deletion may have been cut short, and nothing else can finish it once this device signs out.
                const onAccountDeleted = () => deleteEverywhere(account.uid);
                sync = startSync({
                    ...services,
                    account,
                    remote: backend.remoteFor(account.uid),
                    onAccountDeleted,
                });
            });
        },

        syncNow: async () => (await sync?.syncNow()) ?? false,

        signIn: (credentials) => withAuth(async (auth) => enter(await auth.signIn(credentials))),

        signUp: ({ displayName, ...credentials }) =>
            withAuth(async (auth) =>
                enter(await auth.signUp(credentials), {
                    async prepare(account) {
                        await account.store.dispatch(
                            editRecords([put('profile', { authId: account.uid, displayName })]),
                        );
                        await markPulledOnce(account);
                    },
                }),
            ),

        resetPassword: (email) => withAuth((auth) => auth.resetPassword(email)),

        signOut: ({ discardDrafts } = {}) =>
            enqueue(() => end(({ changes, drafts }) => changes === 0 && (discardDrafts || drafts === 0))),

        async deleteAccount(password) {
            const { uid } = state.user;
            await (await services.backend()).auth.confirmPassword(password);
            await deleteEverywhere(uid);
        },
    };
}

/** Adds a session to the services and starts it, so that files are being read while React first renders. */
export function withSession(services) {
    const session = createSession(services);
    session.start();
    return { ...services, session };
}
