import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Header from '../components/common/Header';
import IconButton from '../components/common/IconButton';
import Page from '../components/common/Page';
import PageWidth from '../components/common/PageWidth';
import TextTabs from '../components/common/TextTabs';
import { LEVELS } from '../config/choices';
import { CourseContext } from '../context/CourseContext';
import { useToday } from '../hooks/useNow';
import { useStudents } from '../hooks/useRecords';
import AttendanceTab from '../screens/attendance/AttendanceTab';
import DailyLogTab from '../screens/dailyLog/DailyLogTab';
import GradesTab from '../screens/grades/GradesTab';
import LessonsTab from '../screens/lessons/LessonsTab';
import AnalysisTab from '../screens/reports/AnalysisTab';
import StudentsTab from '../screens/students/StudentsTab';
import { currentStudents } from '../utils/attendance/enrolment';
import { countLabel, dotted } from '../utils/common/text';
import { courseTitle, keepsDailyLog } from '../utils/courses/courses';
import { COURSE_TABS } from './routes';
import { tabLayout } from './screenLayout';

const Tabs = createBottomTabNavigator();
const SCREENS = {
    Students: StudentsTab,
    Attendance: AttendanceTab,
    Grades: GradesTab,
    DailyLog: DailyLogTab,
    Lessons: LessonsTab,
    Analysis: AnalysisTab,
};

/** Course detail. A tab answers its header button with `useHeaderPress`. */
export default function CourseTabs({ course, navigation: stack }) {
    const students = currentStudents(useStudents(course.id), useToday());
    const names = Object.keys(SCREENS).filter((name) => name !== 'DailyLog' || keepsDailyLog(course));

    function tabBar({ state, navigation }) {
        const current = state.routes[state.index];
        const { button } = COURSE_TABS[current.name];
        const actions = (
            <>
                {button && (
                    <IconButton
                        {...button}
                        onPress={() => navigation.emit({ type: 'headerPress', target: current.key })}
                    />
                )}
                <IconButton
                    icon="edit"
                    label="Edit course"
                    onPress={() => stack.navigate('CourseEdit', { courseId: course.id })}
                />
            </>
        );
        return (
            <PageWidth gap="xs">
                <Header
                    title={courseTitle(course)}
                    subtitle={dotted(
                        course.archived && 'Archived',
                        LEVELS[course.level],
                        countLabel(students.length, 'student'),
                    )}
                    actions={actions}
                />
                <TextTabs
                    options={Object.fromEntries(names.map((name) => [name, COURSE_TABS[name].title]))}
                    value={current.name}
                    onChange={navigation.navigate}
                />
            </PageWidth>
        );
    }

    return (
        <Page>
            <CourseContext value={course}>
                <Tabs.Navigator
                    tabBar={tabBar}
                    backBehavior="none"
                    screenLayout={tabLayout}
                    screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
                >
                    {names.map((name) => (
                        <Tabs.Screen
                            key={name}
                            name={name}
                            component={SCREENS[name]}
                            options={{ title: COURSE_TABS[name].title }}
                        />
                    ))}
                </Tabs.Navigator>
            </CourseContext>
        </Page>
    );
}
