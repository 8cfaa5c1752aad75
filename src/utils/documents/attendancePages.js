import { STATUSES } from '../../config/choices';
import { countsLabel, missedLabel, missedOf, rateLabel, shortRateLabel } from '../attendance/rate';
import { registerRows, statusLetter, withLetters } from '../attendance/register';
import { markDetail } from '../attendance/rollEdits';
import { pooledCounts, rollsWithin } from '../attendance/rolls';
import { fullDateLabel, monthLabel, shortWeekdayLabel, weekdayLetter } from '../common/dateLabels';
import { dayOfMonth, monthRange, weekdayOf } from '../common/dates';
import { fullName } from '../common/names';
import { countLabel, dotted } from '../common/text';
import { courseTitle } from '../courses/courses';
import { html, printable, table, typed } from './html';

const LEGEND = Object.entries(STATUSES)
    .map(([status, label]) => `${statusLetter(status)} ${label.toLowerCase()}`)
    .join(' · ');

export function monthRegisterPage({ course, rolls: allRolls, students, month, today }) {
    const rolls = rollsWithin(allRolls, monthRange(month));
    const days = rolls.map(
        ({ date }) => html`<th>${weekdayLetter(weekdayOf(date))}<br />${dayOfMonth(date)}</th>`,
    );
    const rows = withLetters(rolls, registerRows(rolls, students, today)).map(
        ({ student, counts, letters }) => {
            return html`<tr>
                <td>${typed(fullName(student))}</td>
                ${letters.map((letter) => html`<td class="${letter}">${letter}</td>`)}
                <td>${missedOf(counts)}</td>
                <td>${shortRateLabel(counts)}</td>
            </tr>`;
        },
    );
    return printable(
        `${courseTitle(course)}, ${monthLabel(month)}`,
        dotted(
            'Attendance register',
            countLabel(rolls.length, 'class', 'classes'),
            rateLabel(pooledCounts(rolls)),
        ),
        html`<table class="register">
                <thead>
                    <tr>
                        <th>Student</th>
                        ${days}
                        <th>Missed</th>
                        <th>Rate</th>
                    </tr>
                </thead>
                <tbody>
                    ${rows}
                </tbody>
            </table>
            <p class="soft">${LEGEND} · blank: not on that roll</p>`,
    );
}

export function studentAttendancePage({ course, student, history: { counts, exceptions }, range, today }) {
    const rows = exceptions.map(({ date, mark }) => [
        `${shortWeekdayLabel(weekdayOf(date))} ${fullDateLabel(date)}`,
        STATUSES[mark.status],
        typed(markDetail(mark)),
    ]);
    return printable(
        fullName(student),
        dotted('Attendance report', courseTitle(course), range.label, `printed ${fullDateLabel(today)}`),
        html`<h2>${rateLabel(counts)}</h2>
            <p>${missedLabel(counts)}.</p>
            <p>${countsLabel(counts)}</p>
            <h3>Absences and late arrivals</h3>
            ${rows.length > 0 ? table(['Date', 'Status', 'Note'], rows, [0, 1]) : html`<p>None.</p>`}
            <p class="soft">The rate counts late as attended, and leaves excused classes out.</p>`,
    );
}
