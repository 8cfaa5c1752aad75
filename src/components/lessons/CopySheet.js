import { useEdit } from '../../hooks/useEdit';
import { useMoment } from '../../hooks/useNow';
import { useActiveCourses } from '../../hooks/useRecords';
import { copyLessons } from '../../store/changes/lessons';
import { countLabel, dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import Chips from '../fields/Chips';
import FormSheet from '../sheets/FormSheet';

function copiedMessage(copies, asked) {
    const unscheduled = copies.filter(({ date }) => !date).length;
    return dotted(
        `Made ${countLabel(copies.length, 'copy', 'copies')}`,
        asked > copies.length && `${asked - copies.length} already there`,
        unscheduled > 0 && `${unscheduled} unscheduled, with no free class`,
    );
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
            onSubmit={({ courseIds }) =>
                undoable(copyLessons(plans, courseIds, moment), ({ records }) =>
                    copiedMessage(records, plans.length * courseIds.length),
                )
            }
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
