import { hasLeft } from '../attendance/enrolment';
import { isAway } from '../attendance/rate';
import { rollOn } from '../attendance/rolls';
import { compareText, listLabel } from '../common/text';
import { plannedSlot } from './subjects';

const MOST_NAMES = 3;

const debtOf = (plan, mark) =>
    isAway(mark?.status) ? { plan, mark, caughtUp: Boolean(mark.caughtUp?.includes(plan.id)) } : undefined;

/** [{ student, plan, mark, caughtUp }] for those away on the lesson's date. */
export function whoMissed(plan, rolls, students, today) {
    const roll = rollOn(rolls, plan.date);
    return students.flatMap((student) => {
        const debt = debtOf(plan, roll?.marks.get(student.id));
        return debt && !hasLeft(student, today) ? { student, ...debt } : [];
    });
}

/** [{ plan, mark }] that the student has yet to catch up on, latest first. */
export function lessonsToCatchUp(studentId, plans, rolls) {
    const marks = new Map(rolls.map((roll) => [roll.date, roll.marks.get(studentId)]));
    return plans
        .flatMap((plan) => debtOf(plan, marks.get(plan.date)) ?? [])
        .filter(({ caughtUp }) => !caughtUp)
        .reverse();
}

/** The latest lesson of the same subject on an earlier day. */
export const lessonBefore = (schedule, { date, slot }) =>
    schedule.plans.findLast(
        (plan) => plan.date < date && (!slot?.label || plannedSlot(schedule, plan)?.label === slot.label),
    );

/** "Mateo and Priya missed “Naming fractions”." */
export function missedSentence(plan, students) {
    const who =
        students.length > MOST_NAMES
            ? `${students.length} students`
            : listLabel(students.map(({ firstName }) => firstName).sort(compareText));
    return `${who} missed “${plan.topic}”.`;
}
