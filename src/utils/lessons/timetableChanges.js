// What a change of timetable or days off means for lessons. `before` and `after` are schedules.
import { isWithin } from '../common/dates';
import { hasTimetable, slotsOn, timetabledSlots } from '../timetable/meetings';
import { classesOn, isStranded } from './classes';
import { staysPut } from './pushBack';
import { plannedSlot, subjectsOf } from './subjects';

function suitsLesson(slot, plan, before, after) {
    const former = plannedSlot(before, plan);
    const isRenamed = () =>
        !subjectsOf(before.course).has(slot.label) && !subjectsOf(after.course).has(former.label);
    return !former || slot.label === former.label || isRenamed();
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
            const paired = plannedSlot(after, plan);
            const start = gained ?? (paired && suitsLesson(paired, plan, before, after) && paired.start);
            return start && start !== plan.start ? { plan, start } : [];
        });
}

/** Lessons from a date on that had a class under `before`, and have none of their subject under `after`. */
export function newlyStranded(before, after, from) {
    const { course, daysOff, plans } = after;
    const hasClass = (plan) =>
        slotsOn(course, daysOff, plan.date).some(
            (slot) =>
                (slot.start === plan.start || slot === plannedSlot(after, plan)) &&
                suitsLesson(slot, plan, before, after),
        );
    const hadNone = ({ id, date }) =>
        isStranded(classesOn(before, date).find(({ plan }) => plan?.id === id) ?? {});
    return plans.filter(
        (plan) =>
            hasTimetable(course) &&
            plan.date >= from &&
            isWithin(plan.date, course.slotsSince) &&
            !staysPut(plan) &&
            !hasClass(plan) &&
            !hadNone(plan),
    );
}
