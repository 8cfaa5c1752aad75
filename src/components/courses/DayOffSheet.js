import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useActiveCourses } from '../../hooks/useRecords';
import { editCalendar } from '../../store/changes/courses';
import { deleteRecord, put } from '../../store/edit';
import { orderProblem } from '../../utils/common/dates';
import { courseTitle } from '../../utils/courses/courses';
import { problemsOf } from '../../utils/records/fields';
import Button from '../common/Button';
import Columns from '../common/Columns';
import Chips from '../fields/Chips';
import DateField from '../fields/DateField';
import TextField from '../fields/TextField';
import FormSheet from '../sheets/FormSheet';
import { useCalendarEdit } from './useCalendarEdit';

/** Edits `dayOff`, or adds one that starts on `date`. */
export default function DayOffSheet({ dayOff, date }) {
    const { closeSheet } = useOverlays();
    const { undoable, edit } = useEdit();
    const { offerPushBack } = useCalendarEdit();
    const courses = useActiveCourses();

    async function save(values) {
        const result = await undoable(editCalendar([put('daysOff', values)], values.from), 'Day off saved');
        return () => offerPushBack(result);
    }

    const remove = () => edit(deleteRecord('daysOff', dayOff), 'Day off removed').then(closeSheet);
    return (
        <FormSheet
            title="Day off"
            initial={dayOff ?? { from: date, to: date, label: '' }}
            validate={(values) => ({
                to: orderProblem(values.from, values.to),
                ...problemsOf('daysOff', values),
            })}
            submitLabel="Save day off"
            onSubmit={save}
            after={dayOff && <Button variant="danger" label="Remove day off" onPress={remove} />}
        >
            {({ field, set, values }) => (
                <>
                    <TextField label="Name" placeholder="e.g. Half term" {...field('label')} />
                    <Columns>
                        <DateField
                            label="First day"
                            {...field('from')}
                            onChange={(from) =>
                                set({
                                    from,
                                    to: values.to === values.from || values.to < from ? from : values.to,
                                })
                            }
                        />
                        <DateField label="Last day" {...field('to')} />
                    </Columns>
                    <Chips
                        label="For"
                        options={[
                            [undefined, 'All courses'],
                            ...courses.map((course) => [course.id, courseTitle(course)]),
                        ]}
                        {...field('courseId')}
                    />
                </>
            )}
        </FormSheet>
    );
}
