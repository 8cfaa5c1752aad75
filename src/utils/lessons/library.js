import { groupBy } from '../common/lists';
import { foldText } from '../common/text';
import { oncePerRecord } from '../common/values';

/** Folded once, so that a keystroke only scans. */
export const searchTextOf = oncePerRecord((plan) => {
    const { topic, unit, objectives, activities, resources, homework, support, extension, reflection } = plan;
    const steps = activities.flatMap(({ title, description }) => [title, description]);
    return foldText(
        [topic, unit, ...objectives, ...steps, ...resources, homework, support, extension, reflection].join(
            '\n',
        ),
    );
});

/** A test for the plans that have every word of the query. */
export function matching(query) {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    return (plan) => words.every((word) => searchTextOf(plan).includes(word));
}

/** [{ courseId, unit, plans }] from plans in teaching order, the unit most recently added to first. */
export const groupByUnit = (plans) =>
    [...groupBy(plans, ({ courseId, unit = '' }) => `${courseId} ${unit}`).values()]
        .map((group) => ({
            courseId: group[0].courseId,
            unit: group[0].unit,
            plans: group,
            newest: Math.max(...group.map(({ createdAt }) => createdAt)),
        }))
        .sort((a, b) => b.newest - a.newest);
