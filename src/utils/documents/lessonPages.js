// A plan's context and reflection are the teacher's private notes, and no page here holds them.
import { STATUSES } from '../../config/choices';
import { isEnrolledOn } from '../attendance/enrolment';
import { dateRangeLabel, fullDateLabel, longDateLabel, timeLabel } from '../common/dateLabels';
import { fullName } from '../common/names';
import { dotted } from '../common/text';
import { courseTitle } from '../courses/courses';
import { startOf } from '../lessons/classes';
import { activityLine, EXTRAS, SECTIONS } from '../lessons/planForm';
import { slotTimesLabel } from '../timetable/classTimes';
import { bulletList, html, paragraph, printable, table, typed } from './html';
import { textList } from './plainText';

const planFacts = (plan, course) =>
    dotted(
        course && courseTitle(course),
        plan.unit,
        plan.date && longDateLabel(plan.date),
        plan.start && timeLabel(plan.start),
        `${plan.durationMin} min`,
    );

const classTime = (entry) =>
    entry.slot ? slotTimesLabel(entry.slot) : startOf(entry) && timeLabel(startOf(entry));
const className = ({ course, slot }) => typed(dotted(course && courseTitle(course), slot?.label));

function planBody(plan) {
    const steps = plan.activities.map(({ title, minutes, description }) => [
        `${minutes} min`,
        html`<b>${typed(title)}</b><br />${typed(description)}`,
    ]);
    return [
        bulletList(SECTIONS.objectives, plan.objectives),
        steps.length > 0 &&
            html`<h3>${SECTIONS.activities}</h3>
                ${table(['Time', 'Activity'], steps, [0])}`,
        bulletList(SECTIONS.resources, plan.resources),
        Object.entries(EXTRAS).map(([field, heading]) => paragraph(heading, plan[field])),
    ];
}

export const planPage = (plan, course) => printable(plan.topic, planFacts(plan, course), planBody(plan));

export const planText = (plan, course) =>
    [
        `${plan.topic}\n${planFacts(plan, course)}`,
        ...textList(SECTIONS.objectives, plan.objectives),
        ...textList(SECTIONS.activities, plan.activities.map(activityLine)),
        ...textList(SECTIONS.resources, plan.resources),
        ...Object.entries(EXTRAS).flatMap(([field, heading]) =>
            plan[field] ? `${heading}\n${plan[field]}` : [],
        ),
    ].join('\n\n');

/** Takes the result of `buildWeek`. */
export function weekPage({ days, letter }) {
    const linesOf = ({ objectives, homework }) =>
        homework ? [...objectives, `${EXTRAS.homework}: ${homework}`] : objectives;
    const lessonCell = ({ plan }) =>
        plan
            ? html`<b>${typed(plan.topic)}</b>${linesOf(plan).map((line) => html`<br />${typed(line)}`)}`
            : 'No lesson yet';
    const dayRows = (classes) =>
        classes.map((entry) => [
            html`${classTime(entry)}`,
            className(entry),
            lessonCell(entry),
            typed(entry.plan?.resources.join('\n')),
        ]);
    return printable(
        'Week plan',
        dotted(dateRangeLabel(days[0].date, days.at(-1).date, fullDateLabel), letter),
        days
            .filter(({ classes }) => classes.length > 0)
            .map(
                ({ date, classes }) =>
                    html`<h2>${longDateLabel(date)}</h2>
                        <div class="week">
                            ${table(['Time', 'Class', 'Lesson', 'Resources'], dayRows(classes))}
                        </div>`,
            ),
    );
}

export function substitutePack({ date, note, classes, studentsOf }) {
    const timetable = classes.map((entry) => [
        classTime(entry),
        className(entry),
        typed(entry.plan?.topic ?? 'No lesson planned'),
    ]);
    const plans = classes
        .filter(({ plan }) => plan)
        .map(
            ({ plan, course }) =>
                html`<h2>${typed(plan.topic)}</h2>
                    <p class="soft">${planFacts(plan, course)}</p>
                    ${planBody(plan)}`,
        );
    const blankRolls = [...new Set(classes.flatMap(({ course }) => course ?? []))].map((course) => {
        const rows = studentsOf(course)
            .filter((student) => isEnrolledOn(student, date))
            .map((student) => [typed(fullName(student)), '', '', '', '']);
        return html`<h2 class="new-page">Roll: ${typed(courseTitle(course))}</h2>
            <p class="soft">${longDateLabel(date)}</p>
            ${table(['Student', ...Object.values(STATUSES)], rows, [1, 2, 3, 4])}`;
    });
    return printable('Substitute pack', longDateLabel(date), [
        table(['Time', 'Class', 'Lesson'], timetable, [0]),
        paragraph('Note', note),
        plans,
        blankRolls,
    ]);
}

/** `hideOthers` takes the classmates' names out of a line, since this page goes home with one child. */
export const catchUpSheet = ({ course, student, plans, hideOthers }) =>
    printable(
        `Catch-up for ${fullName(student)}`,
        courseTitle(course),
        plans.map((plan) => [
            html`<h2>${typed(hideOthers.topic(plan.topic))}</h2>
                <p class="soft">${longDateLabel(plan.date)}</p>`,
            bulletList(SECTIONS.objectives, plan.objectives.map(hideOthers.text)),
            bulletList(SECTIONS.resources, plan.resources.map(hideOthers.text)),
            paragraph(EXTRAS.homework, plan.homework && hideOthers.text(plan.homework)),
        ]),
    );

export const worksheetPage = ({ title, body }) =>
    printable(title, 'Name: ______________________________', html`<p>${typed(body)}</p>`);
