import { useState } from 'react';
import ScreenBody from '../../components/common/ScreenBody';
import ReportView from '../../components/reports/ReportView';
import { useReportExport } from '../../components/reports/useReportExport';
import { useOpenCourse } from '../../context/CourseContext';
import { useHeaderPress } from '../../hooks/useHeaderPress';
import { useReports } from '../../hooks/useReports';

export default function AnalysisTab() {
    const [periodId, setPeriodId] = useState();
    const reports = useReports([useOpenCourse()], periodId);
    useHeaderPress(useReportExport(reports));
    return (
        <ScreenBody>
            <ReportView reports={reports} onPeriod={setPeriodId} />
        </ScreenBody>
    );
}
