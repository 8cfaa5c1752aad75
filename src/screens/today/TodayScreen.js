import { useNavigation } from '@react-navigation/native';
import { Suspense } from 'react';
import BelowTheFold from '../../components/common/BelowTheFold';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import DayOffSheet from '../../components/courses/DayOffSheet';
import UnsavedLessons from '../../components/lessons/UnsavedLessons';
import ClassRow from '../../components/today/ClassRow';
import LeadClass from '../../components/today/LeadClass';
import NoClasses from '../../components/today/NoClasses';
import TodayBanner from '../../components/today/TodayBanner';
import TodayLog from '../../components/today/TodayLog';
import TodayTasks from '../../components/today/TodayTasks';
import { useOverlays } from '../../context/OverlayContext';
import { useHasPainted } from '../../hooks/useHasPainted';
import { useDraftList } from '../../hooks/useLocal';
import { useMoment } from '../../hooks/useNow';
import { useRecentRolls } from '../../hooks/useRecentRolls';
import { useCourses, useRecords, useSchedules } from '../../hooks/useRecords';
import { rollOn } from '../../utils/attendance/rolls';
import { longDateLabel } from '../../utils/common/dateLabels';
import { keepsDailyLog } from '../../utils/courses/courses';
import { classKey, leadingClass, teachingDay } from '../../utils/lessons/classes';
import { isOnDay } from '../../utils/timetable/meetings';

export default function TodayScreen() {
    const { navigate } = useNavigation();
    const { openSheet } = useOverlays();
    const moment = useMoment();
    const today = moment.date;
    const hasAnyCourse = useCourses().length > 0;
    const daysOff = useRecords('daysOff');
    const recent = useRecentRolls(today);
    const rollDrafts = useDraftList('roll');
    // The launch has already loaded the plans that today needs.
    const schedules = useSchedules({ loadedOnly: !useHasPainted() });
    const classes = teachingDay(schedules, today);

    function rollState(course) {
        const { students = [], rolls = [] } = recent.find((each) => each.course === course) ?? {};
        return {
            students,
            roll: rollOn(rolls, today),
            unsaved: rollDrafts.some(({ courseId, id }) => courseId === course?.id && id === today),
        };
    }

    const lead = leadingClass(classes, moment.time, (course) => rollState(course).roll);
    const others = classes.filter((entry) => entry !== lead?.entry);
    const actions = (
        <>
            <IconButton icon="mic" label="Voice" onPress={() => navigate('Voice')} />
            <IconButton icon="settings" label="Settings" onPress={() => navigate('Settings')} />
        </>
    );

    return (
        <Screen large title="Today" subtitle={longDateLabel(today)} actions={actions}>
            <TodayBanner
                recent={recent}
                daysOff={daysOff}
                today={today}
                rollDrafts={rollDrafts.filter(
                    ({ courseId, id }) =>
                        id !== today || !classes.some(({ course }) => course?.id === courseId),
                )}
            />
            {recent.length === 0 && (
                <EmptyState
                    icon="book"
                    title={hasAnyCourse ? 'A new school year' : 'Welcome to Bellbook'}
                    message="Add a course and its students, and your classes will be waiting here each day."
                >
                    <Button
                        label={hasAnyCourse ? 'Create a course' : 'Create your first course'}
                        onPress={() => navigate('CourseEdit')}
                    />
                </EmptyState>
            )}
            {lead && (
                <LeadClass
                    {...lead}
                    {...rollState(lead.entry.course)}
                    schedule={schedules.find(({ course }) => course === lead.entry.course)}
                />
            )}
            {!lead && recent.length > 0 && <NoClasses daysOff={daysOff} today={today} />}
            {others.length > 0 && (
                <Section title="Also today">
                    {others.map((entry) => (
                        <ClassRow key={classKey(entry)} entry={entry} {...rollState(entry.course)} />
                    ))}
                </Section>
            )}
            <BelowTheFold>
                <Suspense>
                    {recent
                        .filter(
                            ({ course, rolls }) =>
                                keepsDailyLog(course) &&
                                (isOnDay(course, daysOff, today) || rollOn(rolls, today)),
                        )
                        .map(({ course, students }) => (
                            <TodayLog key={course.id} course={course} students={students} today={today} />
                        ))}
                </Suspense>
                <UnsavedLessons />
                <TodayTasks moment={moment} />
                {recent.length > 0 && (
                    <Button
                        variant="link"
                        icon="calendarOff"
                        label="Mark a day off"
                        onPress={() => openSheet(<DayOffSheet date={today} />)}
                    />
                )}
            </BelowTheFold>
        </Screen>
    );
}
