import { openDevice } from '../../../test/support/device';
import { missedRollDates } from '../../utils/timetable/missedRolls';
import { setArchived, updateCourse } from '../changes/courses';
import { copyLessons, markTaught, pushBackLessons, savePlan } from '../changes/lessons';
import { patch } from '../edit';

const activity = (title) => ({ title, minutes: 10, description: '' });
const PLAN = {
    topic: 'Halves',
    gradeLevel: '',
    context: '',
    durationMin: 20,
    objectives: [],
    activities: [activity('One'), activity('Two')],
    resources: [],
    date: '2026-01-12',
    start: '09:00',
};

let device;
let course;
let saved;
beforeEach(async () => {
    device = await openDevice();
    ({ course } = await device.addClass(0, { slots: [{ weekday: 1, start: '09:00', end: '09:45' }] }));
    saved = await device.add('lessonPlans', { ...PLAN, courseId: course.id });
});

test('saving a draft keeps a move that was made meanwhile', async () => {
    await device.edit(patch('lessonPlans', saved, { date: '2026-01-19' }));
    await device.dispatch(
        savePlan({ id: saved.id, saved, base: saved, plan: { ...saved, objectives: ['Fold a strip', ' '] } }),
    );
    expect(await device.list('lessonPlans', course.id)).toMatchObject([
        { date: '2026-01-19', objectives: ['Fold a strip'] },
    ]);
});

test('a plan that moves to another course takes its materials along', async () => {
    const other = (await device.addClass(0)).course;
    await device.add('materials', { type: 'text', title: 'Sheet', lessonPlanId: saved.id });
    await device.dispatch(
        savePlan({ id: saved.id, saved, base: saved, plan: { ...saved, courseId: other.id } }),
    );
    const [moved] = await device.list('lessonPlans', other.id);
    expect(await device.list('lessonPlans', course.id)).toEqual([]);
    expect(await device.list('materials')).toMatchObject([{ lessonPlanId: moved.id }]);
});

test('when two subjects swap times, each lesson follows its own subject', async () => {
    const slotsFor = (...labels) =>
        labels.map((label, index) => ({
            weekday: 1,
            start: ['09:00', '11:00'][index],
            end: ['09:45', '11:45'][index],
            label,
        }));
    const [homeroom] = (await device.edit(patch('courses', course, { slots: slotsFor('Maths', 'Reading') })))
        .records;
    const { stranded } = await device.dispatch(
        updateCourse(homeroom, { slots: slotsFor('Reading', 'Maths') }, PLAN.date),
    );
    expect([await device.list('lessonPlans', course.id), stranded]).toMatchObject([[{ start: '11:00' }], []]);
});

describe('in a homeroom with Maths at nine and Reading at ten', () => {
    const slot = (weekday, hour, label) => ({ weekday, start: `${hour}:00`, end: `${hour}:45`, label });
    async function changeTo(...slots) {
        const [homeroom] = (
            await device.edit(
                patch('courses', course, { slots: [slot(1, '09', 'Maths'), slot(1, '10', 'Reading')] }),
            )
        ).records;
        const { stranded } = await device.dispatch(updateCourse(homeroom, { slots }, PLAN.date));
        await device.dispatch(pushBackLessons(stranded));
        return (await device.list('lessonPlans', course.id))
            .map(({ topic, date, start }) => `${topic} ${date} ${start}`)
            .sort();
    }

    test('a subject that moves to another day doesn’t leave its lesson to a free class of another', async () => {
        expect(await changeTo(slot(2, '09', 'Maths'), slot(1, '10', 'Reading'))).toEqual([
            'Halves 2026-01-13 09:00',
        ]);
    });

    test('a subject that takes over the other’s time keeps its own lesson', async () => {
        await device.add('lessonPlans', { ...PLAN, courseId: course.id, topic: 'Poems', start: '10:00' });
        expect(await changeTo(slot(2, '09', 'Maths'), slot(1, '09', 'Reading'))).toEqual([
            'Halves 2026-01-13 09:00',
            'Poems 2026-01-12 09:00',
        ]);
    });

    test('renaming a subject moves nothing', async () => {
        expect(await changeTo(slot(1, '09', 'Numbers'), slot(1, '10', 'Reading'))).toEqual([
            'Halves 2026-01-12 09:00',
        ]);
    });
});

test('adding a weekday invents no missed rolls, and forgets none', async () => {
    const slots = [...course.slots, { weekday: 4, start: '09:00', end: '09:45' }];
    const { records } = await device.dispatch(
        updateCourse({ ...course, slotsSince: '2026-01-06' }, { slots }, '2026-01-16'),
    );
    expect(
        missedRollDates({ course: records[0], daysOff: [], rolls: [], students: [{}], today: '2026-01-16' }),
    ).toEqual(['2026-01-12']);
});

test('a restored course joins the A week that the others are on', async () => {
    const archived = (await device.addClass(0, { weekAOn: '2026-01-05', archived: true })).course;
    await device.dispatch(updateCourse(course, { weekAOn: PLAN.date }, PLAN.date));
    expect((await device.dispatch(setArchived(archived, false))).records).toMatchObject([
        { archived: false, weekAOn: PLAN.date },
    ]);
});

test('copying a unit again adds only its new lessons', async () => {
    const other = (await device.addClass(0)).course;
    const copy = (plans) => device.dispatch(copyLessons(plans, [other.id], { date: PLAN.date }));
    const add = (topic) => device.add('lessonPlans', { ...PLAN, courseId: course.id, topic });
    const unit = [saved, await add('Thirds'), await add('Halves')];
    await copy([saved]);
    expect((await copy(unit)).records).toMatchObject([{ topic: 'Thirds' }, { topic: 'Halves' }]);
    await expect(copy(unit)).rejects.toThrow('already there');
});

test('carried activities bring their lesson’s resources', async () => {
    await device.add('lessonPlans', {
        ...PLAN,
        courseId: course.id,
        date: '2026-01-19',
        activities: [activity('Three')],
        resources: ['Glue'],
    });
    const { records } = await device.dispatch(
        markTaught({ ...saved, resources: ['Strips'] }, { carried: [activity('Two')] }, PLAN.date),
    );
    expect(records[0]).toMatchObject({
        activities: [activity('Two'), activity('Three')],
        resources: ['Glue', 'Strips'],
    });
});

test('correcting the A week for one course corrects it for all', async () => {
    await device.addClass(0, { weekAOn: '2026-01-05' });
    await device.dispatch(updateCourse(course, { weekAOn: PLAN.date }, PLAN.date));
    expect((await device.list('courses')).map(({ weekAOn }) => weekAOn)).toEqual([PLAN.date, PLAN.date]);
});

test('unfinished activities open the next lesson', async () => {
    const next = await device.add('lessonPlans', {
        ...PLAN,
        courseId: course.id,
        date: '2026-01-19',
        activities: [activity('Three')],
    });
    const { records } = await device.dispatch(markTaught(saved, { carried: [activity('Two')] }, PLAN.date));
    expect(records).toMatchObject([
        { id: next.id, activities: [activity('Two'), activity('Three')] },
        { taught: true },
    ]);
});

test('with no next lesson, they start one in the next class', async () => {
    const { records } = await device.dispatch(markTaught(saved, { carried: [activity('Two')] }, PLAN.date));
    expect(records[0]).toMatchObject({
        topic: 'Halves, continued',
        date: '2026-01-19',
        activities: [activity('Two')],
    });
});
