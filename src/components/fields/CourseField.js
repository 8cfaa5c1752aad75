import { useOverlays } from '../../context/OverlayContext';
import { useActiveCourses, useCourse } from '../../hooks/useRecords';
import { courseTitle } from '../../utils/courses/courses';
import MenuSheet from '../sheets/MenuSheet';
import Field from './Field';
import PickerBox from './PickerBox';

/** Picks a course's id, or undefined, which reads as `none`. `unlabelled` is for a filter. */
export default function CourseField({
    label = 'Course',
    none = 'No course',
    courses,
    unlabelled,
    value,
    onChange,
}) {
    const { openSheet } = useOverlays();
    const active = useActiveCourses();
    const chosen = useCourse(value);
    const items = [null, ...(courses ?? active)].map((course) => ({
        course,
        label: course ? courseTitle(course) : none,
        detail: course?.archived ? course.schoolYear || 'Archived' : undefined,
        selected: course?.id === chosen?.id,
        onPress: () => onChange(course?.id),
    }));
    const box = (
        <PickerBox
            label={label}
            text={chosen ? courseTitle(chosen) : none}
            onPress={() => openSheet(<MenuSheet title={label} items={items} />)}
        />
    );
    return unlabelled ? box : <Field label={label}>{box}</Field>;
}
