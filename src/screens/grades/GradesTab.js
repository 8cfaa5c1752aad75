import { useMemo, useState } from 'react';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ErrorNotice from '../../components/common/ErrorNotice';
import Notice from '../../components/common/Notice';
import PageWidth from '../../components/common/PageWidth';
import ScreenBody from '../../components/common/ScreenBody';
import AssessmentSheet from '../../components/grades/AssessmentSheet';
import GradeGrid from '../../components/grades/GradeGrid';
import PeriodSwitch from '../../components/grades/PeriodSwitch';
import NoStudents from '../../components/students/NoStudents';
import { useNameSearch } from '../../components/students/useNameSearch';
import { useOpenCourse } from '../../context/CourseContext';
import { useOverlays } from '../../context/OverlayContext';
import { useHeaderPress } from '../../hooks/useHeaderPress';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useToday } from '../../hooks/useNow';
import { useStudents } from '../../hooks/useRecords';
import { useGradebook } from '../../hooks/useReports';
import { hasLeft } from '../../utils/attendance/enrolment';
import { choosePage } from '../../utils/grades/averages';

export default function GradesTab({ navigation }) {
    const course = useOpenCourse();
    const { openSheet } = useOverlays();
    const today = useToday();
    // The keyboard takes half of a phone, so the grid gets the rest.
    const typing = useKeyboardHeight() > 0;
    const everyone = useStudents(course.id);
    const { scale, pages } = useGradebook(course.id);
    const [periodId, setPeriodId] = useState();
    const [rejections, setRejections] = useState({});
    const noteRejection = (cell, message) =>
        setRejections((all) => (all[cell] === message ? all : { ...all, [cell]: message }));
    const page = choosePage(pages, periodId, today);
    const students = useMemo(
        () =>
            everyone.filter(
                (student) =>
                    !hasLeft(student, today) ||
                    page?.assessments.some(({ id }) => page.scoreOf(id, student.id) !== undefined),
            ),
        [everyone, page, today],
    );

    const { box, query, matches } = useNameSearch(students);

    const openSetup = () => navigation.navigate('Evaluation', { courseId: course.id });
    const editAssessment = (assessment) =>
        openSheet(<AssessmentSheet page={page} assessment={assessment} today={today} />);
    useHeaderPress(openSetup);

    if (!page || !scale) {
        return (
            <ScreenBody>
                <EmptyState
                    icon="table"
                    title="Set up your gradebook"
                    message="Choose your scale, periods and weights. You start from a ready setup, or another course’s."
                >
                    <Button label="Set up evaluation" onPress={openSetup} />
                </EmptyState>
            </ScreenBody>
        );
    }
    const hasGrid = students.length > 0 && page.assessments.length > 0;
    const content = (
        <>
            {!typing && (
                <PeriodSwitch
                    periods={pages.map(({ period }) => period)}
                    value={page.period.id}
                    onChange={setPeriodId}
                />
            )}
            {page.problem && (
                <Notice
                    tone="late"
                    message={`Category weights: ${page.problem}`}
                    actions={[{ label: 'Fix the weights', onPress: openSetup }]}
                />
            )}
            {students.length === 0 && <NoStudents course={course} />}
            {students.length > 0 && !hasGrid && (
                <EmptyState
                    icon="table"
                    title={`No assessments in ${page.period.name}`}
                    message="Add a test or a piece of homework, then type its scores."
                />
            )}
            {hasGrid && box}
            {hasGrid && (
                <GradeGrid
                    key={`${page.period.id} ${query}`}
                    page={page}
                    scale={scale}
                    students={students}
                    matches={matches}
                    onEditAssessment={editAssessment}
                    onRejection={noteRejection}
                />
            )}
            <ErrorNotice
                message={[...new Set(Object.values(rejections))].filter(Boolean).slice(-2).join('\n')}
                actions={[{ label: 'Dismiss', onPress: () => setRejections({}) }]}
            />
        </>
    );
    return (
        <ScreenBody
            list={hasGrid}
            footer={
                !typing && (
                    <Button
                        grow
                        icon="plus"
                        label="Add assessment"
                        disabled={page.categories.length === 0}
                        onPress={editAssessment}
                    />
                )
            }
        >
            {hasGrid ? <PageWidth fill>{content}</PageWidth> : content}
        </ScreenBody>
    );
}
