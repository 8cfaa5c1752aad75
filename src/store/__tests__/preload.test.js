import { openDevice } from '../../../test/support/device';
import { shiftDate, toLocalDate } from '../../utils/common/dates';
import { put } from '../edit';
import { noteLessonFiles } from '../lessonFiles';
import { loadForToday } from '../preload';
import { selectPlans } from '../selectors';

const FIRST_DAY = '2027-01-01';
const LESSONS = 32;

async function topicsLoadedOn(day) {
    let now = toLocalDate(shiftDate(FIRST_DAY, 10)).getTime();
    const device = await openDevice({ deviceNow: () => now });
    const { course } = await device.addClass(0);
    const plan = {
        courseId: course.id,
        gradeLevel: '',
        context: '',
        durationMin: 45,
        objectives: [],
        activities: [],
        resources: [],
    };
    // Ids like these fall one to a file.
    await device.edit(
        ...Array.from({ length: LESSONS }, (_, index) =>
            put('lessonPlans', {
                ...plan,
                id: 'a'.repeat(index + 1),
                topic: `Day ${index}`,
                date: shiftDate(FIRST_DAY, index),
            }),
        ),
    );
    await device.dispatch(noteLessonFiles());
    // As after a sync, since a file that is waiting for one always loads.
    await device.account.journal.updateLedger(() => ({ pending: [] }));

    now = toLocalDate(shiftDate(FIRST_DAY, day)).getTime();
    const relaunched = await device.restart();
    await relaunched.dispatch(loadForToday());
    return selectPlans(relaunched.getState(), course.id).map(({ topic }) => topic);
}

test('a launch reads only the files of that day’s lesson and the one before', async () => {
    expect(await topicsLoadedOn(13)).toEqual(['Day 12', 'Day 13']);
});

test('after a long holiday it reads every plan', async () => {
    expect(await topicsLoadedOn(25)).toHaveLength(LESSONS);
});
