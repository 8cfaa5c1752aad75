import { useOverlays } from '../../context/OverlayContext';
import { useMoment } from '../../hooks/useNow';
import { useSchedules } from '../../hooks/useRecords';
import { forAnotherCourse, whenLabel } from '../../utils/lessons/planForm';
import Columns from '../common/Columns';
import CourseField from '../fields/CourseField';
import Field from '../fields/Field';
import PickerBox from '../fields/PickerBox';
import TextField from '../fields/TextField';
import WhenSheet from './WhenSheet';

export const DETAIL_FIELDS = ['topic', 'gradeLevel', 'durationMin', 'context'];

export default function PlanDetails({ plan, update, errors, isNew }) {
    const { openSheet } = useOverlays();
    const moment = useMoment();
    const schedules = useSchedules();
    const field = (name) => ({
        value: plan[name],
        error: errors[name],
        onChange: (value) => update({ [name]: value }, { run: name }),
    });

    function changeCourse(courseId) {
        const [from, to] = [plan.courseId, courseId].map((id) =>
            schedules.find(({ course }) => course?.id === id),
        );
        if (from !== to) update(forAnotherCourse(plan, isNew && from, to, moment));
    }

    return (
        <>
            <TextField
                label="Topic"
                placeholder="e.g. Equivalent fractions"
                autoFocus={!plan.topic}
                {...field('topic')}
            />
            <Columns minWidth={160}>
                <CourseField value={plan.courseId} onChange={changeCourse} />
                <Field label="When">
                    <PickerBox
                        label="When"
                        text={whenLabel(plan, moment.date)}
                        onPress={() => openSheet(<WhenSheet plan={plan} onPick={update} />)}
                    />
                </Field>
            </Columns>
            <Columns minWidth={120}>
                <TextField label="Grade level" placeholder="e.g. Grade 5" {...field('gradeLevel')} />
                <TextField number label="Duration in minutes" {...field('durationMin')} />
            </Columns>
            <TextField
                multiline
                label="Context"
                placeholder="What they already know, and what you have to hand"
                {...field('context')}
            />
        </>
    );
}
