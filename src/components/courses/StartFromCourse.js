import { useState } from 'react';
import { useCourses } from '../../hooks/useRecords';
import { pick } from '../../utils/common/values';
import { SHARED_WITH_NEXT_COURSE } from '../../utils/courses/courseForm';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import CourseField from '../fields/CourseField';

export default function StartFromCourse({ form, today }) {
    const courses = useCourses();
    const [sourceId, setSourceId] = useState();
    if (courses.length === 0) return null;

    function startFrom(id) {
        const source = courses.find((course) => course.id === id);
        setSourceId(id);
        // The dates of a course that is over would give the new one no classes at all.
        form.set({
            studentsFrom: id,
            ...(source && pick(source, source.endsOn < today ? ['level'] : SHARED_WITH_NEXT_COURSE)),
        });
    }

    return (
        <>
            <CourseField
                label="Start from another course’s dates and students"
                none="Start fresh"
                courses={courses}
                value={sourceId}
                onChange={startFrom}
            />
            {sourceId && (
                <Card rows>
                    <CheckRow
                        plain
                        title="Copy its students"
                        value={form.values.studentsFrom}
                        onChange={(copy) => form.set({ studentsFrom: copy ? sourceId : undefined })}
                    />
                </Card>
            )}
        </>
    );
}
