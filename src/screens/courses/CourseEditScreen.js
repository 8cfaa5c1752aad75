import { useDispatch } from 'react-redux';
import Card from '../../components/common/Card';
import CheckRow from '../../components/common/CheckRow';
import Columns from '../../components/common/Columns';
import FormScreen from '../../components/common/FormScreen';
import ColorField from '../../components/courses/ColorField';
import CourseRemoval from '../../components/courses/CourseRemoval';
import StartFromCourse from '../../components/courses/StartFromCourse';
import TimetableFields from '../../components/courses/TimetableFields';
import { useCalendarEdit } from '../../components/courses/useCalendarEdit';
import Chips from '../../components/fields/Chips';
import TextField from '../../components/fields/TextField';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { LEVELS } from '../../config/choices';
import { useOverlays } from '../../context/OverlayContext';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useNow';
import { useActiveCourses } from '../../hooks/useRecords';
import { createCourse, updateCourse } from '../../store/changes/courses';
import { courseFields, courseFormValues, courseProblems } from '../../utils/courses/courseForm';
import { tracksCatchUp } from '../../utils/courses/courses';

export default function CourseEditScreen({ course, navigation }) {
    const dispatch = useDispatch();
    const { toast } = useOverlays();
    const { offerPushBack } = useCalendarEdit();
    const today = useToday();
    const form = useForm({
        initial: courseFormValues(course, useActiveCourses()),
        validate: courseProblems,
        async onSubmit(values, changes) {
            if (course) {
                const result = await dispatch(updateCourse(course, courseFields(changes), today));
                toast('Course saved');
                leave();
                offerPushBack(result);
            } else {
                const courseId = await dispatch(createCourse(courseFields(values), today));
                leave(() => navigation.replace('Course', { courseId }));
            }
        },
    });
    const leave = useLeaveGuard(form.dirty);
    const { values, field, set } = form;

    return (
        <FormScreen title={course ? 'Edit course' : 'New course'} form={form} submitLabel="Save course">
            <TextField label="Name" placeholder="e.g. Maths" autoFocus={!course} {...field('name')} />
            <Columns>
                <TextField label="Group" placeholder="e.g. 5A" {...field('group')} />
                <TextField
                    label="School year"
                    placeholder={`e.g. ${today.slice(0, 4)}`}
                    {...field('schoolYear')}
                />
            </Columns>
            <Chips label="Level" options={Object.entries(LEVELS)} {...field('level')} />
            {!course && <StartFromCourse form={form} today={today} />}
            <TimetableFields form={form} course={course} today={today} />
            <ColorField {...field('color')} />
            <Card rows>
                {values.classTimes.length > 0 && (
                    <CheckRow
                        plain
                        title="Remind me of missed rolls"
                        value={values.rollReminders ?? true}
                        onChange={(rollReminders) => set({ rollReminders })}
                    />
                )}
                <CheckRow
                    plain
                    title="Track lessons to catch up on"
                    value={tracksCatchUp(values)}
                    onChange={(catchUp) => set({ catchUp })}
                />
            </Card>
            {course && <CourseRemoval course={course} onDeleted={() => leave(navigation.popToTop)} />}
        </FormScreen>
    );
}
