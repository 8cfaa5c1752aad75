import { groupBy } from '../common/lists';
import { countLabel, listLabel } from '../common/text';
import { timetabledSlots } from '../timetable/meetings';
import { classesFrom, classesOn, isStranded, pairUp } from './classes';
import { sortPlans, whenKey } from './order';

export const staysPut = (plan) => Boolean(plan.pinned || plan.taught);

/** The slot a lesson was planned for, even if that day has since become a day off. */
export const plannedSlot = ({ course, plans }, plan) =>
    course && plan.date
        ? pairUp(
              timetabledSlots(course, plan.date),
              plans.filter(({ date }) => date === plan.date),
          ).find((pair) => pair.plan?.id === plan.id)?.slot
        : undefined;

/** Accepts the classes of that subject, or any class if the course has no such subject. */
export function sameSubject(course, label) {
    const offered = course.slots?.some((slot) => slot.label === label);
    return ({ slot }) => !offered || slot.label === label;
}

function shiftSubject(schedule, pushed, accepts) {
    const pushedIds = new Set(pushed.map(({ id }) => id));
    const moves = [];
    const positionOf = (plan) => whenKey(plan.date, plannedSlot(schedule, plan)?.start ?? plan.start);
    let waiting = sortPlans(pushed);
    for (const entry of classesFrom(schedule, { date: waiting[0].date })) {
        const { date, slot, plan: occupant } = entry;
        if (
            !accepts(entry) ||
            whenKey(date, slot.start) <= positionOf(waiting[0]) ||
            (occupant && staysPut(occupant))
        )
            continue;
        moves.push({ plan: waiting.shift(), date, start: slot.start });
        if (occupant && !pushedIds.has(occupant.id)) waiting = sortPlans([...waiting, occupant]);
        if (waiting.length === 0) break;
    }
    return [...moves, ...waiting.map((plan) => ({ plan, date: undefined, start: undefined }))];
}

/**
 * Moves each lesson to the next class of its subject, and those it lands on in turn, keeping their order.
 * Returns [{ plan, date, start }]; a lesson pushed past the course's end has no date. After a timetable
 * change, `formerCourse` says which subject each lesson had.
 */
export function pushBack(schedule, lessons, formerCourse = schedule.course) {
    const movable = lessons.filter((plan) => plan.date && !staysPut(plan));
    const subjects = groupBy(
        movable,
        (plan) => plannedSlot({ ...schedule, course: formerCourse }, plan)?.label,
    );
    const moves = new Map();
    for (const [label, pushed] of subjects) {
        const plans = schedule.plans.map((plan) => {
            const { date, start } = moves.get(plan.id) ?? plan;
            return { ...plan, date, start };
        });
        for (const move of shiftSubject({ ...schedule, plans }, pushed, sameSubject(schedule.course, label)))
            moves.set(move.plan.id, move);
    }
    return [...moves.values()];
}

export function movedMessage(plans) {
    const dropped = plans.filter(({ date }) => !date);
    const moved = `Pushed back ${countLabel(plans.length, 'lesson')}`;
    if (dropped.length === 0) return moved;
    return `${moved}. The course has no class left for ${listLabel(dropped.map(({ topic }) => `“${topic}”`))}, now unscheduled.`;
}

/** [{ plan, start }] for the lessons, from a date on, whose class is now at another time of the same day. */
export function retimedLessons(before, after, from) {
    return after.plans
        .filter(({ date }) => date >= from)
        .flatMap((plan) => {
            const former = plannedSlot(before, plan);
            const startsIn = ({ course }) =>
                timetabledSlots(course, plan.date)
                    .filter(({ label }) => label === former?.label)
                    .map(({ start }) => start);
            const [old, now] = [startsIn(before), startsIn(after)];
            // Each time that the subject lost is matched, in order, with one that it gained.
            const gained = now.filter((start) => !old.includes(start))[
                old.filter((start) => !now.includes(start)).indexOf(former?.start)
            ];
            const start = gained ?? plannedSlot(after, plan)?.start;
            return start && start !== plan.start ? { plan, start } : [];
        });
}

/** Lessons from a date on that had a class under `before` and have none under `after`. */
export function newlyStranded(before, after, from) {
    const strandedIn = (schedule, plan) =>
        isStranded(classesOn(schedule, plan.date).find((entry) => entry.plan === plan));
    return after.plans.filter(
        (plan) =>
            plan.date >= from && !staysPut(plan) && strandedIn(after, plan) && !strandedIn(before, plan),
    );
}
