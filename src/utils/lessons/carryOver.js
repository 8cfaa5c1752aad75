import { LIMITS } from '../../config/limits';
import { hasTimetable } from '../timetable/meetings';
import { firstClasses } from './classes';
import { contentOf } from './copy';
import { whenKey } from './order';
import { plannedSlot, sameSubject } from './pushBack';

/** Where unfinished activities would go: { plan } if the next lesson is planned, else its { date, start }. */
export function nextLessonAfter(schedule, plan, today) {
    const { course, plans } = schedule;
    const from = {
        date: plan.date > today ? plan.date : today,
        time: plan.date >= today ? plan.start : undefined,
    };
    const isOpen = (other) => other?.id !== plan.id && !other?.taught;
    if (!course) return {};
    if (!hasTimetable(course)) {
        return {
            plan: plans.find(
                (other) =>
                    other.date &&
                    isOpen(other) &&
                    whenKey(other.date, other.start) >= whenKey(from.date, from.time),
            ),
        };
    }
    const accepts = sameSubject(course, plannedSlot(schedule, plan)?.label);
    const [next] = firstClasses(schedule, from, 1, (entry) => accepts(entry) && isOpen(entry.plan));
    return { plan: next?.plan, date: next?.date, start: next?.slot.start };
}

export const continuationOf = (plan, activities, { date, start }) => ({
    ...contentOf(plan),
    courseId: plan.courseId,
    topic: `${plan.topic}, continued`.slice(0, LIMITS.title),
    homework: undefined,
    activities,
    date,
    start,
});
