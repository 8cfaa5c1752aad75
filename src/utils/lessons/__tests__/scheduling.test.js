import fc from 'fast-check';
import { shiftDate } from '../../common/dates';
import { slotsOn } from '../../timetable/meetings';
import { lessonsToCatchUp, missedSentence } from '../catchUp';
import { classesOn, firstClasses, leadingClass, teachingDay } from '../classes';
import { copiesFor } from '../copy';
import { sortPlans, whenKey } from '../order';
import { movedMessage, pushBack } from '../pushBack';
import { newlyStranded } from '../timetableChanges';

const slot = (weekday, start = '09:00', label) => ({
    weekday,
    start,
    end: start.replace(':00', ':45'),
    label,
});
const lesson = (day, more) => ({
    id: day + (more?.start ?? ''),
    topic: day,
    date: `2027-${day}`,
    start: '09:00',
    ...more,
});
const course = { id: 'c', slots: [slot(1), slot(3)] };
const daysOff = [{ from: '2027-02-15', to: '2027-02-19' }];

function after(schedule, pushed, former) {
    const moves = pushBack(schedule, pushed, former);
    return schedule.plans.map((plan) => {
        const { date, start } = moves.find((move) => move.plan.id === plan.id) ?? plan;
        return { ...plan, date, start };
    });
}
const days = (plans) => plans.map(({ date }) => date?.slice(5));

test('pushing back steps over days off', () => {
    const plans = ['02-08', '02-10', '02-22'].map((day) => lesson(day));
    expect(days(after({ course, daysOff, plans }, [plans[0]]))).toEqual(['02-10', '02-22', '02-24']);
});

test.each(['pinned', 'taught'])('a %s lesson stays put and is stepped over', (flag) => {
    const plans = [lesson('02-08'), lesson('02-10', { [flag]: true }), lesson('02-22')];
    expect(days(after({ course, daysOff, plans }, [plans[0]]))).toEqual(['02-22', '02-10', '02-24']);
});

test('a free class absorbs the shift', () => {
    const plans = [lesson('02-08'), lesson('02-22')];
    expect(days(after({ course, daysOff, plans }, [plans[0]]))).toEqual(['02-10', '02-22']);
});

test('a lesson pushed past the end is unscheduled, and the teacher is told', () => {
    const plans = [lesson('02-08'), lesson('02-10')];
    const schedule = { course: { ...course, endsOn: '2027-02-12' }, daysOff, plans };
    expect(days(after(schedule, [plans[0]]))).toEqual(['02-10', undefined]);
    expect(movedMessage({ moves: pushBack(schedule, [plans[0]]) })).toContain('“02-10”, now unscheduled');
});

test('the teacher is told when a lesson ends up after a pinned one', () => {
    const plans = [lesson('02-08', { topic: 'Osmosis' }), lesson('02-10', { topic: 'Test', pinned: true })];
    expect(movedMessage({ moves: pushBack({ course, daysOff, plans }, [plans[0]]) })).toBe(
        'Pushed back 1 lesson. “Osmosis” now comes after “Test”, which is pinned.',
    );
});

test('in a homeroom a lesson of no subject takes a free class and displaces none', () => {
    const homeroom = { id: 'c', slots: [slot(1, '09:00', 'Maths'), slot(1, '10:00', 'Reading')] };
    const plans = [lesson('02-05'), lesson('02-08'), lesson('02-08', { start: '10:00' })];
    expect(days(after({ course: homeroom, daysOff, plans }, [plans[0]]))).toEqual([
        '02-22',
        '02-08',
        '02-08',
    ]);
});

test('in a homeroom a lesson moves to the next class of its own subject', () => {
    const homeroom = {
        id: 'c',
        slots: [slot(1, '09:00', 'Maths'), slot(1, '10:00', 'Reading'), slot(2, '11:00', 'Maths')],
    };
    const plans = [lesson('02-08')];
    expect(after({ course: homeroom, daysOff, plans }, plans)).toMatchObject([
        { date: '2027-02-09', start: '11:00' },
    ]);
});

test('a new holiday hides no lesson, and its lessons push back in order', () => {
    const plans = ['02-15', '02-17', '02-22'].map((day) => lesson(day));
    const schedule = { course, daysOff, plans };
    expect(classesOn(schedule, '2027-02-15')).toMatchObject([{ plan: plans[0] }]);
    const stranded = newlyStranded({ ...schedule, daysOff: [] }, schedule, '2027-02-01');
    expect(days(after(schedule, stranded))).toEqual(['02-22', '02-24', '03-01']);
});

test('a lesson follows its class to a new time of day', () => {
    const plans = [lesson('02-08')];
    expect(
        classesOn({ course: { id: 'c', slots: [slot(1, '11:00')] }, daysOff, plans }, '2027-02-08'),
    ).toMatchObject([{ slot: { start: '11:00' }, plan: plans[0] }]);
});

