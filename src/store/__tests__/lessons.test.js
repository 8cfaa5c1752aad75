import { openDevice } from '../../../test/support/device';
import { updateCourse } from '../changes/courses';
import { markTaught, savePlan } from '../changes/lessons';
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
