import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import DateStepper from '../../components/attendance/DateStepper';
import RollCounts from '../../components/attendance/RollCounts';
import RollList from '../../components/attendance/RollList';
import RollSearch from '../../components/attendance/RollSearch';
import { useRollMenu } from '../../components/attendance/useRollMenu';
import { useRollNotices } from '../../components/attendance/useRollNotices';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import NoStudents from '../../components/students/NoStudents';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useNow';
import { useRollDraft } from '../../hooks/useRollDraft';
import { useStableCallback } from '../../hooks/useStableCallback';
import { confirmSaved } from '../../services/haptics';
import { nextPaint } from '../../services/nextPaint';
import { saveRoll } from '../../store/changes/attendance';
import { NO_EDITS } from '../../utils/attendance/rollEdits';
import { searchByName } from '../../utils/common/names';
import { courseTitle } from '../../utils/courses/courses';

function DayRoll({ course, date, navigation }) {
    const dispatch = useDispatch();
    const { toast } = useOverlays();
    const { cramped } = useLayout();
    const today = useToday();
    const sheet = useRollDraft(course.id, date);
    const { roll, draftKey, students, unlisted } = sheet;
    const [justSaved, setJustSaved] = useState(false);
    const openMenu = useRollMenu(sheet, navigation.goBack);
    const [searching, setSearching] = useState(false);
    const [query, setQuery] = useState('');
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

    const searchBox = useRef(null);
    const readyForNextName = useStableCallback(() => searchBox.current?.startAgain());
    const toggleSearch = useStableCallback(() => {
        setSearching(!searching);
        setQuery('');
    });
    const notices = useRollNotices(sheet, { course, date, today, query });
    const actions = useMemo(
        () => (
            <>
                <IconButton
                    icon={searching ? 'close' : 'search'}
                    label={searching ? 'Close search' : 'Search'}
                    onPress={toggleSearch}
                />
                {!searching && <IconButton icon="menu" label="Roll menu" onPress={openMenu} />}
            </>
        ),
        [searching, toggleSearch, openMenu],
    );
    const frame = {
        title: courseTitle(course),
        subtitle: (sheet.unsaved && 'Not saved yet') || (roll ? 'Roll saved' : 'Attendance'),
    };

    if (students.length + unlisted.length === 0)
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
    const header = (cramped || notices.length > 0 || shown.length === 0) && (
        <>
            {cramped && summary}
            {notices.map((notice) => (
                <Notice key={notice.icon} {...notice} />
            ))}
            {shown.length === 0 && (
                <EmptyState
                    icon="search"
                    title={query ? 'Nobody on this roll has that name' : 'Nobody was enrolled on this day'}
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
                    <RollSearch
                        ref={searchBox}
                        sheet={sheet}
                        onQuery={setQuery}
                        onSignedIn={readyForNextName}
                    />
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
                query={searching ? query : undefined}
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
