import fc from 'fast-check';
import { parseNumber } from '../../common/values';
import { courseReport, gradeDistribution, gradeRisk } from '../../reports/courseReport';
import { averageLabel, buildGradebook, choosePage, weightedAverage, weightsProblem } from '../averages';
import { scaleProblems, scoreProblem } from '../evaluation';

const SCALE = { min: 0, max: 10, passMark: 5 };
const average = (...categories) =>
    weightedAverage(categories.map(([weightPct, ...scores]) => ({ weightPct, scores })));

function gradebook(weightPct, scores) {
    const periods = [
        { id: 'autumn', name: 'Autumn', startDate: '2026-09-01', endDate: '2026-12-20' },
        { id: 'spring', name: 'Spring', startDate: '2027-01-05', endDate: '2027-04-01' },
    ];
    const grades = Object.entries(scores).map(([studentId, score]) => ({
        assessmentId: 'quiz',
        studentId,
        score,
    }));
    return buildGradebook(
        periods,
        [{ id: 'tests', periodId: 'autumn', weightPct }],
        [{ id: 'quiz', name: 'Quiz', categoryId: 'tests' }],
        grades,
    );
}

test.each([
    [[33.4, 33.3, 33.3], undefined],
    [[60, 50], '10% over'],
    [[60, 30], '10% missing'],
    [[99.9], '0.1% missing'],
])('weights %j: %s', (weights, problem) => {
    expect(weightsProblem(weights.map((weightPct) => ({ weightPct })))).toBe(problem);
});

test.each([
    [
        [
            [60, 8, 6],
            [40, 10],
        ],
        '8.20',
    ],
    [
        [
            [50, 7, 8, 8],
            [50, 7],
        ],
        '7.33',
    ],
    [[[100, 88.56, 69.71]], '79.14'],
    [[[9.9, 75], [23.1, 53.75], [67]], '60.13'],
    [[[100, 0, 10]], '5.00'],
    [[[100], [0, 7]], '—'],
])('%j averages %s', (categories, shown) => expect(averageLabel(average(...categories))).toBe(shown));

test('the number shown is the one compared with the pass mark', () => {
    expect(gradeRisk(average([100, 4.99, 5]), SCALE)).toBeUndefined();
    expect(gradeRisk(4.99, SCALE)).toBe('Average 4.99 is below the pass mark of 5');
});

test('an average equals the same sum done in whole numbers', () => {
    const anyCategory = fc.tuple(
        fc.integer({ min: 1, max: 1000 }),
        fc.array(fc.nat(10000), { minLength: 1, maxLength: 7 }),
    );
    fc.assert(
        fc.property(fc.array(anyCategory, { minLength: 1, maxLength: 4 }), (categories) => {
            const top = categories.reduce(
                (sum, [tenths, scores]) =>
                    sum + BigInt(tenths * scores.reduce((a, b) => a + b) * (420 / scores.length)),
                0n,
            );
            const bottom = BigInt(420 * categories.reduce((sum, [tenths]) => sum + tenths, 0));
            expect(
                average(
                    ...categories.map(([tenths, scores]) => [
                        tenths / 10,
                        ...scores.map((score) => score / 100),
                    ]),
                ),
            ).toBe(Number((2n * top + bottom) / (2n * bottom)) / 100);
        }),
    );
});

test('there are no averages while the weights are wrong, and an empty cell is no grade', () => {
    expect(gradebook(110, { ana: 8 })[0].averageOf('ana')).toBeUndefined();
    expect(gradebook(100, { ana: undefined })[0].averageOf('ana')).toBeUndefined();
});

test('the default period holds today, or else is the latest with grades', () => {
    expect(
        ['2027-02-01', '2027-07-01'].map(
            (today) => choosePage(gradebook(100, { ana: 8 }), undefined, today).period.id,
        ),
    ).toEqual(['spring', 'autumn']);
});

test('a typed score may use a comma, and must be on the scale', () => {
    expect(['7,5', ' 0 ', ''].map(parseNumber)).toEqual([7.5, 0, undefined]);
    expect(['11', '-1', '1e1', '7,5,1'].map((typed) => scoreProblem(parseNumber(typed), SCALE))).toEqual(
        Array(4).fill('Enter a score from 0 to 10'),
    );
});

test('narrowing the scale is refused with how many scores fall outside', () => {
    expect(
        scaleProblems({ min: 0, max: 5, passMark: 3 }, [{ score: 8 }, { score: 5 }, { score: 6 }, {}]).max,
    ).toBe('2 scores already entered are outside 0 to 5');
});

test('a report flags with reasons, leaves leavers out, and never mixes raw scores', () => {
    const students = [{ id: 'ana' }, { id: 'gone', leftOn: '2026-09-30' }];
    const report = (scale, scores) =>
        courseReport({
            students,
            rolls: [],
            pages: gradebook(100, scores),
            scale,
            plans: [{ id: 'p', topic: 'Halves', reteach: true }],
            today: '2026-10-01',
        });
    const low = report(SCALE, { ana: 4, gone: 1 });
    expect(low.atRisk).toMatchObject([
        { student: { id: 'ana' }, reasons: ['Average 4.00 is below the pass mark of 5'] },
    ]);
    expect(low.topics.map(({ name }) => name)).toEqual(['Quiz', 'Halves']);
    expect(
        gradeDistribution([low, report({ min: 0, max: 100, passMark: 60 }, { ana: 45 })]).bands[2],
    ).toEqual({ label: '40–60%', count: 2 });
});
