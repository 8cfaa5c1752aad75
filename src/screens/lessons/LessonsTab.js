import { useMemo } from 'react';
import Button from '../../components/common/Button';
import ScreenBody from '../../components/common/ScreenBody';
import LessonSearch from '../../components/lessons/LessonSearch';
import { useOpenCourse } from '../../context/CourseContext';
import { useOpen } from '../../hooks/useOpen';
import { useSchedule } from '../../hooks/useRecords';

export default function LessonsTab() {
    const course = useOpenCourse();
    const open = useOpen();
    const schedule = useSchedule(course.id);
    const schedules = useMemo(() => [schedule], [schedule]);
    return (
        <ScreenBody
            list
            footer={<Button grow icon="plus" label="New lesson" onPress={() => open.newLesson({ course })} />}
        >
            <LessonSearch schedules={schedules} />
        </ScreenBody>
    );
}
