import { pick } from '../common/values';
import { firstClasses } from './classes';
import { sameSubject } from './pushBack';

const CONTENT_FIELDS = [
    'topic',
    'gradeLevel',
    'context',
    'durationMin',
    'objectives',
    'activities',
    'resources',
    'unit',
    'homework',
    'support',
    'extension',
];

/** What a copy takes: the teaching, without its date or how it went. */
export const contentOf = (plan) => pick(plan, CONTENT_FIELDS);

/** Copies of [{ plan, label }] for a course, on its next free classes in order. Any that don't fit are unscheduled. */
export function copiesFor(schedule, sources, moment) {
    const copies = [];
    for (const { plan, label } of sources) {
        const accepts = sameSubject(schedule.course, label);
        const withCopies = { ...schedule, plans: [...schedule.plans, ...copies] };
        const [free] = firstClasses(withCopies, moment, 1, (entry) => !entry.plan && accepts(entry));
        copies.push({
            ...contentOf(plan),
            courseId: schedule.course.id,
            date: free?.date,
            start: free?.slot.start,
        });
    }
    return copies;
}
