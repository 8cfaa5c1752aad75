import { useState } from 'react';
import { shareFile } from '../../services/sharing';
import { registerRows, registerTable } from '../../utils/attendance/register';
import { rollsWithin } from '../../utils/attendance/rolls';
import { monthLabel } from '../../utils/common/dateLabels';
import { monthOf } from '../../utils/common/dates';
import { courseTitle } from '../../utils/courses/courses';
import { monthRegisterPage } from '../../utils/documents/attendancePages';
import { toCsv } from '../../utils/documents/csv';
import Chips from '../fields/Chips';
import MenuSheet from '../sheets/MenuSheet';
import { pageItems } from '../sheets/pageItems';

export default function ShareRegisterSheet({ course, rolls, students, range, shownMonth, today }) {
    const months = [...new Set(rolls.map(({ date }) => monthOf(date)))];
    const [month, setMonth] = useState(months.includes(shownMonth) ? shownMonth : months.at(-1));

    function shareCsv() {
        const inRange = rollsWithin(rolls, range);
        return shareFile(
            `${courseTitle(course)} attendance`,
            'csv',
            toCsv(registerTable(inRange, registerRows(inRange, students, today))),
        );
    }

    const items = [
        { icon: 'table', label: 'Share as CSV', detail: range.label, onPress: shareCsv },
        ...pageItems(monthLabel(month), () => monthRegisterPage({ course, rolls, students, month, today })),
    ];
    return (
        <MenuSheet title="Share the register" items={items}>
            {months.length > 1 && (
                <Chips
                    label="Month to print"
                    options={months.map((each) => [each, monthLabel(each)])}
                    value={month}
                    onChange={setMonth}
                />
            )}
        </MenuSheet>
    );
}