test('pushing back never loses a lesson, doubles one up, reorders them or lands on a day off', () => {
    const anySlots = fc.uniqueArray(
        fc.tuple(fc.integer({ min: 1, max: 7 }), fc.constantFrom('09:00', '11:00')),
        { minLength: 1, maxLength: 5, selector: String },
    );
    const anyUse = fc.array(fc.constantFrom('free', 'lesson', 'lesson', 'pushed', 'pinned'), {
        minLength: 1,
        maxLength: 14,
    });
    fc.assert(
        fc.property(
            anySlots,
            anyUse,
            fc.nat(20),
            fc.nat(9),
            fc.integer({ min: 10, max: 70 }),
            (slots, uses, offFrom, offDays, length) => {
                const start = '2027-02-01';
                const bounded = {
                    id: 'c',
                    slots: slots.map((each) => slot(...each)),
                    endsOn: shiftDate(start, length),
                };
                const off = [{ from: shiftDate(start, offFrom), to: shiftDate(start, offFrom + offDays) }];
                const plans = firstClasses(
                    { course: bounded, daysOff: off, plans: [] },
                    { date: start },
                    uses.length,
                )
                    .map((entry, index) => ({
                        id: `p${index}`,
                        createdAt: index,
                        date: entry.date,
                        start: entry.slot.start,
                        use: uses[index],
                        pinned: uses[index] === 'pinned',
                    }))
                    .filter(({ use }) => use !== 'free');
                const result = after(
                    { course: bounded, daysOff: off, plans },
                    plans.filter(({ use }) => use === 'pushed'),
                );

                const placeOf = (plan) => whenKey(plan.date, plan.start);
                const scheduled = result.filter(({ date }) => date);
                expect(new Set(scheduled.map(placeOf)).size).toBe(scheduled.length);
                expect(
                    scheduled.every((plan) =>
                        slotsOn(bounded, off, plan.date).some((each) => each.start === plan.start),
                    ),
                ).toBe(true);
                expect(
                    result.every((plan, index) =>
                        plan.pinned
                            ? placeOf(plan) === placeOf(plans[index])
                            : plan.use !== 'pushed' || placeOf(plan) > placeOf(plans[index]),
                    ),
                ).toBe(true);
                const movable = result.filter(({ pinned }) => !pinned);
                expect(sortPlans(movable)).toEqual(movable);
                // A lesson is unscheduled only when no later class is left free.
                const freeAfter = (plan) =>
                    firstClasses(
                        { course: bounded, daysOff: off, plans: result },
                        plan,
                        1,
                        (entry) => !entry.plan && whenKey(entry.date, entry.slot.start) > placeOf(plan),
                    );
                expect(plans.filter((plan, index) => !result[index].date).flatMap(freeAfter)).toEqual([]);
            },
        ),
    );
});

test('copies go onto the next free classes that have not begun, without how the lesson went', () => {
    const sources = [
        { plan: lesson('01-04', { taught: true, reflection: 'Private', context: 'Private' }) },
        { plan: lesson('01-06') },
    ];
    const copies = copiesFor({ course, daysOff, plans: [lesson('02-10')] }, sources, {
        date: '2027-02-08',
        time: '12:00',
    });
    expect(days(copies)).toEqual(['02-22', '02-24']);
    expect(JSON.stringify(copies)).not.toMatch(/taught|Private/);
});

test('Today leads with the class that is on, then the next, then one with no roll', () => {
    const schedules = ['09:00', '11:00'].map((start) => ({
        course: { id: start, slots: [slot(1, start)] },
        daysOff,
        plans: [],
    }));
    const leads = ['09:10', '09:45', '15:00'].map((time) =>
        leadingClass(teachingDay(schedules, '2027-02-08'), time, ({ id }) => id === '11:00'),
    );
    expect(leads.map(({ entry, when }) => `${when} ${entry.course.id}`)).toEqual([
        'now 09:00',
        'next 11:00',
        'earlier 09:00',
    ]);
});

test('a lesson is to catch up on for the absent and the excused, until it is ticked off', () => {
    const plans = ['02-01', '02-02', '02-03', '02-04'].map((day) => lesson(day));
    const marks = [
        { status: 'absent' },
        { status: 'excused' },
        { status: 'late' },
        { status: 'absent', caughtUp: ['02-04'] },
    ];
    const rolls = plans.map(({ date }, index) => ({ date, marks: new Map([['s', marks[index]]]) }));
    expect(lessonsToCatchUp('s', plans, rolls).map(({ plan }) => plan.id)).toEqual(['02-02', '02-01']);
});

test('past three names Today gives a count', () => {
    const students = ['Ana', 'Ben', 'Cy', 'Di'].map((firstName) => ({ firstName }));
    expect(missedSentence({ topic: 'Halves' }, students.slice(0, 3))).toBe(
        'Ana, Ben and Cy missed “Halves”.',
    );
    expect(missedSentence({ topic: 'Halves' }, students)).toBe('4 students missed “Halves”.');
});
