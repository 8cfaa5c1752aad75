import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import FormScreen from '../../components/common/FormScreen';
import DateField from '../../components/fields/DateField';
import TextField from '../../components/fields/TextField';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { useOverlays } from '../../context/OverlayContext';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useNow';
import { addStudents, updateStudent } from '../../store/changes/students';
import { deleteWithChildren } from '../../store/sweep';
import { orderProblem } from '../../utils/common/dates';
import { fullName } from '../../utils/common/names';
import { courseTitle } from '../../utils/courses/courses';
import { problemsOf } from '../../utils/records/fields';

const BLANK = { firstName: '', lastName: '', notes: '' };
const NAME_ENTRY = {
    autoCapitalize: 'words',
    autoCorrect: false,
    submitBehavior: 'submit',
    blurOnSubmit: false,
};

export default function StudentEditScreen({ course, student, navigation }) {
    const dispatch = useDispatch();
    const { toast, openSheet } = useOverlays();
    const today = useToday();
    const firstName = useRef(null);
    const lastName = useRef(null);

    const form = useForm({
        initial: student ?? BLANK,
        validate: (values) => ({
            birthDate: values.birthDate > today ? 'This is in the future' : undefined,
            leftOn: orderProblem(values.joinedOn, values.leftOn),
            ...problemsOf('students', values),
        }),
        async onSubmit(values, changes, addAnother) {
            await dispatch(student ? updateStudent(student, changes) : addStudents(course.id, [values]));
            toast(`${values.firstName.trim()} ${student ? 'saved' : 'added'}`);
            if (!addAnother) return leave();
            form.reset(BLANK);
            return firstName.current.focus();
        },
    });
    const leave = useLeaveGuard(form.dirty);

    const confirmDelete = () =>
        openSheet(
            <ConfirmSheet
                title={`Delete ${fullName(student)}?`}
                message="Their attendance, grades, logs and observations go too, and this can’t be undone. If they have left, set their last day instead to keep their history."
                confirmLabel="Delete for good"
                onConfirm={() =>
                    dispatch(deleteWithChildren('students', student)).then(() =>
                        leave(() => navigation.pop(2)),
                    )
                }
            />,
        );

    return (
        <FormScreen
            title={student ? 'Edit student' : 'New student'}
            subtitle={courseTitle(course)}
            form={form}
            submitLabel="Save student"
            beside={
                !student && (
                    <Button
                        variant="tint"
                        beside
                        label="Save and add another"
                        onPress={() => form.submit(true)}
                    />
                )
            }
        >
            <TextField
                ref={firstName}
                label="First name"
                autoFocus={!student}
                enterKeyHint="next"
                onSubmitEditing={() => lastName.current.focus()}
                {...NAME_ENTRY}
                {...form.field('firstName')}
            />
            <TextField
                ref={lastName}
                label="Last name"
                onSubmitEditing={() => form.submit(!student)}
                {...NAME_ENTRY}
                {...form.field('lastName')}
            />
            <DateField optional label="Birth date" {...form.field('birthDate')} />
            <Columns>
                <DateField
                    optional
                    label="First day"
                    hint="If they joined late"
                    {...form.field('joinedOn')}
                />
                <DateField optional label="Last day" hint="If they are leaving" {...form.field('leftOn')} />
            </Columns>
            <TextField multiline label="Notes" hint="Only you see these." {...form.field('notes')} />
            {student && (
                <Button variant="danger" icon="trash" label="Delete student" onPress={confirmDelete} />
            )}
            <Button
                variant={student ? 'link' : 'tint'}
                icon="camera"
                label="Import from photo"
                onPress={() => navigation.replace('ClassList', { courseId: course.id, source: 'photo' })}
            />
        </FormScreen>
    );
}
