import { LIMITS } from '../../config/limits';
import { hasTimetable } from '../timetable/meetings';
import { firstClasses } from './classes';
import { contentOf } from './copy';
import { whenKey } from './order';
import { plannedMinutes } from './planCheck';
import { plannedSlot, sameSubject } from './subjects';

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

/** The next lesson's fields once it opens with the `carried` activities, and lists what their lesson needed. */
export const withCarried = (next, plan, carried) => ({
    activities: [...carried, ...next.activities],
    resources: [...new Set([...next.resources, ...plan.resources])].slice(0, LIMITS.planItems),
});

export function carriedMessage({ topic, activities, durationMin }) {
    const over = plannedMinutes(activities) - durationMin;
    return `Marked as taught. The rest opens “${topic}”${over > 0 ? `, which is now ${over} min over` : ''}.`;
}

export const continuationOf = (plan, activities, { date, start }) => ({
    ...contentOf(plan),
    courseId: plan.courseId,
    context: plan.context,
    topic: `${plan.topic}, continued`.slice(0, LIMITS.title),
    homework: undefined,
    activities,
    date,
    start,
});
