// Everything that is sent to the assistant is built here, field by field. No ids, birth dates or last names.
import { LIMITS } from '../../config/limits';
import { rateOf } from '../attendance/rate';
import { groupBy } from '../common/lists';
import { courseTitle } from '../courses/courses';
import { gradeDistribution } from '../reports/courseReport';
import { dueLabel } from '../tasks/tasks';

const firstRows = (rows) => rows.slice(0, LIMITS.requestRows);

// The callable protocol would turn undefined into null.
const call = (name, request) => ({ name, request: JSON.parse(JSON.stringify(request)) });

const sectionsOf = (plan, scrub) => ({
    objectives: plan.objectives.map(scrub.text),
    activities: plan.activities.map(({ title, minutes, description }) => ({
        title: scrub.text(title),
        minutes,
        description: scrub.text(description),
    })),
    resources: plan.resources.map(scrub.text),
});

/** With `revise`, { section, instruction }, it asks for that one section again. */
export const lessonPlanCall = (plan, scrub, revise) =>
    call('generateLessonPlan', {
        topic: scrub.topic(plan.topic),
        gradeLevel: scrub.text(plan.gradeLevel),
        context: scrub.text(plan.context),
        durationMin: plan.durationMin,
        revise: revise && {
            section: revise.section,
            instruction: scrub.text(revise.instruction),
            plan: sectionsOf(plan, scrub),
        },
    });

export const materialCall = ({ type, prompt, plan }, scrub) =>
    call('generateMaterial', {
        type,
        prompt: scrub.text(prompt),
        plan: plan && {
            topic: scrub.topic(plan.topic),
            gradeLevel: scrub.text(plan.gradeLevel),
            ...sectionsOf(plan, scrub),
        },
    });

export const observationCall = ({ idea, student, course }, scrub) =>
    call('improveObservation', { idea: scrub.text(idea), firstName: student.firstName, level: course.level });

/** A Map from student id to "Ana", or to "Ana 1" and "Ana 2". */
export const firstNameLabels = (students) =>
    new Map(
        [...groupBy(students, ({ firstName }) => firstName)].flatMap(([firstName, namesakes]) =>
            namesakes.map(({ id }, index) => [
                id,
                namesakes.length > 1 ? `${firstName} ${index + 1}` : firstName,
            ]),
        ),
    );

const courseFigures = ({ course, rows, counts, average, atRisk }, scrub) => ({
    name: scrub.text(courseTitle(course)),
    studentCount: rows.length,
    attendanceRate: rateOf(counts),
    average,
    atRiskCount: atRisk.length,
});

export const analysisCall = (reports, scrub) =>
    call('analyzeCourse', {
        courses: firstRows(reports).map((report) => {
            const { course, scale, periods, atRisk, topics, rows } = report;
            const labels = firstNameLabels(rows.map(({ student }) => student));
            return {
                ...courseFigures(report, scrub),
                level: course.level,
                scale: scale && { min: scale.min, max: scale.max, passMark: scale.passMark },
                periods: firstRows(periods).map(({ period, average }) => ({
                    name: scrub.text(period.name),
                    average,
                })),
                distribution: scale ? gradeDistribution([report]).bands : [],
                atRisk: firstRows(atRisk).map(({ student, counts, average }) => ({
                    firstName: labels.get(student.id),
                    attendanceRate: rateOf(counts),
                    average,
                })),
                topics: firstRows(topics).map(({ name, planId }) =>
                    (planId ? scrub.topic : scrub.text)(name),
                ),
            };
        }),
    });

/** Takes `audio` or a typed `transcript`. The reply names a course by its place in `reports`. */
export const voiceCall = ({ audio, transcript, reports, tasks, today }, scrub) =>
    call('voiceIntent', {
        audio: audio && { base64: audio.base64, mimeType: audio.mimeType },
        transcript: transcript && scrub.text(transcript),
        courses: firstRows(reports).map((report) => courseFigures(report, scrub)),
        tasks: firstRows(tasks).map((task) => ({
            title: scrub.text(task.title),
            due: dueLabel(task, today),
        })),
        taskCount: tasks.length,
    });

export const photoCall = (jpegBase64) => call('extractNames', { jpegBase64 });
