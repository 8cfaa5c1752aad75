import { openDevice } from '../../../test/support/device';
import { deleteRoll } from '../../store/changes/attendance';
import { selectRolls } from '../../store/selectors';
import { pull } from '../pull';
import { push } from '../push';
import { startSync } from '../startSync';

const DAY = '2026-01-12';
const refusal = Object.assign(new Error('Refused'), { code: 'permission-denied' });
const accepting = { write: async () => {} };

async function withRoll() {
    const device = await openDevice();
    const { course, students } = await device.addClass(3);
    await push(device.account, accepting);
    await device.takeRoll(course, DAY, students.slice(0, 2));
    return { ...device, course };
}

test('marks go up before their session, and a deleted session before its marks', async () => {
    const device = await withRoll();
    const sent = [];
    const remote = { write: async (entity) => sent.push(entity.replace('attendance', '')) };
    await push(device.account, remote);
    await device.dispatch(deleteRoll(selectRolls(device.getState(), device.course.id)[0]));
    await push(device.account, remote);
    expect(sent).toEqual(['Marks', 'Marks', 'Sessions', 'Sessions', 'Marks', 'Marks']);
});

test('a refused mark holds back its session and nothing else', async () => {
    const device = await withRoll();
    await device.addTask('Goes up');
    const refused = await push(device.account, {
        write: (entity) => (entity === 'attendanceMarks' ? Promise.reject(refusal) : undefined),
        read: async () => undefined,
    });
    expect(refused).toBe(true);
    expect(
        device
            .dirty()
            .map(({ entity }) => entity)
            .sort(),
    ).toEqual(['attendanceMarks', 'attendanceMarks', 'attendanceSessions']);
});

test('a session is not applied when its marks could not be fetched', async () => {
    const { record: session } = (await withRoll())
        .dirty()
        .find(({ entity }) => entity === 'attendanceSessions');
    const device = await openDevice();
    const readPage = async (entity) => {
        if (entity === 'attendanceMarks') throw new Error('Dropped');
        return {
            records: entity === 'attendanceSessions' ? [session] : [],
            cursor: { micros: 1, id: session.id },
        };
    };
    await expect(pull(device.account, { readPage }, Date.now())).rejects.toThrow('Dropped');
    expect(await device.everything()).toEqual({});
    expect(device.account.ledger.read()).toMatchObject({ cursors: {}, pulledOnce: false });
});

test('a cursor stays two minutes behind the start of the pull', async () => {
    const device = await openDevice();
    const task = { id: 'one', title: 'Late', done: false, deleted: false, updatedAt: 1, writeId: 'a' };
    await pull(
        device.account,
        {
            readPage: async (entity) => ({
                records: entity === 'tasks' ? [task] : [],
                cursor: { micros: 999e6, id: 'one' },
            }),
        },
        1_000_000,
    );
    expect(device.account.ledger.read().cursors).toEqual({ tasks: { micros: 880e6 } });
});

test('failures are retried with a growing wait, until sync is stopped', async () => {
    jest.useFakeTimers();
    const { account } = await openDevice();
    const touchClock = jest.fn().mockRejectedValue(new Error('Dropped'));
    const never = () => () => {};
    const sync = startSync({
        account,
        remote: { touchClock },
        network: { isOnline: () => true, subscribe: never },
        onForeground: never,
    });
    await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);
    expect(touchClock).toHaveBeenCalledTimes(4);
    sync.stop();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(touchClock).toHaveBeenCalledTimes(4);
    jest.useRealTimers();
});
