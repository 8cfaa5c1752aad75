import { useOverlays } from '../../context/OverlayContext';
import { useToday } from '../../hooks/useNow';
import { useSchedule } from '../../hooks/useRecords';
import { isDate } from '../../utils/common/dates';
import { classesOn, firstClasses } from '../../utils/lessons/classes';
import { whenLabel } from '../../utils/lessons/planForm';
import DateField from '../fields/DateField';
import FormSheet from '../sheets/FormSheet';
import MenuSheet from '../sheets/MenuSheet';

const CHOICES = 6;

/** Gives `onPick` a { date, start }: one of the next free classes, any other date, or neither. */
export default function WhenSheet({ plan, onPick }) {
    const { openSheet } = useOverlays();
    const today = useToday();
    const schedule = useSchedule(plan.courseId);
    const isFree = (entry) => entry.slot && (!entry.plan || entry.plan.id === plan.id);
    const freeOn = (date) => isDate(date) && classesOn(schedule, date).find(isFree);

    const classItems = (schedule.course ? firstClasses(schedule, { date: today }, CHOICES, isFree) : []).map(
        ({ date, slot: { start, label } }) => ({
            label: whenLabel({ date, start }, today),
            detail: label,
            selected: date === plan.date && start === plan.start,
            onPress: () => onPick({ date, start }),
        }),
    );

    const pickDate = () =>
        openSheet(
            <FormSheet
                title="Pick a date"
                initial={{ date: plan.date ?? today }}
                validate={({ date }) => ({ date: !isDate(date) && 'Pick a date' })}
                submitLabel="Use this date"
                onSubmit={({ date }) => onPick({ date, start: freeOn(date)?.slot.start })}
            >
                {({ field, values }) => (
                    <DateField
                        label="Date"
                        hint={
                            classItems.length > 0 &&
                            !freeOn(values.date) &&
                            'The course has no free class that day, so this will be an extra lesson.'
                        }
                        {...field('date')}
                    />
                )}
            </FormSheet>,
        );

    const items = [
        ...classItems,
        { icon: 'calendar', label: 'Pick a date', onPress: pickDate },
        {
            icon: 'calendarOff',
            label: 'Not scheduled',
            selected: !plan.date,
            onPress: () => onPick({ date: undefined, start: undefined }),
        },
    ];
    return (
        <MenuSheet title="When" subtitle={classItems.length > 0 && 'The next free classes'} items={items} />
    );
}
