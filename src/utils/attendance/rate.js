import { countLabel } from '../common/text';

export const GOAL_PERCENT = 80;
export const NO_FIGURE = '—';

export const emptyCounts = () => ({ present: 0, absent: 0, late: 0, excused: 0 });

export function addCounts(list) {
    const sum = emptyCounts();
    for (const counts of list) for (const status in sum) sum[status] += counts[status];
    return sum;
}

export const isAway = (status) => status === 'absent' || status === 'excused';

export const attendedOf = ({ present, late }) => present + late;
export const missedOf = ({ absent, excused }) => absent + excused;
export const totalOf = (counts) => attendedOf(counts) + missedOf(counts);
const countedOf = (counts) => attendedOf(counts) + counts.absent;

/** A percentage to two decimals, or undefined when there is nothing to divide by. */
export const rateOf = (counts) =>
    countedOf(counts) === 0 ? undefined : Math.round((attendedOf(counts) * 10000) / countedOf(counts)) / 100;

export const isBelowGoal = (counts) => rateOf(counts) < GOAL_PERCENT;

export const rateLabel = (counts) => (countedOf(counts) === 0 ? NO_FIGURE : `${rateOf(counts).toFixed(2)}%`);

/** For tight spaces. It never rounds up to the goal or to 100%, which would say something untrue. */
export function shortRateLabel(counts) {
    const rate = rateOf(counts);
    if (rate === undefined) return NO_FIGURE;
    const rounded = Math.round(rate);
    return `${rounded === GOAL_PERCENT || rounded === 100 ? Math.floor(rate) : rounded}%`;
}

const classesToReachGoal = (counts) =>
    Math.max(
        0,
        Math.ceil((GOAL_PERCENT * countedOf(counts) - 100 * attendedOf(counts)) / (100 - GOAL_PERCENT)),
    );

export const recoveryLabel = (counts) =>
    `${countLabel(classesToReachGoal(counts), 'class', 'classes')} in a row to reach ${GOAL_PERCENT}%`;

/** Goes with every student's rate, which alone would hide a child who is often excused. */
export function missedLabel(counts) {
    if (totalOf(counts) === 0) return 'No classes yet';
    return `Missed ${missedOf(counts)} of ${totalOf(counts)}${counts.excused ? `, ${counts.excused} excused` : ''}`;
}

/** "25 present · 1 absent" */
export const countsLabel = (counts) =>
    Object.entries(counts)
        .filter(([status, count]) => count > 0 || status === 'present')
        .map(([status, count]) => `${count} ${status}`)
        .join(' · ');
