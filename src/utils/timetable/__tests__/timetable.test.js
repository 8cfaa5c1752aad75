import { toLocalDate } from '../../common/dates';
import { classTimeProblems, toClassTimes, toSlots } from '../classTimes';
import { isOnDay, nextClassAfter, slotsOn, weekLetter } from '../meetings';
import { missedRollDates } from '../missedRolls';

const at = (weekdays, more) => ({ weekdays, start: '09:00', end: '09:45', ...more });
const course = { id: 'c', createdAt: 0, slots: toSlots([at([1, 3])]) };

test('A and B weeks alternate across a 53-week year', () => {
    expect(
        ['2026-08-31', '2026-12-28', '2027-01-03', '2027-01-04'].map((date) =>
            weekLetter({ weekAOn: '2026-09-07' }, date),
        ),
    ).toEqual(['B', 'A', 'A', 'B']);
});

test('a Sunday-to-Thursday school week has one letter', () => {
    const sundays = { weekAOn: '2027-01-05', slots: toSlots([at([7, 4], { week: 'A' })]) };
    expect(
        ['2027-01-03', '2027-01-07', '2027-01-10'].map((date) => slotsOn(sundays, [], date).length),
    ).toEqual([1, 1, 0]);
});

test('a course meets within its dates and not on its own or everyone’s days off', () => {
    const daysOff = [
        { from: '2027-01-11', to: '2027-01-11' },
        { from: '2027-01-13', to: '2027-01-13', courseId: 'other' },
    ];
    const bounded = { ...course, startsOn: '2027-01-06', endsOn: '2027-01-13' };
    expect(
        ['04', '06', '07', '11', '13', '18'].filter((day) => isOnDay(bounded, daysOff, `2027-01-${day}`)),
    ).toEqual(['06', '13']);
    expect(nextClassAfter([bounded], daysOff, '2027-01-06').date).toBe('2027-01-13');
    expect(nextClassAfter([bounded], daysOff, '2027-01-13')).toBeUndefined();
});

describe('missed rolls', () => {
    const missed = (fields, students = [{}]) =>
        missedRollDates({
            course: { ...course, ...fields },
            daysOff: [],
            rolls: [{ date: '2027-01-11' }],
            students,
            today: '2027-01-20',
        });

    test('are looked for in the last 14 days', () =>
        expect(missed()).toEqual(['2027-01-06', '2027-01-13', '2027-01-18']));
    test('never date from before the course was created', () =>
        expect(missed({ createdAt: toLocalDate('2027-01-14').getTime() })).toEqual(['2027-01-18']));
    test('never date from before the timetable last changed', () =>
        expect(missed({ slotsSince: '2027-01-18' })).toEqual(['2027-01-18']));
    test('need reminders, a timetable and students', () =>
        expect([missed({ rollReminders: false }), missed({ slots: [] }), missed({}, [])]).toEqual([
            [],
            [],
            [],
        ]));
});

test('a course without a timetable is on every day', () =>
    expect(isOnDay({ id: 'c' }, [], '2027-01-10')).toBe(true));

test('class times survive being stored as slots', () => {
    const times = [at([1, 3], { label: 'Maths' }), at([2], { week: 'B' })];
    expect(toClassTimes(toSlots(times))).toEqual(times);
});

test('class times may overlap only in different weeks', () => {
    expect(classTimeProblems(at([1]), [at([1], { week: 'A' })]).end).toContain('overlaps');
    expect(classTimeProblems(at([1], { week: 'B' }), [at([1], { week: 'A' })])).toEqual({});
});
