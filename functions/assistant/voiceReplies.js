// The model only picks the intent. The words are written here, from the app's figures, so none is invented.
import { countLabel } from '../common/countLabel.js';

const UNKNOWN = { intent: 'unknown', reply: "I didn't understand; try 'open attendance for [course]'" };
const TASKS_READ_ALOUD = 10;

export const SCREENS = {
    today: { name: 'Today' },
    courses: { name: 'your courses' },
    planner: { name: 'the planner' },
    materials: { name: 'your materials' },
    tasks: { name: 'your tasks' },
    reports: { name: 'reports' },
    settings: { name: 'settings' },
    attendance: { name: 'attendance', ofCourse: true },
    students: { name: 'the students', ofCourse: true },
    grades: { name: 'the gradebook', ofCourse: true },
    dailyLog: { name: 'the daily log', ofCourse: true },
    lessons: { name: 'the lessons', ofCourse: true },
    analysis: { name: 'the analysis', ofCourse: true },
};

function tasksReply({ tasks, taskCount }) {
    if (taskCount === 0) return 'You have no pending tasks.';
    const read = tasks
        .slice(0, TASKS_READ_ALOUD)
        .map(({ title, due }) => (due ? `${title}, due ${due}` : title));
    const more = taskCount > read.length ? `; and ${taskCount - read.length} more` : '';
    return `You have ${countLabel(taskCount, 'pending task')}: ${read.join('; ')}${more}.`;
}

const statusReply = ({ name, studentCount, attendanceRate, average, atRiskCount }) =>
    [
        `${name} has ${countLabel(studentCount, 'student')}.`,
        attendanceRate === undefined
            ? 'There is no attendance rate yet.'
            : `Attendance is ${attendanceRate.toFixed(2)}%.`,
        average !== undefined && `The class average is ${average.toFixed(2)}.`,
        atRiskCount === 0
            ? 'Nobody is at risk.'
            : `${countLabel(atRiskCount, 'student')} ${atRiskCount === 1 ? 'is' : 'are'} at risk.`,
    ]
        .filter(Boolean)
        .join(' ');

/** { intent, reply, screen, course }. An unclear course gives `choices`, each a whole answer, so picking one needs no second call. */
export function answerFor({ intent, screen, courses: named }, request) {
    if (intent === 'pendingTasks') return { intent, reply: tasksReply(request) };
    if (intent === 'unknown' || (intent === 'open' && !SCREENS[screen])) return UNKNOWN;
    if (intent === 'open' && !SCREENS[screen].ofCourse)
        return { intent, screen, reply: `Opening ${SCREENS[screen].name}.` };

    const answers = request.courses.map((figures, course) =>
        intent === 'open'
            ? { intent, screen, course, reply: `Opening ${SCREENS[screen].name} for ${figures.name}.` }
            : { intent, course, reply: statusReply(figures) },
    );
    const meant = answers.filter(({ course }) => named.includes(course));
    if (answers.length === 0) return { intent: 'unknown', reply: 'You have no courses yet.' };
    return meant.length === 1
        ? meant[0]
        : {
              intent: 'whichCourse',
              reply: 'Which course do you mean?',
              choices: meant.length > 0 ? meant : answers,
          };
}
