import BigLibrary from 'big.js';
import { NO_FIGURE } from '../attendance/rate';
import { isWithin } from '../common/dates';
import { groupBy } from '../common/lists';
import { comparePlain, compareText } from '../common/text';

// Division is the only step that rounds, and each average divides once.
const Big = BigLibrary();
Big.DP = 2;
Big.RM = Big.roundHalfUp;

const sum = (numbers) => numbers.reduce((total, number) => total.plus(number), Big(0));

export const meanOf = (numbers) =>
    numbers.length === 0 ? undefined : sum(numbers).div(numbers.length).toNumber();

export const averageLabel = (average) => average?.toFixed(2) ?? NO_FIGURE;

/** "10% missing" or "10% over", or undefined when the weights total exactly 100. */
export function weightsProblem(categories) {
    const gap = Big(100).minus(sum(categories.map(({ weightPct }) => weightPct || 0)));
    return gap.eq(0) ? undefined : `${gap.abs().toFixed()}% ${gap.gt(0) ? 'missing' : 'over'}`;
}

/** Of [{ weightPct, scores }], over the categories that have any score. */
export function weightedAverage(categories) {
    const graded = categories.filter(({ scores }) => scores.length > 0);
    const totalWeight = sum(graded.map(({ weightPct }) => weightPct));
    if (totalWeight.eq(0)) return undefined;
    // The category means are added as fractions, so that thirds aren't rounded on the way.
    let numerator = Big(0);
    let denominator = Big(1);
    for (const { weightPct, scores } of graded) {
        numerator = numerator.times(scores.length).plus(sum(scores).times(weightPct).times(denominator));
        denominator = denominator.times(scores.length);
    }
    return numerator.div(denominator.times(totalWeight)).toNumber();
}

/** One page for each period, in date order, with its columns and ways to look up scores and averages. */
export function buildGradebook(periods, allCategories, allAssessments, grades) {
    const scores = new Map(allAssessments.map(({ id }) => [id, new Map()]));
    for (const { assessmentId, studentId, score } of grades)
        if (score !== undefined) scores.get(assessmentId)?.set(studentId, score);
    const scoreOf = (assessmentId, studentId) => scores.get(assessmentId)?.get(studentId);
    const byCategory = groupBy(allAssessments, ({ categoryId }) => categoryId);
    const assessmentsIn = (category) => byCategory.get(category.id) ?? [];

    return [...periods]
        .sort((a, b) => comparePlain(a.startDate, b.startDate) || compareText(a.name, b.name))
        .map((period) => {
            const categories = allCategories
                .filter(({ periodId }) => periodId === period.id)
                .sort((a, b) => b.weightPct - a.weightPct || compareText(a.name, b.name));
            const assessments = categories
                .flatMap(assessmentsIn)
                .sort((a, b) => comparePlain(a.date, b.date) || compareText(a.name, b.name));
            const problem = weightsProblem(categories);
            const scoresBy = (studentId) =>
                categories.map((category) => ({
                    weightPct: category.weightPct,
                    scores: assessmentsIn(category).flatMap(({ id }) => scoreOf(id, studentId) ?? []),
                }));
            return {
                period,
                categories,
                assessments,
                problem,
                scoreOf,
                hasGrades: assessments.some(({ id }) => scores.get(id).size > 0),
                averageOf: (studentId) => (problem ? undefined : weightedAverage(scoresBy(studentId))),
            };
        });
}

/** The chosen period, or else the one holding today, or else the latest with grades. */
export const choosePage = (pages, periodId, today) =>
    pages.find(({ period }) => period.id === periodId) ??
    pages.find(({ period }) => isWithin(today, period.startDate, period.endDate)) ??
    pages.findLast(({ hasGrades }) => hasGrades) ??
    pages[0];
