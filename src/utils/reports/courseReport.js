import { currentStudents } from '../attendance/enrolment';
import { GOAL_PERCENT, isBelowGoal, missedLabel, rateLabel } from '../attendance/rate';
import { pooledCounts, tallyStudents } from '../attendance/rolls';
import { averageLabel, choosePage, meanOf } from '../grades/averages';

const BANDS = 5;

export const gradeRisk = (average, scale) =>
    average < scale?.passMark
        ? `Average ${averageLabel(average)} is below the pass mark of ${scale.passMark}`
        : undefined;

/** Why a student is at risk, as sentences. Empty when they are not. */
export const riskReasons = ({ counts, average, scale }) =>
    [
        gradeRisk(average, scale),
        isBelowGoal(counts) &&
            `Attendance ${rateLabel(counts)} is below ${GOAL_PERCENT}% (${missedLabel(counts).toLowerCase()})`,
    ].filter(Boolean);

function topicsToReinforce({ page, scale, students, plans }) {
    const weak = (page?.assessments ?? [])
        .map(({ id, name }) => ({
            id,
            name,
            average: meanOf(students.flatMap((student) => page.scoreOf(id, student.id) ?? [])),
        }))
        .filter(({ average }) => average < scale?.passMark)
        .map(({ id, name, average }) => ({
            id,
            name,
            reason: `Class average ${averageLabel(average)}, below the pass mark`,
        }));
    const flagged = plans
        .filter(({ reteach }) => reteach)
        .map(({ id, topic }) => ({ id, planId: id, name: topic, reason: 'You marked this for reteaching' }));
    return [...weak, ...flagged];
}

/** The figures for one course. Leavers count in its attendance history, and nowhere else. */
export function courseReport({ course, students: everyone, rolls, pages, scale, plans, periodId, today }) {
    const students = currentStudents(everyone, today);
    const page = choosePage(pages, periodId, today);
    const averages = new Map(pages.map((each) => [each, students.map(({ id }) => each.averageOf(id))]));
    const rows = tallyStudents(rolls, students).map(({ student, counts }, index) => {
        const average = averages.get(page)?.[index];
        return { student, counts, average, reasons: riskReasons({ counts, average, scale }) };
    });
    const periods = pages.map((each) => ({
        period: each.period,
        problem: each.problem,
        average: meanOf(averages.get(each).filter((average) => average !== undefined)),
    }));
    return {
        course,
        scale,
        rows,
        periods,
        period: page?.period,
        average: periods[pages.indexOf(page)]?.average,
        classes: rolls.length,
        counts: pooledCounts(rolls),
        atRisk: rows.filter(({ reasons }) => reasons.length > 0),
        topics: topicsToReinforce({ page, scale, students, plans }),
    };
}

/** How many averages fall in each fifth of their own scale, so that different scales never mix as raw scores. */
export function gradeDistribution(reports) {
    const graded = reports.filter(({ scale }) => scale);
    const edge = ({ min, max }, band) => Number((min + ((max - min) * band) / BANDS).toFixed(4));
    const counts = Array(BANDS).fill(0);
    for (const { scale, rows } of graded) {
        const floors = counts.map((_, band) => edge(scale, band));
        for (const { average } of rows)
            if (average !== undefined)
                counts[
                    Math.max(
                        0,
                        floors.findLastIndex((floor) => average >= floor),
                    )
                ] += 1;
    }
    const oneScale = new Set(graded.map(({ scale }) => `${scale.min} ${scale.max}`)).size === 1;
    const axis = oneScale ? graded[0].scale : { min: 0, max: 100 };
    return {
        oneScale,
        bands: counts.map((count, band) => ({
            count,
            label: `${edge(axis, band)}–${edge(axis, band + 1)}${oneScale ? '' : '%'}`,
        })),
    };
}
