import { useState } from 'react';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import CourseField from '../../components/fields/CourseField';
import ReportView from '../../components/reports/ReportView';
import { useReportExport } from '../../components/reports/useReportExport';
import { useActiveCourses, useCourse, useCourses } from '../../hooks/useRecords';
import { useReports } from '../../hooks/useReports';

export default function ReportsScreen({ navigation }) {
    const [courseId, setCourseId] = useState();
    const [periodId, setPeriodId] = useState();
    const course = useCourse(courseId);
    const courses = useCourses();
    const active = useActiveCourses();
    const reports = useReports(course ? [course] : active, course && periodId);
    const exportReport = useReportExport(reports);

    return (
        <Screen
            large
            title="Reports"
            actions={
                reports.length > 0 && (
                    <IconButton icon="share" label="Export the report" onPress={exportReport} />
                )
            }
        >
            {courses.length > 0 && (
                <CourseField
                    unlabelled
                    none="All courses"
                    courses={courses}
                    value={courseId}
                    onChange={setCourseId}
                />
            )}
            {reports.length > 0 ? (
                <ReportView reports={reports} onCourse={!course && setCourseId} onPeriod={setPeriodId} />
            ) : (
                <EmptyState
                    icon="chart"
                    title="Nothing to report yet"
                    message="Attendance and grades from all your courses come together here."
                >
                    <Button label="Create a course" onPress={() => navigation.navigate('CourseEdit')} />
                </EmptyState>
            )}
        </Screen>
    );
}
