// A "setup" is the evaluation form: { scale, periods }, each period holding its categories.
import { orderProblem, shiftDate } from '../common/dates';
import { countLabel } from '../common/text';
import { pick } from '../common/values';
import { problemsOf } from '../records/fields';

const TERM_DAYS = 90;

export const scoreProblem = (score, { min, max }) =>
    score === undefined || (score >= min && score <= max) ? undefined : `Enter a score from ${min} to ${max}`;

export function scaleProblems(scale, grades) {
    const problems = problemsOf('scales', scale, ['min', 'max', 'passMark']);
    if (Object.keys(problems).length > 0) return problems;
    if (scale.max <= scale.min) return { max: 'The maximum must be above the minimum' };
    const outside = grades.filter(({ score }) => scoreProblem(score, scale)).length;
    if (outside > 0)
        return {
            max: `${countLabel(outside, 'score already entered is', 'scores already entered are')} outside ${scale.min} to ${scale.max}`,
        };
    return scoreProblem(scale.passMark, scale)
        ? { passMark: `The pass mark must be from ${scale.min} to ${scale.max}` }
        : {};
}

export const periodProblems = (period) => ({
    endDate: orderProblem(period.startDate, period.endDate),
    ...problemsOf('periods', period, ['name', 'startDate', 'endDate']),
});

export const categoryProblems = (category) => problemsOf('categories', category, ['name', 'weightPct']);

export const setupIsValid = ({ scale, periods }, grades) =>
    [
        scaleProblems(scale, grades),
        ...periods.flatMap((period) => [periodProblems(period), ...period.categories.map(categoryProblems)]),
    ].every((problems) => !Object.values(problems).some(Boolean));

export const setupOf = (scale, pages) => ({
    scale: pick(scale, ['min', 'max', 'passMark']),
    periods: pages.map(({ period, categories }) => ({
        ...pick(period, ['id', 'name', 'startDate', 'endDate']),
        categories: categories.map((category) => pick(category, ['id', 'name', 'weightPct'])),
    })),
});

export const categoryIdsOf = ({ periods }) =>
    periods.flatMap(({ categories }) => categories.map(({ id }) => id));

/** Until she chooses one, so that 5 out of 10 doesn't become 5 out of 100. */
export const withMiddlePassMark = (scale) =>
    scale.max > scale.min ? { ...scale, passMark: Number(((scale.min + scale.max) / 2).toFixed(2)) } : scale;

const withoutId = ({ id, ...fields }) => fields;

export const copyOfSetup = ({ scale, periods }) => ({
    scale,
    periods: periods.map((period) => ({
        ...withoutId(period),
        categories: period.categories.map(withoutId),
    })),
});

/** Follows the last period, with the same categories. */
export function nextPeriod(periods, firstDay) {
    const last = periods.at(-1);
    const startDate = last?.endDate ? shiftDate(last.endDate, 1) : firstDay;
    return {
        name: `Term ${periods.length + 1}`,
        startDate,
        endDate: shiftDate(startDate, TERM_DAYS),
        categories: last?.categories.map(withoutId) ?? [
            { name: 'Tests', weightPct: 60 },
            { name: 'Homework', weightPct: 40 },
        ],
    };
}

export const startingSetup = (today) => ({
    scale: { min: 0, max: 10, passMark: 5 },
    periods: [nextPeriod([], today)],
});
