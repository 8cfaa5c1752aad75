import { seededRandom } from '../../../dev/sample/recordMaker';
import { openDevice } from '../../../test/support/device';
import { runs, SEED } from '../../../test/support/effort';
import { patch, put, remove } from '../../store/edit';
import { draftKey, setLocal } from '../../store/local';
import { push } from '../../sync/push';
import { NewerFormatError } from '../slotFiles';

const slotsOf = (device, group) =>
    [...device.folder.contents.keys()].filter((name) => name.startsWith(group));

/** After `survives` changes, the next write is cut short and nothing more reaches the disk. */
function crashAfter({ folder }, survives, random) {
    let left = survives;
    folder.beforeChange = (name, content) => {
        left -= 1;
        if (left >= 0) return;
        if (left === -1 && content)
            folder.contents.set(name, content.slice(0, random.below(content.length + 1)));
        throw new Error('Killed');
    };
}

test('every confirmed save is there, and still due for backup, after a crash at any point', async () => {
    const random = seededRandom(SEED);
    let device = await openDevice();
    const { course, students } = await device.addClass(4);
    const confirmed = new Map();
    const backedUp = new Set();
    const tasks = () =>
        Array.from({ length: 1 + random.below(3) }, () => ({
            id: `task${random.below(40)}`,
            title: `Écrire ${random.id()}`,
            done: false,
        }));
    const steps = [
        () => device.edit(...tasks().map((task) => put('tasks', task))),
        () => device.edit(...tasks().map((task) => remove('tasks', task))),
        () => device.edit(patch('students', random.pick(students), { notes: random.id() })),
        () =>
            device.takeRoll(course, `2026-0${1 + random.below(3)}-1${random.below(9)}`, [
                random.pick(students),
            ]),
        () => push(device.account, { write: async (entity, { writeId }) => backedUp.add(writeId) }),
    ];

    for (let crash = 0; crash < runs(100, 1000); crash += 1) {
        crashAfter(device, random.below(8), random);
        const working = async () => {
            for (;;)
                for (const record of (await random.pick(steps)()).records ?? [])
                    if (record) confirmed.set(record.id, record);
        };
        await expect(working()).rejects.toThrow('Couldn’t save');

        device = await device.restart();
        const dirtyAtLaunch = new Set(device.dirty().map(({ record }) => record.id));
        const stored = new Map(Object.values(await device.everything()).map((record) => [record.id, record]));
        // The edit that was cut short may have landed too, and is then the newer one.
        const lost = [...confirmed.values()].filter(
            ({ id, writeId, updatedAt }) =>
                stored.get(id)?.writeId !== writeId && !(stored.get(id)?.updatedAt > updatedAt),
        );
        expect(lost).toEqual([]);
        expect(
            [...stored.values()].filter(
                ({ id, writeId }) => !backedUp.has(writeId) && !dirtyAtLaunch.has(id),
            ),
        ).toEqual([]);
    }
});

test('on a full disk an edit fails whole, says so, and works once there is room', async () => {
    const device = await openDevice();
    const changes = ['a', 'b', 'c'].map((id) => put('tasks', { id, title: id, done: false }));
    let room = 3;
    device.folder.beforeChange = (name, content) => {
        if (content && (room -= 1) < 0) throw new Error('ENOSPC');
    };
    await expect(device.edit(...changes)).rejects.toThrow('Free some space');
    expect(device.getState().status.saveFailed).toBe(true);
    expect(await device.list('tasks')).toEqual([]);
    expect(await (await device.restart()).list('tasks')).toEqual([]);

    room = Infinity;
    await device.edit(...changes);
    expect(device.getState().status.saveFailed).toBe(false);
    expect(await (await device.restart()).list('tasks')).toHaveLength(3);
});

test('a damaged slot is set aside, the other one loads, and everything is pulled again', async () => {
    let device = await openDevice();
    await device.edit(patch('tasks', await device.addTask('First'), { title: 'Second' }));
    await device.account.journal.updateLedger(() => ({ cursors: { tasks: { micros: 5 } } }));
    const newest = slotsOf(device, 'tasks').at(-1);
    device.folder.contents.set(newest, '\0\0\0');
    device = await device.restart();
    expect(await device.list('tasks')).toMatchObject([{ title: 'First' }]);
    expect(device.folder.contents.get(`${newest}.damaged`)).toBe('\0\0\0');
    expect((await device.restart()).account.ledger.read().cursors).toEqual({});
});

test('without its ledger an account still finds what is not backed up', async () => {
    const device = await openDevice();
    await device.addTask('Waiting');
    slotsOf(device, 'ledger').forEach((name) => device.folder.contents.set(name, ''));
    expect((await device.restart()).dirty()).toHaveLength(1);
});

test('a file of a newer format stops the app and is left untouched', async () => {
    const device = await openDevice();
    await device.addTask('From the future');
    device.folder.contents.set(slotsOf(device, 'tasks')[0], '{"format":2,"shape":"unknown"}');
    const before = new Map(device.folder.contents);
    await expect(openDevice({ folder: device.folder })).rejects.toThrow(NewerFormatError);
    expect(device.folder.contents).toEqual(before);
});

test('a draft survives a restart, and a cleared one stays cleared', async () => {
    const key = draftKey('plan', undefined, 'one');
    let device = await openDevice();
    for (const topic of ['F', 'Fr']) await device.dispatch(setLocal(key, { topic }));
    device = await device.restart();
    expect(device.getState().local).toEqual({ [key]: { topic: 'Fr' } });
    await device.dispatch(setLocal(key, undefined));
    expect((await device.restart()).getState().local).toEqual({});
});

test('a draft that met a full disk is written with the next save, and the warning stays until then', async () => {
    const device = await openDevice();
    const key = draftKey('plan', undefined, 'one');
    device.folder.beforeChange = (name) => {
        if (name.startsWith('draft')) throw new Error('No space');
    };
    await device.dispatch(setLocal(key, { topic: 'Halves' }));
    await device.addTask('Small enough');
    expect(device.getState().status.saveFailed).toBe(true);

    device.folder.beforeChange = () => {};
    await device.addTask('Room again');
    expect(device.getState().status.saveFailed).toBe(false);
    expect((await device.restart()).getState().local[key]).toEqual({ topic: 'Halves' });
});
