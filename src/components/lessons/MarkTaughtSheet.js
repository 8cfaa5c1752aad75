import { useEdit } from '../../hooks/useEdit';
import { useToday } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useRecords';
import { markTaught } from '../../store/changes/lessons';
import { replaceAt } from '../../utils/common/lists';
import { carriedMessage, nextLessonAfter } from '../../utils/lessons/carryOver';
import { whenLabel } from '../../utils/lessons/planForm';
import { problemsOf } from '../../utils/records/fields';
import Card from '../common/Card';
import CheckRow from '../common/CheckRow';
import Field from '../fields/Field';
import TextField from '../fields/TextField';
import FormSheet from '../sheets/FormSheet';

/** Activities from `firstUnfinished` on start ticked for carrying over. */
export default function MarkTaughtSheet({ plan, firstUnfinished = Infinity, onDone }) {
    const { undoable } = useEdit();
    const today = useToday();
    const next = nextLessonAfter(useSchedule(plan.courseId), plan, today);
    const initial = {
        reflection: plan.reflection,
        reteach: plan.reteach,
        carry: plan.activities.map((_, index) => !plan.taught && index >= firstUnfinished),
    };

    async function save({ carry, ...notes }) {
        const carried = plan.activities.filter((_, index) => carry[index]);
        await undoable(markTaught(plan, { ...notes, carried }, today), ({ records }) =>
            carried.length > 0 ? carriedMessage(records[0]) : 'Marked as taught',
        );
        onDone?.();
    }

    return (
        <FormSheet
            title="How did it go?"
            subtitle={plan.topic}
            initial={initial}
            validate={({ reflection }) => problemsOf('lessonPlans', { reflection })}
            submitLabel={plan.taught ? 'Save' : 'Mark taught'}
            onSubmit={save}
        >
            {({ field, values, set }) => (
                <>
                    <TextField
                        multiline
                        label="Reflection"
                        hint="Only you see this."
                        {...field('reflection')}
                    />
                    <Card rows>
                        <CheckRow plain title="Needs reteaching" {...field('reteach')} />
                    </Card>
                    {!plan.taught && plan.activities.length > 0 && (
                        <Field
                            label={`Carry unfinished activities into ${next.plan ? `“${next.plan.topic}”` : 'a new lesson'}`}
                            hint={`Next lesson: ${whenLabel(next.plan ?? next, today)}`}
                        >
                            <Card rows>
                                {plan.activities.map(({ title, minutes }, index) => (
                                    <CheckRow
                                        key={index}
                                        plain
                                        title={`${title} · ${minutes} min`}
                                        value={values.carry[index]}
                                        onChange={(ticked) =>
                                            set({ carry: replaceAt(values.carry, index, ticked) })
                                        }
                                    />
                                ))}
                            </Card>
                        </Field>
                    )}
                </>
            )}
        </FormSheet>
    );
}
