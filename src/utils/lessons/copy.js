import { newestFirst } from '../common/lists';
import { pick } from '../common/values';
import { firstClasses } from './classes';
import { sameSubject } from './subjects';

const CONTENT_FIELDS = [
    'topic',
    'gradeLevel',
    'durationMin',
    'objectives',
    'activities',
    'resources',
    'unit',
    'homework',
    'support',
    'extension',
];

/** What a copy takes: the teaching, without its date, how it went or its context, which describes one class. */
export const contentOf = (plan) => pick(plan, CONTENT_FIELDS);

/** The sources that a course has no copy of. They are counted, since a unit can repeat a topic. */
export const lackedBy = ({ course, plans }, sources) =>
    sources.filter(({ plan }, index) => {
        const alike = ({ topic, unit }) => topic === plan.topic && unit === plan.unit;
        const earlier = sources.slice(0, index).filter((source) => alike(source.plan));
        return plan.courseId === course.id || earlier.length >= plans.filter(alike).length;
    });

/** Copies of [{ plan, label }] for a course, on its next free classes in order. Any that don't fit are unscheduled. */
export function copiesFor(schedule, sources, moment) {
    const { course, plans } = schedule;
    const ownContext = newestFirst(plans)[0]?.context ?? '';
    const copies = [];
    for (const { plan, label } of sources) {
        const accepts = sameSubject(course, label);
        const withCopies = { ...schedule, plans: [...plans, ...copies] };
        const [free] = firstClasses(withCopies, moment, 1, (entry) => !entry.plan && accepts(entry));
        copies.push({
            ...contentOf(plan),
            context: plan.courseId === course.id ? plan.context : ownContext,
            courseId: course.id,
            date: free?.date,
            start: free?.slot.start,
        });
    }
    return copies;
}
