import { useMemo } from 'react';
import StatusPill from '../../components/attendance/StatusPill';
import StudentAttendance from '../../components/attendance/StudentAttendance';
import { useMarkEditor } from '../../components/attendance/useMarkEditor';
import { useRange } from '../../components/attendance/useRange';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import IconButton from '../../components/common/IconButton';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { useFolded } from '../../components/common/useFolded';
import { useCatchUpSection } from '../../components/lessons/useCatchUpSection';
import MenuSheet from '../../components/sheets/MenuSheet';
import { pageItems } from '../../components/sheets/pageItems';
import { useProfileSections } from '../../components/students/useProfileSections';
import { useOverlays } from '../../context/OverlayContext';
import { useToday } from '../../hooks/useNow';
import { useRolls } from '../../hooks/useRecords';
import { markDetail } from '../../utils/attendance/rollEdits';
import { rollOn, rollsWithin } from '../../utils/attendance/rolls';
import { studentHistory } from '../../utils/attendance/studentHistory';
import { longDateLabel } from '../../utils/common/dateLabels';
import { fullName } from '../../utils/common/names';
import { courseTitle } from '../../utils/courses/courses';
import { studentAttendancePage } from '../../utils/documents/attendancePages';

/** The student's profile. Each section's items are { id, render }, so that one list can hold them all. */
export default function StudentScreen({ course, student, params, navigation: { navigate } }) {
    const { openSheet } = useOverlays();
    const editMark = useMarkEditor();
    const today = useToday();
    const rolls = useRolls(course.id);
    const [range, chooseRange] = useRange(params);
    const year = useMemo(() => studentHistory(rolls, student), [rolls, student]);
    const history = useMemo(
        () => (range.from || range.to ? studentHistory(rollsWithin(rolls, range), student) : year),
        [rolls, range, student, year],
    );
    const catchUp = useCatchUpSection(course, student);
    const {
        alerts,
        flag,
        sections: profile,
    } = useProfileSections(course, student, { shown: history.counts, year: year.counts });
    const ids = { courseId: course.id, studentId: student.id };

    const absences = {
        title: 'Absences and late arrivals',
        data: history.exceptions.map(({ date, mark }) => ({
            id: `mark ${date}`,
            render: () => (
                <Row
                    title={longDateLabel(date)}
                    subtitle={markDetail(mark) || 'No note'}
                    trailing={<StatusPill status={mark.status} />}
                    onPress={() => editMark(rollOn(rolls, date), student)}
                />
            ),
        })),
    };
    const sections = useFolded([absences, catchUp, ...profile]);

    const share = () =>
        openSheet(
            <MenuSheet
                title="Attendance report"
                subtitle={range.label}
                items={pageItems('the report', () =>
                    studentAttendancePage({ course, student, history, range, today }),
                )}
            />,
        );
    const actions = (
        <>
            <IconButton icon="printer" label="Attendance report" onPress={share} />
            <IconButton icon="edit" label="Edit student" onPress={() => navigate('StudentEdit', ids)} />
        </>
    );

    return (
        <Screen
            list
            title={fullName(student)}
            subtitle={courseTitle(course)}
            actions={actions}
            footer={<Button grow label="Add observation" onPress={() => navigate('Observation', ids)} />}
        >
            <CardList
                header={
                    <>
                        {alerts}
                        <StudentAttendance
                            history={history}
                            flag={flag}
                            range={range}
                            onChooseRange={chooseRange}
                        />
                    </>
                }
                sections={sections}
                renderItem={({ render }) => render()}
                rowsInView={10}
            />
        </Screen>
    );
}
