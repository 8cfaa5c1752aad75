// Titles are fixed words, since a browser keeps them in its history and a child's name doesn't belong there.
export const TABS = {
    Today: { path: '', icon: 'today' },
    Courses: { path: 'courses', icon: 'courses' },
    Planner: { path: 'planner', icon: 'planner' },
    Tasks: { path: 'tasks', icon: 'tasks' },
    Reports: { path: 'reports', icon: 'chart' },
};

export const COURSE_TABS = {
    Students: { path: 'students', title: 'Students', button: { icon: 'sort', label: 'Sort students' } },
    Attendance: {
        path: 'attendance',
        title: 'Attendance',
        button: { icon: 'share', label: 'Share the register' },
    },
    Grades: { path: 'grades', title: 'Grades', button: { icon: 'settings', label: 'Evaluation setup' } },
    DailyLog: { path: 'daily-log', title: 'Daily log' },
    Lessons: { path: 'lessons', title: 'Lessons' },
    Analysis: { path: 'analysis', title: 'Analysis', button: { icon: 'share', label: 'Export the report' } },
};

export const PUSHED = {
    Course: { path: 'courses/:courseId', title: 'Course', screens: COURSE_TABS },
    CourseEdit: { path: 'edit-course/:courseId?', title: 'Edit course' },
    DaysOff: { path: 'days-off', title: 'Days off' },
    Roll: { path: 'roll/:courseId/:date', title: 'Attendance' },
    Student: { path: 'student/:courseId/:studentId', title: 'Student' },
    StudentEdit: { path: 'edit-student/:courseId/:studentId?', title: 'Edit student' },
    ClassList: { path: 'import/:courseId', title: 'Import a class list' },
    Observation: { path: 'observation/:courseId/:studentId/:observationId?', title: 'Observation' },
    DailyLogEntry: { path: 'log/:courseId/:studentId/:date', title: 'Daily log' },
    Evaluation: { path: 'evaluation/:courseId', title: 'Evaluation setup' },
    Lesson: { path: 'lesson/:planId', title: 'Lesson' },
    Teach: { path: 'teach/:planId', title: 'Teach' },
    Material: { path: 'material/:materialId?', title: 'Material' },
    TaskEdit: { path: 'edit-task/:taskId?', title: 'Task' },
    Voice: { path: 'voice', title: 'Voice' },
    Settings: { path: 'settings', title: 'Settings' },
};

const pathsOf = (routes) =>
    Object.fromEntries(
        Object.entries(routes).map(([name, { path, screens }]) => [
            name,
            screens ? { path, screens: pathsOf(screens) } : path,
        ]),
    );

export const LINKING = {
    prefixes: ['bellbook://'],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(TABS) }, ...pathsOf(PUSHED) } },
};
