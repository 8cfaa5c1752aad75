import { LEVELS } from '../../config/choices';
import { ENTITIES } from '../../config/entities';
import { LIMITS } from '../../config/limits';
import { relativeDateLabel, timeLabel } from '../common/dateLabels';
import { newestFirst } from '../common/lists';
import { dotted } from '../common/text';
import { pick } from '../common/values';
import { fieldProblem, problemsOf } from '../records/fields';
import { slotMinutes } from '../timetable/classTimes';
import { classesOn, firstClasses } from './classes';
import { plannedSlot } from './subjects';

const USUAL_MINUTES = 45;
const CIRCLE_TIME_MINUTES = 20;

export const SECTIONS = { objectives: 'Objectives', activities: 'Activities', resources: 'Resources' };
export const EXTRAS = { homework: 'Homework', support: 'Support', extension: 'Extension' };

function likelyMinutes(course, slot, latest) {
    const minutes = slot ? slotMinutes(slot) : (latest?.durationMin ?? USUAL_MINUTES);
    // A preschool's class is the whole morning or day, and a lesson is a small part of it.
    const partOfTheDay = course?.level === 'preschool' && minutes > 2 * USUAL_MINUTES;
    return partOfTheDay ? (latest?.durationMin ?? CIRCLE_TIME_MINUTES) : minutes;
}

/** A new plan for the class the teacher came from, or else for the course's next free class. */
export function startingPlan(schedule, { date, start }, moment) {
    const { course, plans } = schedule;
    const entry = date
        ? classesOn(schedule, date).find(({ slot }) => slot && slot.start === start)
        : course && firstClasses(schedule, moment, 1, ({ plan }) => !plan)[0];
    const written = newestFirst(plans);
    const [latest] = written;
    // In a homeroom the unit belongs to the subject, not to the course.
    const latestOfSubject = entry?.slot.label
        ? written.find((plan) => plannedSlot(schedule, plan)?.label === entry.slot.label)
        : latest;
    const minutes = likelyMinutes(course, entry?.slot, latest);
    return {
        courseId: course?.id,
        topic: '',
        gradeLevel: latest?.gradeLevel ?? LEVELS[course?.level] ?? '',
        context: latest?.context ?? '',
        unit: latestOfSubject?.unit,
        durationMin: Math.min(Math.max(minutes, LIMITS.lessonMinutesMin), LIMITS.lessonMinutesMax),
        date: date ?? entry?.date,
        start: entry?.slot.start,
        objectives: [],
        activities: [],
        resources: [],
    };
}

/** The fields that change with the course. With `from`, whatever was only filled in from it is filled in anew. */
export function forAnotherCourse(plan, from, to, moment) {
    const filledIn = from ? startingPlan(from, plan, moment) : {};
    const untouched = ['gradeLevel', 'context', 'unit', 'durationMin'].filter(
        (name) => from && plan[name] === filledIn[name],
    );
    const next = startingPlan(to, {}, moment);
    return { ...pick(next, ['courseId', 'start', ...untouched]), date: next.date ?? plan.date };
}

export const whenLabel = ({ date, start }, today) =>
    date ? dotted(relativeDateLabel(date, today), start && timeLabel(start)) : 'Not scheduled';

export const activityLine = ({ title, minutes, description }) =>
    `${title} (${minutes} min)${description && `: ${description}`}`;

export const withoutBlankLines = (plan) => ({
    ...plan,
    objectives: plan.objectives.filter((line) => line.trim()),
    activities: plan.activities.filter(({ title, description }) => title.trim() || description.trim()),
    resources: plan.resources.filter((line) => line.trim()),
});

export const planProblems = (plan) => problemsOf('lessonPlans', withoutBlankLines(plan));

export const itemProblem = (section, item) => fieldProblem(ENTITIES.lessonPlans.fields[section].item, item);
