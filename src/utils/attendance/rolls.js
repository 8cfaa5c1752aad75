// A roll is stored as its exceptions: a student on the session's list with no mark was present.
import { isWithin } from '../common/dates';
import { groupBy } from '../common/lists';
import { comparePlain } from '../common/text';
import { addCounts, emptyCounts, isBelowGoal, missedOf, rateOf } from './rate';

/** [{ date, session, studentIds, marks, counts }], oldest first. Every attendance view reads these. */
export function buildRolls(sessions, allMarks, students) {
    const known = new Set(students.map(({ id }) => id));
    const marksBySession = groupBy(allMarks, (mark) => mark.sessionId);
    const rolls = sessions.map((session) => {
        const marks = new Map(
            (marksBySession.get(session.id) ?? [])
                .filter((mark) => known.has(mark.studentId))
                .map((mark) => [mark.studentId, mark]),
        );
        const unmarked = session.studentIds.filter((id) => known.has(id) && !marks.has(id));
        const counts = { ...emptyCounts(), present: unmarked.length };
        for (const { status } of marks.values()) counts[status] += 1;
        return { date: session.date, session, studentIds: [...unmarked, ...marks.keys()], marks, counts };
    });
    return rolls.sort((a, b) => comparePlain(a.date, b.date));
}

/** Undefined for a student who wasn't on that roll. */
export const statusIn = (roll, studentId) =>
    roll.marks.get(studentId)?.status ?? (roll.studentIds.includes(studentId) ? 'present' : undefined);

export const rollOn = (rolls, date) => rolls.find((roll) => roll.date === date);

export const rollsWithin = (rolls, { from, to }) => rolls.filter(({ date }) => isWithin(date, from, to));

export const pooledCounts = (rolls) => addCounts(rolls.map(({ counts }) => counts));

/** [{ student, counts }] in the students' order. */
export function tallyStudents(rolls, students) {
    const tallies = new Map(students.map((student) => [student.id, { student, counts: emptyCounts() }]));
    function count(id, status) {
        const tally = tallies.get(id);
        if (tally) tally.counts[status] += 1;
    }
    for (const { studentIds, marks } of rolls) {
        // The unmarked come first on a roll, which saves looking each one up among the marks.
        for (let index = 0; index < studentIds.length - marks.size; index += 1)
            count(studentIds[index], 'present');
        marks.forEach(({ status }, id) => count(id, status));
    }
    return [...tallies.values()];
}

export const belowGoalFirst = (tallies) =>
    tallies.filter(({ counts }) => isBelowGoal(counts)).sort((a, b) => rateOf(a.counts) - rateOf(b.counts));

export const mostMissedFirst = (tallies) =>
    [...tallies].sort((a, b) => missedOf(b.counts) - missedOf(a.counts));

const TREND_POINTS = 10;

/** The rate over a few equal runs of classes, oldest first. */
export function trendOf(rolls) {
    const points = Math.min(TREND_POINTS, rolls.length);
    const edge = (index) => Math.round((index * rolls.length) / points);
    return Array.from({ length: points }, (_, index) =>
        rateOf(pooledCounts(rolls.slice(edge(index), edge(index + 1)))),
    ).filter((rate) => rate !== undefined);
}
