import { groupBy } from '../common/lists';
import { countLabel, listLabel } from '../common/text';
import { classesFrom } from './classes';
import { sortPlans, whenKey } from './order';
import { plannedSlot, sameSubject } from './subjects';

const MOST_TOPICS = 3;

export const staysPut = (plan) => Boolean(plan.pinned || plan.taught);

function shiftSubject(schedule, pushed, accepts) {
    const pushedIds = new Set(pushed.map(({ id }) => id));
    const moves = [];
    const positionOf = (plan) => whenKey(plan.date, plannedSlot(schedule, plan)?.start ?? plan.start);
    let waiting = sortPlans(pushed);
    let passed;
    for (const entry of classesFrom(schedule, { date: waiting[0].date })) {
        const { date, slot, plan: occupant } = entry;
        if (!accepts(entry) || whenKey(date, slot.start) <= positionOf(waiting[0])) continue;
        if (occupant?.pinned) passed = occupant;
        if (occupant && staysPut(occupant)) continue;
        moves.push({ plan: waiting.shift(), date, start: slot.start, passed });
        passed = undefined;
        if (occupant && !pushedIds.has(occupant.id)) waiting = sortPlans([...waiting, occupant]);
        if (waiting.length === 0) break;
    }
    return [...moves, ...waiting.map((plan) => ({ plan, date: undefined, start: undefined }))];
}

/**
 * Moves each lesson to the next class of its subject, and those it lands on in turn, keeping their order.
 * Returns [{ plan, date, start, passed }]: a lesson pushed past the course's end has no date, and `passed` is a
 * pinned one that it stepped over. After a timetable change, the `former` schedule says which subject each had.
 */
export function pushBack(schedule, lessons, former = schedule) {
    const movable = lessons.filter((plan) => plan.date && !staysPut(plan));
    const moves = new Map();
    for (const [label, pushed] of groupBy(movable, (plan) => plannedSlot(former, plan)?.label)) {
        const plans = schedule.plans.map((plan) => {
            const { date, start } = moves.get(plan.id) ?? plan;
            return { ...plan, date, start };
        });
        for (const move of shiftSubject({ ...schedule, plans }, pushed, sameSubject(schedule.course, label)))
            moves.set(move.plan.id, move);
    }
    return [...moves.values()];
}

/** “Halves” and “Thirds”, or a count if there are many. */
export const topicsLabel = (plans) =>
    plans.length > MOST_TOPICS
        ? countLabel(plans.length, 'lesson')
        : listLabel(plans.map(({ topic }) => `“${topic}”`));

export function movedMessage({ moves }) {
    const dropped = moves.filter(({ date }) => !date).map(({ plan }) => plan);
    const late = moves.find(({ passed }) => passed);
    const warnings = [
        late && `“${late.plan.topic}” now comes after “${late.passed.topic}”, which is pinned.`,
        dropped.length > 0 && `The course has no class left for ${topicsLabel(dropped)}, now unscheduled.`,
    ].filter(Boolean);
    const moved = `Pushed back ${countLabel(moves.length, 'lesson')}`;
    return warnings.length > 0 ? `${moved}. ${warnings.join(' ')}` : moved;
}
