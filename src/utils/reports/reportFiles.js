import { STATUSES } from '../../config/choices';
import { rateLabel, rateOf } from '../attendance/rate';
import { fullDateLabel } from '../common/dateLabels';
import { fullName } from '../common/names';
import { countLabel } from '../common/text';
import { courseTitle } from '../courses/courses';
import { textList } from '../documents/plainText';
import { averageLabel } from '../grades/averages';
import { gradeDistribution } from './courseReport';

export const reportTable = (reports) => [
    [
        'Course',
        'Last name',
        'First name',
        ...Object.values(STATUSES),
        'Attendance (%)',
        'Period',
        'Average',
        'Scale minimum',
        'Scale maximum',
        'Pass mark',
        'At risk',
    ],
    ...reports.flatMap(({ course, period, scale, rows }) =>
        rows.map(({ student, counts, average, reasons }) => [
            courseTitle(course),
            student.lastName,
            student.firstName,
            ...Object.keys(STATUSES).map((status) => counts[status]),
            rateOf(counts),
            period?.name,
            average,
            scale?.min,
            scale?.max,
            scale?.passMark,
            reasons.join('. '),
        ]),
    ),
];

function courseText(report) {
    const { course, rows, classes, counts, periods, period, average, atRisk, topics } = report;
    const bands = average === undefined ? [] : gradeDistribution([report]).bands;
    return [
        `${courseTitle(course)}\n${countLabel(rows.length, 'student')}. Attendance ${rateLabel(counts)} over ${countLabel(classes, 'class', 'classes')}.`,
        ...textList(
            'Average per period',
            periods.map((each) => `${each.period.name}: ${averageLabel(each.average)}`),
        ),
        ...textList(
            `Grade distribution, ${period?.name}`,
            bands.map(({ label, count }) => `${label}: ${count}`),
        ),
        ...textList(
            'Students at risk',
            atRisk.map(({ student, reasons }) => `${fullName(student)}: ${reasons.join('. ')}`),
        ),
        ...textList(
            'Topics to reinforce',
            topics.map(({ name, reason }) => `${name}: ${reason}`),
        ),
    ];
}

export const reportText = (reports, today) =>
    [`Bellbook report, ${fullDateLabel(today)}`, ...reports.flatMap(courseText)].join('\n\n');
