import { useDispatch } from 'react-redux';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CheckRow from '../../components/common/CheckRow';
import FormScreen from '../../components/common/FormScreen';
import MissingScreen from '../../components/common/MissingScreen';
import Chips from '../../components/fields/Chips';
import Counter from '../../components/fields/Counter';
import TextField from '../../components/fields/TextField';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { MEALS, MOODS } from '../../config/choices';
import { LIMITS } from '../../config/limits';
import { useOverlays } from '../../context/OverlayContext';
import { useEdit } from '../../hooks/useEdit';
import { useForm } from '../../hooks/useForm';
import { useLocal } from '../../hooks/useLocal';
import { useRecords, useStudents } from '../../hooks/useRecords';
import { useUnlogged } from '../../hooks/useUnlogged';
import { deleteRecord, saveRecord } from '../../store/edit';
import { logDraftKey } from '../../store/local';
import { longDateLabel } from '../../utils/common/dateLabels';
import { fullName } from '../../utils/common/names';
import { changedFields, pick } from '../../utils/common/values';
import { keepsDailyLog } from '../../utils/courses/courses';
import { problemsOf } from '../../utils/records/fields';

// Meal, sleep and mood start unchosen: a default would be saved as something she observed.
const BLANK = {
    ate: undefined,
    slept: undefined,
    mood: undefined,
    bathroomCount: 0,
    accident: false,
    notes: '',
};
const YES_OR_NO = [
    [true, 'Yes'],
    [false, 'No'],
];

const asLogged = (values) => ({ ...values, sleepMinutes: values.slept ? values.sleepMinutes : undefined });

// Another device may have saved the entry since this one started it.
const startingValues = (log, started) => ({
    ...BLANK,
    ...log,
    ...started,
    notes: [log?.notes, started?.notes].filter(Boolean).join('\n'),
});

function Entry({ course, student, date, navigation }) {
    const dispatch = useDispatch();
    const { toast } = useOverlays();
    const { edit } = useEdit();
    const logs = useRecords('dailyLogs', course.id, { from: date, to: date });
    const logOf = ({ id }) => logs.find(({ studentId }) => studentId === id);
    const log = logOf(student);
    const [started, keep] = useLocal(logDraftKey(student, date));
    const students = useStudents(course.id);
    const previous = !log && students.slice(0, students.indexOf(student)).findLast(logOf);
    const others = useUnlogged(course.id, date).filter((other) => other !== student);
    const next = others.find((other) => students.indexOf(other) > students.indexOf(student)) ?? others[0];

    const form = useForm({
        initial: startingValues(log, started),
        validate: (values) => problemsOf('dailyLogs', asLogged(values)),
        async onSubmit(values, changes, stopHere) {
            await dispatch(
                saveRecord('dailyLogs', log, {
                    ...asLogged(values),
                    courseId: course.id,
                    studentId: student.id,
                    date,
                }),
            );
            keep(undefined);
            toast(`Saved for ${student.firstName}`);
            if (next && !stopHere) navigation.setParams({ studentId: next.id });
            else leave();
        },
    });
    const leave = useLeaveGuard(form.dirty);
    const { field } = form;
    const remove = async () => (await edit(deleteRecord('dailyLogs', log), 'Entry deleted')) && leave();
    const leaveWith = (draft) => keep(draft).then(() => leave());
    const secondary =
        !log && form.dirty && !form.valid
            ? {
                  label: 'Finish later',
                  onPress: () => leaveWith({ ...changedFields(BLANK, form.values), studentId: student.id }),
              }
            : next && { label: 'Save', onPress: () => form.submit(true) };

    return (
        <FormScreen
            title={fullName(student)}
            subtitle={longDateLabel(date)}
            form={form}
            submitLabel={next ? 'Save and next child' : 'Save'}
            beside={secondary && <Button variant="tint" beside {...secondary} />}
        >
            {previous && (
                <Button
                    variant="tint"
                    icon="copy"
                    label={`Meal, mood and sleep like ${previous.firstName}`}
                    onPress={() => form.set(pick(logOf(previous), ['ate', 'mood', 'slept', 'sleepMinutes']))}
                />
            )}
            <Chips label="Ate" options={Object.entries(MEALS)} {...field('ate')} />
            <Chips label="Mood" options={Object.entries(MOODS)} {...field('mood')} />
            <Chips label="Slept" options={YES_OR_NO} {...field('slept')} />
            {form.values.slept && <TextField number label="Minutes asleep" {...field('sleepMinutes')} />}
            <Counter label="Bathroom visits" max={LIMITS.bathroomVisits} {...field('bathroomCount')} />
            <Card rows>
                <CheckRow plain title="Had an accident" {...field('accident')} />
            </Card>
            <TextField multiline label="Notes" {...field('notes')} />
            {log && <Button variant="danger" icon="trash" label="Delete entry" onPress={remove} />}
            {started && (
                <Button
                    variant="danger"
                    icon="trash"
                    label="Discard draft"
                    onPress={() => leaveWith(undefined)}
                />
            )}
        </FormScreen>
    );
}

export default function DailyLogEntryScreen({ params: { date }, ...entry }) {
    return keepsDailyLog(entry.course) ? (
        <Entry key={`${entry.student.id} ${date}`} date={date} {...entry} />
    ) : (
        <MissingScreen what="daily log" />
    );
}
