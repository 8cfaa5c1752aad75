// In a homeroom a lesson has no subject of its own: it takes the label of the slot it is planned for.
import { timetabledSlots } from '../timetable/meetings';
import { pairUp } from './classes';

export const subjectsOf = (course) => new Set(course.slots?.map(({ label }) => label));

/** The slot a lesson was planned for, even if that day has since become a day off. */
export const plannedSlot = ({ course, plans }, plan) =>
    course && plan.date
        ? pairUp(
              timetabledSlots(course, plan.date),
              plans.filter(({ date }) => date === plan.date),
          ).find((pair) => pair.plan?.id === plan.id)?.slot
        : undefined;

/** Accepts the classes of that subject. Among several others, a lesson takes only a free class and displaces none. */
export function sameSubject(course, label) {
    const subjects = subjectsOf(course);
    return ({ slot, plan }) => (subjects.has(label) ? slot.label === label : subjects.size === 1 || !plan);
}
