import { useMemo, useState } from 'react';
import AttendanceCalendar from '../../components/attendance/AttendanceCalendar';
import RangeButton from '../../components/attendance/RangeButton';
import Register from '../../components/attendance/Register';
import ShareRegisterSheet from '../../components/attendance/ShareRegisterSheet';
import TrendLine from '../../components/attendance/TrendLine';
import { useRange } from '../../components/attendance/useRange';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import CardList from '../../components/common/CardList';
import EmptyState from '../../components/common/EmptyState';
import PageWidth from '../../components/common/PageWidth';
import Row from '../../components/common/Row';
import ScreenBody from '../../components/common/ScreenBody';
import Segmented from '../../components/common/Segmented';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import { useFolded } from '../../components/common/useFolded';
import StudentRow from '../../components/students/StudentRow';
import { useNameSearch } from '../../components/students/useNameSearch';
import { useOpenCourse } from '../../context/CourseContext';
import { useOverlays } from '../../context/OverlayContext';
import { useHeaderPress } from '../../hooks/useHeaderPress';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { useRolls, useStudents } from '../../hooks/useRecords';
import { useStableCallback } from '../../hooks/useStableCallback';
import { hasLeft } from '../../utils/attendance/enrolment';
import {
    countsLabel,
    GOAL_PERCENT,
    rateLabel,
    recoveryLabel,
    shortRateLabel,
} from '../../utils/attendance/rate';
import { registerRows } from '../../utils/attendance/register';
import { belowGoalFirst, pooledCounts, rollOn, rollsWithin, trendOf } from '../../utils/attendance/rolls';
import { relativeDateLabel } from '../../utils/common/dateLabels';
import { monthOf } from '../../utils/common/dates';
import { countLabel, dotted } from '../../utils/common/text';

const VIEWS = { history: 'History', calendar: 'Calendar', register: 'Register' };

export default function AttendanceTab() {
    const course = useOpenCourse();
    const { openSheet, toast } = useOverlays();
    const open = useOpen();
    const today = useToday();
    const students = useStudents(course.id);
    const allRolls = useRolls(course.id);
    const [range, chooseRange] = useRange();
    const [view, setView] = useState('history');
    const [month, setMonth] = useState(monthOf((course.archived && allRolls.at(-1)?.date) || today));
    const rolls = useMemo(() => rollsWithin(allRolls, range), [allRolls, range]);
    const rows = useMemo(() => registerRows(rolls, students, today), [rolls, students, today]);
    const { box, query, matches } = useNameSearch(students);
    const openStudent = useStableCallback((student) => open.student(student, range));

    useHeaderPress(() =>
        allRolls.length === 0
            ? toast('Take attendance first, then share it from here.', { failed: true })
            : openSheet(
                  <ShareRegisterSheet
                      course={course}
                      rolls={allRolls}
                      students={students}
                      range={range}
                      shownMonth={month}
                      today={today}
                  />,
              ),
    );

    const belowGoal = belowGoalFirst(rows)
        .filter(({ student }) => !hasLeft(student, today))
        .map((row) => ({
            id: row.student.id,
            render: () => (
                <StudentRow
                    {...row}
                    detail={recoveryLabel(row.counts)}
                    onPress={() => openStudent(row.student)}
                />
            ),
        }));
    const sessions = rolls.map(({ date, counts, session }) => ({
        id: date,
        render: () => (
            <Row
                title={relativeDateLabel(date, today)}
                subtitle={dotted(countsLabel(counts), session.note)}
                trailing={<Text tone="soft">{shortRateLabel(counts)}</Text>}
                onPress={() => open.roll(course.id, date)}
            />
        ),
    }));
    const sections = [
        ...useFolded([{ title: `Below ${GOAL_PERCENT}%`, data: belowGoal }], 2),
        { title: 'Sessions', data: view === 'history' ? sessions.reverse() : [] },
    ];

    const rangeButton = (
        <RangeButton
            label={dotted(range.label, countLabel(rolls.length, 'class', 'classes'))}
            onPress={chooseRange}
        />
    );
    const switcher = <Segmented label="View" options={VIEWS} value={view} onChange={setView} />;
    const nothing = rolls.length === 0 && (
        <EmptyState
            icon="tasks"
            title={allRolls.length > 0 ? 'No rolls on these dates' : 'No rolls yet'}
            message="Everyone starts present, so you only tap who is away."
        />
    );
    const header = (
        <>
            <Card>
                <Stack row wrap gap="xs">
                    <Text variant="figure" style={{ flexGrow: 1 }}>
                        {rateLabel(pooledCounts(rolls))}
                    </Text>
                    <TrendLine rates={trendOf(rolls)} />
                </Stack>
                {rangeButton}
            </Card>
            {switcher}
            {view === 'calendar' ? (
                <AttendanceCalendar
                    course={course}
                    rolls={allRolls}
                    month={month}
                    onMonth={setMonth}
                    today={today}
                />
            ) : (
                nothing
            )}
        </>
    );

    return (
        <ScreenBody
            list
            footer={
                <Button
                    grow
                    label={rollOn(allRolls, today) ? 'Edit today’s attendance' : 'Take attendance'}
                    onPress={() => open.roll(course.id, today)}
                />
            }
        >
            {view === 'register' ? (
                <PageWidth fill>
                    {switcher}
                    {rangeButton}
                    {!nothing && box}
                    {nothing || (
                        <Register
                            key={query}
                            rolls={rolls}
                            rows={rows}
                            matches={matches}
                            onOpenStudent={openStudent}
                        />
                    )}
                </PageWidth>
            ) : (
                <CardList
                    header={header}
                    sections={sections}
                    renderItem={({ render }) => render()}
                    rowsInView={9}
                />
            )}
        </ScreenBody>
    );
}
