import { Suspense, useMemo, useState } from 'react';
import Button from '../../components/common/Button';
import Progress from '../../components/common/Progress';
import Screen from '../../components/common/Screen';
import TextTabs from '../../components/common/TextTabs';
import CourseField from '../../components/fields/CourseField';
import LessonSearch from '../../components/lessons/LessonSearch';
import WeekView from '../../components/lessons/WeekView';
import MaterialList from '../../components/materials/MaterialList';
import { useOpen } from '../../hooks/useOpen';
import { useCourse, useCourses, useSchedule, useSchedules } from '../../hooks/useRecords';

const VIEWS = { week: 'Week', lessons: 'All lessons', materials: 'Materials' };

/** Filtering by an archived course is how last year's lessons are found. */
function AllLessons() {
    const [courseId, setCourseId] = useState();
    const course = useCourse(courseId);
    const all = useSchedules();
    const one = useSchedule(course?.id);
    const schedules = useMemo(() => (course ? [one] : all), [course, one, all]);
    return (
        <LessonSearch
            schedules={schedules}
            filter={
                <CourseField
                    unlabelled
                    none="All courses"
                    courses={useCourses()}
                    value={courseId}
                    onChange={setCourseId}
                />
            }
        />
    );
}

export default function PlannerScreen({ params, navigation: { setParams } }) {
    const open = useOpen();
    const view = Object.keys(VIEWS).includes(params.view) ? params.view : 'week';
    const action =
        view === 'materials'
            ? { label: 'New material', onPress: open.newMaterial }
            : { label: 'New lesson', onPress: open.newLesson };
    return (
        <Screen
            large
            list
            wide={view === 'week'}
            title="Planner"
            actions={<Button icon="plus" {...action} />}
            top={<TextTabs options={VIEWS} value={view} onChange={(next) => setParams({ view: next })} />}
        >
            <Suspense fallback={<Progress />}>
                {view === 'week' && <WeekView date={params.date} onDate={(date) => setParams({ date })} />}
                {view === 'lessons' && <AllLessons />}
                {view === 'materials' && <MaterialList />}
            </Suspense>
        </Screen>
    );
}
