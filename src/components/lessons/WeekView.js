import { useMemo, useState } from 'react';
import { useOverlays } from '../../context/OverlayContext';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useActiveCourses, useRecords, useSchedules } from '../../hooks/useRecords';
import { firstWeekday } from '../../services/device';
import { weekdayLabel } from '../../utils/common/dateLabels';
import { dayOfMonth, shiftDate, weekdayOf, weekStartOf } from '../../utils/common/dates';
import { dotted } from '../../utils/common/text';
import { buildWeek, dateToPlan } from '../../utils/lessons/week';
import Button from '../common/Button';
import CardList, { byPlace } from '../common/CardList';
import Columns from '../common/Columns';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import PageWidth from '../common/PageWidth';
import ScreenBody from '../common/ScreenBody';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import HandOverSheet from './HandOverSheet';
import UnsavedLessons from './UnsavedLessons';
import { useLessonMenu } from './useLessonMenu';
import WeekClass from './WeekClass';

// With more than this many rows gone by, today would start below the fold.
const PAST_ROWS_SHOWN = 4;

export default function WeekView({ date, onDate }) {
    const { openSheet } = useOverlays();
    const openMenu = useLessonMenu();
    const { desk } = useLayout();
    const today = useToday();
    const courses = useActiveCourses();
    const schedules = useSchedules();
    const daysOff = useRecords('daysOff');
    const from = weekStartOf(date ?? dateToPlan(courses, daysOff, today), firstWeekday());
    const week = useMemo(() => buildWeek(schedules, daysOff, from), [schedules, daysOff, from]);
    const isThisWeek = week.days.some((day) => day.date === today);
    const [wantsPast, setWantsPast] = useState(false);

    const sections = week.shown.map((day) => ({
        date: day.date,
        title: dotted(
            day.date === today && 'Today',
            `${weekdayLabel(weekdayOf(day.date))} ${dayOfMonth(day.date)}`,
        ),
        data: [...day.timeOff, ...day.classes],
    }));
    const past = sections.filter((section) => section.date < today);
    const foldsPast =
        !desk &&
        !wantsPast &&
        past.length < sections.length &&
        past.flatMap(({ data }) => data).length > PAST_ROWS_SHOWN;
    const renderClass = (entry, place) => <WeekClass key={place} entry={entry} onMenu={openMenu} />;

    const header = (
        <>
            {!isThisWeek && <Button variant="link" label="Back to this week" onPress={() => onDate(today)} />}
            {foldsPast && (
                <Button
                    variant="link"
                    icon="collapse"
                    label="Show earlier days"
                    onPress={() => setWantsPast(true)}
                />
            )}
            <UnsavedLessons />
            {sections.length === 0 && (
                <EmptyState
                    icon="planner"
                    title="An open week"
                    message="Give a course its class times and they show here, ready to plan. Or tap New lesson and pick a date."
                />
            )}
        </>
    );

    return (
        <>
            <PageWidth wide row gap="sm">
                <IconButton icon="back" label="Previous week" onPress={() => onDate(shiftDate(from, -7))} />
                <Stack fill gap="none" aria-live="polite">
                    <Text variant="strong" center>
                        {week.title}
                    </Text>
                    <Text variant="small" tone="soft" center>
                        {week.summary}
                    </Text>
                </Stack>
                <IconButton icon="forward" label="Next week" onPress={() => onDate(shiftDate(from, 7))} />
                <IconButton
                    icon="printer"
                    label="Print or hand over"
                    onPress={() => openSheet(<HandOverSheet week={week} schedules={schedules} />)}
                />
            </PageWidth>
            {desk ? (
                <ScreenBody wide>
                    {header}
                    <Columns minWidth={120} gap="sm">
                        {sections.map(({ title, data }) => (
                            <Section key={title} title={title}>
                                {data.map(renderClass)}
                            </Section>
                        ))}
                    </Columns>
                </ScreenBody>
            ) : (
                <CardList
                    query={from}
                    header={header}
                    sections={foldsPast ? sections.slice(past.length) : sections}
                    keyOf={byPlace}
                    renderItem={renderClass}
                    rowsInView={11}
                />
            )}
        </>
    );
}
