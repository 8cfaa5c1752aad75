import { useOverlays } from '../../context/OverlayContext';
import { useToday } from '../../hooks/useNow';
import { shareFile } from '../../services/sharing';
import { courseTitle } from '../../utils/courses/courses';
import { toCsv } from '../../utils/documents/csv';
import { reportTable, reportText } from '../../utils/reports/reportFiles';
import MenuSheet from '../sheets/MenuSheet';

export function useReportExport(reports) {
    const { openSheet } = useOverlays();
    const today = useToday();
    const title = `${reports.length === 1 ? courseTitle(reports[0].course) : 'All courses'} report`;
    const items = [
        {
            icon: 'file',
            label: 'Share as text',
            onPress: () => shareFile(title, 'txt', reportText(reports, today)),
        },
        {
            icon: 'table',
            label: 'Share as CSV',
            detail: 'One row for each student',
            onPress: () => shareFile(title, 'csv', toCsv(reportTable(reports))),
        },
    ];
    return () => openSheet(<MenuSheet title="Export the report" items={items} />);
}
