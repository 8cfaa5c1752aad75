import { useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import DateStepper from '../../components/attendance/DateStepper';
import RollCounts from '../../components/attendance/RollCounts';
import RollList from '../../components/attendance/RollList';
import { useRollMenu } from '../../components/attendance/useRollMenu';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import SearchField from '../../components/fields/SearchField';
import NoStudents from '../../components/students/NoStudents';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useRecords } from '../../hooks/useRecords';
import { useRollDraft } from '../../hooks/useRollDraft';
import { useStableCallback } from '../../hooks/useStableCallback';
import { confirmSaved } from '../../services/haptics';
import { nextPaint } from '../../services/nextPaint';
import { saveRoll } from '../../store/changes/attendance';
import { NO_EDITS } from '../../utils/attendance/rollEdits';
import { searchByName } from '../../utils/common/names';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { dayOffOn } from '../../utils/timetable/meetings';

function DayRoll({ course, date, navigation }) {
    const dispatch = useDispatch();
    const { toast } = useOverlays();
    const { cramped } = useLayout();
    const today = useToday();
    const sheet = useRollDraft(course.id, date);
    const { roll, note, draftKey, everyone, students } = sheet;
    const [justSaved, setJustSaved] = useState(false);
    const openMenu = useRollMenu(sheet, navigation.goBack);
    const [query, setQuery] = useState(null);
    const shown = useMemo(() => (query ? searchByName(students, query) : students), [students, query]);

    const saving = useAction(async () => {
        setJustSaved(await sheet.settle((edits = NO_EDITS) => dispatch(saveRoll(course.id, date, edits))));
    });

    // Confirmed under her thumb first, since drawing the screen behind takes longer.
    useEffect(() => {
        if (!justSaved) return;
        nextPaint().then(() => {
            confirmSaved();
            if (navigation.isFocused()) navigation.goBack();
            toast('Attendance saved');
        });
    }, [justSaved, navigation, toast]);

    const stepper = useMemo(
        () => (
            <DateStepper
                date={date}
                today={today}
                onChange={(next) => navigation.setParams({ date: next })}
            />
        ),
        [date, today, navigation],
    );
    const searching = query !== null;
    const readyForNextName = useStableCallback(() => searching && setQuery(''));
    const dayOff = dayOffOn(useRecords('daysOff'), date, course.id);
    const actions = useMemo(
        () => (
            <>
                <IconButton
                    icon={searching ? 'close' : 'search'}
                    label={searching ? 'Close search' : 'Search'}
                    onPress={() => setQuery(searching ? null : '')}
                />
                {!searching && <IconButton icon="menu" label="Roll menu" onPress={openMenu} />}
            </>
        ),
        [searching, openMenu],
    );
    const frame = {
        title: courseTitle(course),
        subtitle: (sheet.unsaved && 'Not saved yet') || (roll ? 'Roll saved' : 'Attendance'),
    };

    if (everyone.length === 0)
        return (
            <Screen {...frame}>
                <NoStudents course={course} />
            </Screen>
        );
    if (date > today)
        return (
            <Screen {...frame} top={stepper}>
                <EmptyState
                    icon="calendarClock"
                    title="That day hasn’t come yet"
                    message="A roll can be taken for today or an earlier day."
                />
            </Screen>
        );

    const summary = (
        <>
            {stepper}
            <RollCounts roll={roll} students={students} draftKey={draftKey} />
        </>
    );
    const header = (cramped || note || dayOff || shown.length === 0) && (
        <>
            {cramped && summary}
            <Notice
                tone="late"
                icon="calendarOff"
                message={dayOff && dotted('Marked as a day off', dayOff.label)}
            />
            <Notice tone="soft" icon="file" message={note} />
            {shown.length === 0 && (
                <EmptyState
                    icon="search"
                    title={query ? 'Nobody by that name' : 'Nobody was enrolled on this day'}
                />
            )}
        </>
    );
    const footer = (
        <>
            <Button
                variant="tint"
                icon="undo"
                beside
                label="Undo"
                disabled={!sheet.canUndo}
                onPress={sheet.undo}
            />
            <Button
                grow
                icon={justSaved && 'check'}
                label={justSaved ? 'Saved' : 'Save attendance'}
                disabled={students.length === 0}
                onPress={saving.run}
            />
        </>
    );

    return (
        <Screen
            list
            {...frame}
            actions={actions}
            top={
                searching ? (
                    <SearchField autoFocus label="Search students" value={query} onChange={setQuery} />
                ) : (
                    !cramped && summary
                )
            }
            footer={footer}
            error={saving.error}
        >
            <RollList
                draftKey={draftKey}
                date={date}
                students={shown}
                roll={roll}
                rolls={sheet.rolls}
                change={sheet.change}
                header={header}
                onSignedIn={readyForNextName}
            />
        </Screen>
    );
}

/** Keyed by the date, since each day has its own draft and its own Undo. */
export default function RollScreen({ course, params: { date }, navigation }) {
    return <DayRoll key={`${course.id} ${date}`} course={course} date={date} navigation={navigation} />;
}
