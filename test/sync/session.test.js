import { draftKey, setLocal } from '../../src/store/local';
import { withSession } from '../../src/sync/session';
import { admin } from '../support/admin';
import { handlesFor, newId } from '../support/device';
import { remoteFor } from '../support/firestore';
import { memoryServices } from '../support/services';

const deleteAccount = jest.fn();
let services;
let session;
let beforeWrite;
let uid;

beforeEach(() => {
    uid = newId();
    beforeWrite = async () => {};
    const gated = (remote) => ({
        ...remote,
        write: (...args) => beforeWrite().then(() => remote.write(...args)),
    });
    services = withSession(memoryServices({ deleteAccount, remoteFor: (owner) => gated(remoteFor(owner)) }));
    ({ session } = services);
});
afterEach(() => session.signOut());

async function signIn(as) {
    await session.signIn({ email: `${as}@example.com` });
    await session.connect();
    await session.syncNow();
    return handlesFor(session.getState().account);
}

const filesOf = (owner) => services.files.folder(`account-${owner}`).contents;
const signedOut = () =>
    new Promise((resolve) => session.subscribe(() => session.getState().phase === 'signedOut' && resolve()));

test('signing out removes the files once everything is backed up', async () => {
    await (await signIn(uid)).addTask('Safe');
    expect(await session.syncNow()).toBe(true);
    await session.signOut();
    expect(filesOf(uid).size).toBe(0);
    expect(await (await signIn(uid)).list('tasks')).toHaveLength(1);
});

test('a draft keeps the files through a sign-out', async () => {
    const key = draftKey('plan', undefined, 'one');
    await (await signIn(uid)).dispatch(setLocal(key, { topic: 'Halves' }));
    await session.signOut();
    expect((await signIn(uid)).getState().local[key]).toEqual({ topic: 'Halves' });
});

test('discarding the drafts leaves nothing on the device', async () => {
    await (await signIn(uid)).dispatch(setLocal(draftKey('plan', undefined, 'one'), { topic: 'Halves' }));
    await session.signOut({ discardDrafts: true });
    expect(filesOf(uid).size).toBe(0);
});

test('one account signs out mid-sync and another signs in', async () => {
    const first = await signIn(uid);
    await first.addTask('Hers');
    let release;
    const inFlight = new Promise((reached) => {
        beforeWrite = () => new Promise((resolve) => reached((release = resolve)));
    });
    const syncing = session.syncNow();
    await inFlight;
    await session.signOut();
    beforeWrite = async () => {};

    const otherUid = newId();
    const second = await signIn(otherUid);
    release();
    await syncing;
    await session.syncNow();
    expect(await second.everything()).toEqual({});
    expect([...filesOf(otherUid).values()].join()).not.toContain('Hers');

    await session.signOut();
    const again = await signIn(uid);
    expect([await again.list('tasks'), again.dirty()]).toMatchObject([[{ title: 'Hers' }], []]);
});

test('edits that wait while the password is reset are backed up at the next sign-in', async () => {
    const device = await signIn(uid);
    services.network.online = false;
    const task = await device.addTask('Waiting');
    // This is all that a reset looks like to the app: Firebase ends the sign-in.
    await Promise.all([signedOut(), services.auth.signOut()]);
    expect(session.getState().endedFor).toBe(`${uid}@example.com`);
    services.network.online = true;
    await signIn(uid);
    expect(await remoteFor(uid).read('tasks', task.id)).toMatchObject({ title: 'Waiting' });
});

test('a device that reads the deletion marker finishes the deletion and erases its copy', async () => {
    await (await signIn(uid)).addTask('Gone');
    await admin.db.doc(`deletedAccounts/${uid}`).set({});
    deleteAccount.mockRejectedValueOnce(new Error('Cut off'));
    await session.syncNow();
    expect(session.getState().phase).toBe('open');
    await Promise.all([signedOut(), session.syncNow()]);
    expect(deleteAccount).toHaveBeenCalledTimes(2);
    expect(filesOf(uid).size).toBe(0);
});
