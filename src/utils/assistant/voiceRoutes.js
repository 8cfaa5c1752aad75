import { keepsDailyLog } from '../courses/courses';

const APP_TABS = {
    today: 'Today',
    courses: 'Courses',
    planner: 'Planner',
    materials: 'Planner',
    tasks: 'Tasks',
    reports: 'Reports',
};
const COURSE_TABS = {
    students: 'Students',
    grades: 'Grades',
    dailyLog: 'DailyLog',
    lessons: 'Lessons',
    analysis: 'Analysis',
};

/** The [route name, params] for a screen that a voice command names, or undefined if the course has no such screen. */
export function routeFor(screen, course, today) {
    if (APP_TABS[screen])
        return ['Tabs', { screen: APP_TABS[screen], params: screen === 'materials' ? { view: screen } : {} }];
    if (screen === 'settings') return ['Settings'];
    if (screen === 'attendance') return ['Roll', { courseId: course.id, date: today }];
    if (screen === 'dailyLog' && !keepsDailyLog(course)) return undefined;
    return ['Course', { courseId: course.id, screen: COURSE_TABS[screen] }];
}
