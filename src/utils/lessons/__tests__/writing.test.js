import fc from 'fast-check';
import { fitToDuration } from '../../../../functions/common/fitMinutes';
import { matching } from '../library';
import { checkPlan, plannedMinutes } from '../planCheck';
import { planProblems, startingPlan } from '../planForm';
import { linkIn } from '../resources';
import { activitiesFrom, TEMPLATES } from '../templates';
import { clockLabel, secondsLeft, startStep, togglePause } from '../timer';

const fitted = (minutes, duration) =>
    fitToDuration(
        minutes.map((each) => ({ minutes: each })),
        duration,
    )?.map((each) => each.minutes);
const PLAN = {
    topic: 'Halves',
    gradeLevel: '',
    context: '',
    durationMin: 10,
    objectives: ['Fold a strip in half'],
    activities: [{ title: 'Fold', minutes: 10, description: 'Café menus' }],
    resources: ['Strips'],
};

test('fitting scales activities to whole minutes', () => {
    expect(fitted([10, 10, 10], 50)).toEqual([17, 17, 16]);
    expect(fitted([1, 1, 58], 10)).toEqual([1, 1, 8]);
    expect(fitted(Array(6).fill(1), 5)).toBeUndefined();
});

test('fitting always totals the duration, with at least a minute each, and then changes nothing more', () => {
    fc.assert(
        fc.property(
            fc.array(fc.nat(480), { minLength: 1, maxLength: 30, size: 'max' }),
            fc.nat(450),
            (minutes, spare) => {
                const duration = minutes.length + spare;
                const result = fitted(minutes, duration);
                expect(result.reduce((sum, each) => sum + each)).toBe(duration);
                expect(result.every((each) => Number.isInteger(each) && each >= 1)).toBe(true);
                expect(fitted(result, duration)).toEqual(result);
            },
        ),
    );
});

test.each(TEMPLATES)('$name scales to any lesson', (template) => {
    expect([5, 47, 480].map((duration) => plannedMinutes(activitiesFrom(template, duration)))).toEqual([
        5, 47, 480,
    ]);
});

test.each([
    [{ durationMin: 45 }, '10 minutes of a 45-minute'],
    [{ objectives: [] }, 'no objective'],
    [{ objectives: ['Students will understand halves'] }, '“understand”'],
    [{ resources: ['Strips', ' '] }, 'blank'],
    [{ resources: ['Strips', 'strips'] }, 'twice'],
    [{ homework: 'Read [insert page]' }, 'placeholder'],
])('the plan check notices %j', (change, hint) => {
    expect(checkPlan(PLAN)).toEqual([]);
    expect(checkPlan({ ...PLAN, ...change })).toEqual([expect.stringContaining(hint)]);
    expect(planProblems({ ...PLAN, ...change })).toEqual({});
});

test.each([
    [{ durationMin: 4 }, '5 to 480'],
    [{ durationMin: 481 }, '5 to 480'],
    [{ objectives: Array(31).fill('x') }, '30'],
    [{ homework: 'x'.repeat(2001) }, '2000'],
    [{ activities: [{ title: 'x', minutes: 1, description: 'x'.repeat(2001) }] }, '2000'],
])('limit %# is refused by name', (change, limit) => {
    expect(Object.values(planProblems({ ...PLAN, ...change }))).toEqual([expect.stringContaining(limit)]);
});

test('a new plan takes its length from the class, and its level, context and unit from the latest plan', () => {
    const course = { id: 'c', slots: [{ weekday: 1, start: '09:00', end: '09:50' }] };
    const plans = [
        {
            createdAt: 2,
            gradeLevel: 'Grade 5',
            context: 'Lively',
            unit: 'Fractions',
            date: '2027-02-08',
            start: '09:00',
        },
        { createdAt: 1, unit: 'Old' },
    ];
    expect(startingPlan({ course, daysOff: [], plans }, {}, { date: '2027-02-07' })).toMatchObject({
        courseId: 'c',
        date: '2027-02-15',
        durationMin: 50,
        gradeLevel: 'Grade 5',
        context: 'Lively',
        unit: 'Fractions',
    });
});

test('only http and https resources are links', () => {
    expect(['Video: https://example.com/a?b=1.', 'javascript:alert(1)', 'tel:123'].map(linkIn)).toEqual([
        'https://example.com/a?b=1',
        undefined,
        undefined,
    ]);
});

test('search finds every word, anywhere in a plan, without accents or case', () => {
    expect(['CAFE strips', 'cafe rulers'].map((query) => [PLAN].filter(matching(query)).length)).toEqual([
        1, 0,
    ]);
});

test('the timer follows the clock, not ticks, and stands still while paused', () => {
    const running = startStep(0, 1000);
    expect(clockLabel(secondsLeft(running, 10, 97_000))).toBe('8:24');
    const resumed = togglePause(togglePause(running, 61_000), 500_000);
    expect(clockLabel(secondsLeft(resumed, 10, 500_000))).toBe('9:00');
    expect(clockLabel(secondsLeft(running, 1, 66_000))).toBe('+0:05');
});
