import { useOverlays } from '../../context/OverlayContext';
import { useActiveCourses } from '../../hooks/useRecords';
import { shortWeekdayLabel } from '../../utils/common/dateLabels';
import { shiftDate } from '../../utils/common/dates';
import { newestFirst, removeAt } from '../../utils/common/lists';
import { dotted } from '../../utils/common/text';
import { followingClassTime, slotTimesLabel, toSlots } from '../../utils/timetable/classTimes';
import { weekLetter } from '../../utils/timetable/meetings';
import Columns from '../common/Columns';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Section from '../common/Section';
import Chips from '../fields/Chips';
import DateField from '../fields/DateField';
import FieldError from '../fields/FieldError';
import ClassTimeSheet from './ClassTimeSheet';

export default function TimetableFields({ form: { values, errors, set, field }, course, today }) {
    const { openSheet } = useOverlays();
    const otherCourses = useActiveCourses().filter((other) => other !== course);
    const othersWeekA = otherCourses.find((other) => other.weekAOn)?.weekAOn;
    const sameTerm = otherCourses.filter(
        ({ startsOn, endsOn }) => !(endsOn < values.startsOn || values.endsOn < startsOn),
    );
    const { classTimes, weekAOn = othersWeekA ?? today } = values;
    const thisWeek = weekLetter({ weekAOn, slots: toSlots(classTimes) }, today);

    function edit(index) {
        const others = removeAt(classTimes, index);
        const save = (classTime) =>
            set({
                classTimes: [...others.slice(0, index), classTime, ...others.slice(index)],
                ...(classTime.week && { weekAOn }),
            });
        openSheet(
            <ClassTimeSheet
                classTime={
                    classTimes[index] ??
                    followingClassTime(classTimes.at(-1) ?? newestFirst(otherCourses)[0]?.slots?.[0])
                }
                others={others}
                otherCourses={sameTerm}
                onSave={save}
                onRemove={classTimes[index] && (() => set({ classTimes: others }))}
            />,
        );
    }

    return (
        <>
            <Section title="Timetable">
                {classTimes.map((classTime, index) => (
                    <Row
                        key={index}
                        title={classTime.weekdays.map(shortWeekdayLabel).join(', ')}
                        subtitle={dotted(
                            slotTimesLabel(classTime),
                            classTime.label,
                            classTime.week && `Week ${classTime.week}`,
                        )}
                        trailing={<Icon name="edit" tone="soft" size={18} />}
                        onPress={() => edit(index)}
                    />
                ))}
                <Row
                    icon="plus"
                    tone="primary"
                    title="Add class times"
                    subtitle={classTimes.length === 0 && 'Without any, the course is on Today every day.'}
                    onPress={() => edit(classTimes.length)}
                />
            </Section>
            <FieldError message={errors.classTimes} />
            {classTimes.some(({ week }) => week) && (
                <Chips
                    label="This week is"
                    hint="For all your courses."
                    options={[
                        ['A', 'Week A'],
                        ['B', 'Week B'],
                    ]}
                    value={thisWeek}
                    onChange={(letter) => set({ weekAOn: shiftDate(today, letter === 'A' ? 0 : 7) })}
                />
            )}
            <Columns>
                <DateField optional label="First day" {...field('startsOn')} />
                <DateField optional label="Last day" {...field('endsOn')} />
            </Columns>
        </>
    );
}
