import { useDispatch } from 'react-redux';
import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { setArchived } from '../../store/changes/courses';
import { deleteWithChildren } from '../../store/sweep';
import { courseTitle } from '../../utils/courses/courses';
import Button from '../common/Button';
import ConfirmSheet from '../sheets/ConfirmSheet';

export default function CourseRemoval({ course, onDeleted }) {
    const dispatch = useDispatch();
    const { openSheet } = useOverlays();
    const { edit } = useEdit();
    const toggleArchived = () =>
        edit(setArchived(course, !course.archived), course.archived ? 'Course restored' : 'Course archived');
    const confirmDelete = () =>
        openSheet(
            <ConfirmSheet
                title={`Delete ${courseTitle(course)}?`}
                message="Its students, attendance, grades, logs and lesson plans go too, on all your devices. This can’t be undone. To keep them out of the way, archive the course instead."
                confirmLabel="Delete for good"
                onConfirm={() => dispatch(deleteWithChildren('courses', course)).then(onDeleted)}
            />,
        );
    return (
        <>
            <Button
                variant="tint"
                icon="archive"
                label={course.archived ? 'Restore course' : 'Archive course'}
                onPress={toggleArchived}
            />
            <Button variant="danger" icon="trash" label="Delete course" onPress={confirmDelete} />
        </>
    );
}
