// How to reach every screen of the sample account from Today.

const inMaths = (tab, ...steps) => [(t) => t.openCourse('Maths 5A', tab), ...steps];
const inPlanner = (...steps) => [(t) => t.tab('Planner'), ...steps];
const tap = (name) => (t) => t.tap(name);
const tapFirst = (name) => (t) => t.tapFirst(name);
const choose = (name) => (t) => t.choose(name);
const sees = (words) => (t) => t.sees(words);
const fill = (values) => (t) => t.fill(values);

const roll = inMaths('Attendance', tap('Take attendance'));
const student = inMaths(undefined, tap(/^Mateo/));
const importing = inMaths(undefined, tap('Import a list'));
const library = inPlanner((t) => t.tab('All lessons'));
const lesson = [...library, fill({ 'Search lessons': 'equivalent' }), tap(/^Equivalent fractions/)];
const materials = inPlanner((t) => t.tab('Materials'));
const dailyLog = [(t) => t.openCourse('Sunflowers', 'Daily log')];

export const TOUR = {
    today: [],
    dayOff: [tap('Mark a day off')],
    courses: [(t) => t.tab('Courses')],
    daysOff: [(t) => t.tab('Courses'), tap('Days off')],
    courseEdit: inMaths(undefined, tap('Edit course')),
    classTimes: inMaths(undefined, tap('Edit course'), tap(/^Add class times/)),
    students: inMaths(),
    student,
    studentEdit: inMaths(undefined, tap('Add student')),
    observation: [...student, tap('Add observation')],
    importPhoto: [...importing, choose('Photo')],
    importReview: [
        ...importing,
        fill({ 'Names, one on each line': 'Class list\n1. Fink, Iris\n2. Hugo de la Cruz\n3. Joy' }),
        tap('Review names'),
    ],
    history: inMaths('Attendance'),
    calendar: inMaths('Attendance', choose('Calendar'), tap('Previous month')),
    register: inMaths('Attendance', choose('Register')),
    roll,
    rollMenu: [...roll, tap('Roll menu')],
    mark: [...roll, tap(/^More for Ben/), choose('Late')],
    grades: inMaths('Grades'),
    assessment: inMaths('Grades', tap('Add assessment')),
    evaluation: inMaths('Grades', tap('Evaluation setup')),
    courseLessons: inMaths('Lessons'),
    analysis: inMaths('Analysis'),
    dailyLog,
    logEntry: [...dailyLog, tap(/^Amara/)],
    week: inPlanner(),
    handOver: inPlanner(tap('Print or hand over')),
    substitutePack: inPlanner(tap('Print or hand over'), tap('Substitute pack')),
    library,
    newLesson: inPlanner(tap('New lesson')),
    lesson,
    lessonMenu: [...lesson, tap('Lesson menu')],
    revise: [...lesson, tap('Revise objectives'), tap('Easier'), sees('Suggested')],
    teach: [...lesson, tap('Teach')],
    materials,
    newMaterial: [...materials, tap('New material')],
    slides: [...materials, tapFirst(/^States of matter/)],
    tasks: [(t) => t.tab('Tasks')],
    taskEdit: [tap('New task')],
    reports: [(t) => t.tab('Reports')],
    voice: [tap('Voice'), tap(/Summarize my pending tasks/), sees(/You have 2 pending tasks/)],
    settings: [tap('Settings')],
};

export async function visit(teacher, name) {
    await teacher.page.goto('/');
    await teacher.role('button', 'Voice').waitFor();
    for (const step of TOUR[name]) await step(teacher);
}
