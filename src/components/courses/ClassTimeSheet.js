import { useOverlays } from '../../context/OverlayContext';
import { firstWeekday } from '../../services/device';
import { shortWeekdayLabel } from '../../utils/common/dateLabels';
import { weekdaysFrom } from '../../utils/common/dates';
import { listLabel } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import {
    classTimeProblems,
    overlappingCourses,
    slotMinutes,
    startingAt,
} from '../../utils/timetable/classTimes';
import Button from '../common/Button';
import Columns from '../common/Columns';
import Notice from '../common/Notice';
import Chips from '../fields/Chips';
import DateField from '../fields/DateField';
import TextField from '../fields/TextField';
import FormSheet from '../sheets/FormSheet';

const WEEKS = [
    [undefined, 'Every week'],
    ['A', 'Week A'],
    ['B', 'Week B'],
];

export default function ClassTimeSheet({ classTime, others, otherCourses, onSave, onRemove }) {
    const { closeSheet } = useOverlays();
    function remove() {
        onRemove();
        closeSheet();
    }
    function overlapMessage(values) {
        const titles = overlappingCourses(values, otherCourses).map(courseTitle);
        return titles.length > 0 && `You also teach ${listLabel(titles)} then.`;
    }
    return (
        <FormSheet
            title="Class times"
            initial={classTime}
            validate={(values) => classTimeProblems(values, others)}
            submitLabel="Done"
            onSubmit={(values) => onSave({ ...values, weekdays: [...values.weekdays].sort() })}
            after={onRemove && <Button variant="danger" label="Remove these times" onPress={remove} />}
        >
            {({ field, set, values }) => (
                <>
                    <Chips
                        many
                        label="Days"
                        options={weekdaysFrom(firstWeekday()).map((weekday) => [
                            weekday,
                            shortWeekdayLabel(weekday),
                        ])}
                        {...field('weekdays')}
                    />
                    <Columns minWidth={130}>
                        <DateField
                            mode="time"
                            label="Starts"
                            value={values.start}
                            onChange={(start) =>
                                set(
                                    startingAt(
                                        start,
                                        slotMinutes(values.end > values.start ? values : classTime),
                                    ),
                                )
                            }
                        />
                        <DateField mode="time" label="Ends" {...field('end')} />
                    </Columns>
                    <Notice tone="late" icon="clock" message={overlapMessage(values)} />
                    <TextField
                        label="Subject"
                        hint="Only if you teach this group several subjects."
                        {...field('label')}
                    />
                    <Chips label="Repeats" options={WEEKS} {...field('week')} />
                </>
            )}
        </FormSheet>
    );
}
