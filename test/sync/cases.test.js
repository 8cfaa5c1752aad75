import { TEST_PORTS } from '../../dev/ports';
import { uploadRecords } from '../../dev/sample/seed';
import { patch, remove } from '../../src/store/edit';
import { selectRolls } from '../../src/store/selectors';
import { push } from '../../src/sync/push';
import { syncRound } from '../../src/sync/syncRound';
import { newId, openDevice } from '../support/device';
import { remoteFor } from '../support/firestore';

const DAY = '2026-01-12';
let uid;
let remote;
let phone;
let tablet;

async function sync(...devices) {
    for (const { account } of devices) await syncRound(account, remote);
}

beforeEach(async () => {
    uid = newId();
    remote = remoteFor(uid);
    [phone, tablet] = [await openDevice({ uid }), await openDevice({ uid })];
});

async function sharedClass() {
    const made = await phone.addClass(4);
    await sync(phone, tablet);
    return made;
}

test('two phones mark different absences in one roll, and both are kept', async () => {
    const { course, students } = await sharedClass();
    await phone.takeRoll(course, DAY, [students[0]]);
    await tablet.takeRoll(course, DAY, [students[1]]);
    await sync(phone, tablet, phone);
    for (const device of [phone, tablet])
        expect(selectRolls(device.getState(), course.id)).toMatchObject([
            { counts: { present: 2, absent: 2 } },
        ]);
});

test('one deletes a course while another renames it and takes its roll', async () => {
    const { course, students } = await sharedClass();
    await phone.edit(remove('courses', course));
    await tablet.edit(patch('courses', course, { name: 'Later' }));
    await tablet.takeRoll(course, DAY, [students[0]]);
    await sync(tablet, phone, tablet);
    const final = await tablet.everything();
    expect(Object.values(final).map(({ deleted }) => deleted)).toEqual(Array(7).fill(true));
    expect(await phone.everything()).toEqual(final);
});

test('an edit that lands during a push is sent too', async () => {
    const task = await phone.addTask('First');
    async function write(entity, record) {
        await remote.write(entity, record);
        await phone.edit(patch('tasks', task, { title: 'Second' }));
    }
    await push(phone.account, { write });
    expect(await remote.read('tasks', task.id)).toMatchObject({ title: 'Second' });
    expect(phone.dirty()).toEqual([]);
});

test('a course edited offline and archived is backed up after a restart', async () => {
    const { course, students } = await sharedClass();
    await phone.takeRoll(course, DAY, [students[0]]);
    await phone.edit(patch('courses', course, { archived: true }));
    await sync(await phone.restart(), tablet);
    expect(selectRolls(tablet.getState(), course.id)).toMatchObject([{ counts: { absent: 1 } }]);
});

test('a stale write is refused, and the server’s copy is adopted', async () => {
    const task = await phone.addTask('First');
    await sync(phone, tablet);
    await phone.edit(patch('tasks', task, { title: 'Older' }));
    await tablet.account.journal.updateLedger(() => ({ clockOffset: 30_000 }));
    await tablet.edit(patch('tasks', task, { title: 'Newer' }));
    await push(tablet.account, remote);
    expect(await push(phone.account, remote)).toBe(true);
    expect([await phone.list('tasks'), phone.dirty()]).toMatchObject([[{ title: 'Newer' }], []]);
});

test('an edit stamped by a clock a day fast is restamped and accepted', async () => {
    const fast = await openDevice({ uid, deviceNow: () => Date.now() + 86_400_000 });
    const task = await fast.addTask('From tomorrow');
    expect(await push(fast.account, remote)).toBe(true);
    await sync(fast);
    expect(await remote.read('tasks', task.id)).toMatchObject({ title: 'From tomorrow' });
});

test('a pull pages through records that share one arrival time', async () => {
    const tasks = Array.from({ length: 1005 }, (_, index) => ({
        entity: 'tasks',
        record: { id: `t${index}`, title: 'Same', done: false, deleted: false, updatedAt: 5, writeId: 'a' },
    }));
    await uploadRecords(TEST_PORTS, uid, tasks);
    await sync(phone);
    expect(await phone.list('tasks')).toHaveLength(1005);
});

test('what a damaged file held comes back from the server', async () => {
    await uploadRecords(TEST_PORTS, uid, [
        { entity: 'tasks', record: { ...(await tablet.addTask('Old')), updatedAt: 5 } },
    ]);
    await sync(phone);
    for (const name of phone.folder.contents.keys())
        if (name.startsWith('tasks')) phone.folder.contents.set(name, '{');
    phone = await phone.restart();
    expect(await phone.list('tasks')).toEqual([]);
    await sync(phone);
    expect(await phone.list('tasks')).toMatchObject([{ title: 'Old' }]);
});
