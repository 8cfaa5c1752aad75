import { useEdit } from '../../hooks/useEdit';
import { useMoment } from '../../hooks/useNow';
import { useActiveCourses } from '../../hooks/useRecords';
import { copyLessons } from '../../store/changes/lessons';
import { countLabel } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import Chips from '../fields/Chips';
import FormSheet from '../sheets/FormSheet';

function copiedMessage({ records }) {
    const unscheduled = records.filter(({ date }) => !date).length;
    return `Made ${countLabel(records.length, 'copy', 'copies')}${unscheduled > 0 ? `. ${unscheduled} had no free class and ${unscheduled === 1 ? 'is' : 'are'} unscheduled.` : ''}`;
}

export default function CopySheet({ plans, name }) {
    const { undoable } = useEdit();
    const moment = useMoment();
    const courses = useActiveCourses();
    return (
        <FormSheet
            title={`Copy “${name}”`}
            subtitle={`${countLabel(plans.length, 'lesson')}, onto each course’s next free classes`}
            initial={{ courseIds: [] }}
            validate={({ courseIds }) => ({
                courseIds: courseIds.length === 0 && 'Choose at least one course',
            })}
            submitLabel="Copy"
            onSubmit={({ courseIds }) => undoable(copyLessons(plans, courseIds, moment), copiedMessage)}
        >
            {({ field }) => (
                <Chips
                    many
                    label="Copy to"
                    options={courses.map((course) => [course.id, courseTitle(course)])}
                    {...field('courseIds')}
                />
            )}
        </FormSheet>
    );
}
