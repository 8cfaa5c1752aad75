import { useHasPainted } from '../../hooks/useHasPainted';
import { useOpen } from '../../hooks/useOpen';
import { addCounts, rateLabel } from '../../utils/attendance/rate';
import { sumOf } from '../../utils/common/lists';
import { fullName } from '../../utils/common/names';
import { countLabel, dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { gradeDistribution } from '../../utils/reports/courseReport';
import BarChart from '../common/BarChart';
import Card from '../common/Card';
import Row from '../common/Row';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { useFolded } from '../common/useFolded';
import PeriodSwitch from '../grades/PeriodSwitch';
import Insights from './Insights';
import PeriodAverages from './PeriodAverages';

/** One course's report or, with `onCourse` to choose among them, all courses'. */
export default function ReportView({ reports, onCourse, onPeriod }) {
    const open = useOpen();
    const painted = useHasPainted();
    const only = onCourse ? undefined : reports[0];
    const { bands, oneScale } = gradeDistribution(reports);
    const within = (course, text) => dotted(!only && courseTitle(course), text);

    const atRisk = reports.flatMap(({ course, atRisk: rows }) =>
        rows.map(({ student, reasons }) => ({
            id: student.id,
            render: () => (
                <Row
                    title={fullName(student)}
                    subtitle={within(course, reasons.join('. '))}
                    onPress={() => open.student(student)}
                />
            ),
        })),
    );
    const topics = reports.flatMap(({ course, topics: rows }) =>
        rows.map(({ id, planId, name, reason }) => ({
            id,
            render: () => (
                <Row
                    title={name}
                    subtitle={within(course, reason)}
                    onPress={() =>
                        planId ? open.lesson({ id, courseId: course.id }) : open.course(course.id, 'Grades')
                    }
                />
            ),
        })),
    );
    const lists = useFolded(
        [
            { title: 'Students at risk', none: 'Nobody is at risk', data: atRisk },
            { title: 'Topics to reinforce', none: 'Nothing stands out', data: topics },
        ],
        3,
    );

    return (
        <>
            <Card>
                <Stack gap="none">
                    <Text variant="figure">{rateLabel(addCounts(reports.map(({ counts }) => counts)))}</Text>
                    <Text variant="small" tone="soft">
                        {dotted(
                            `Attendance over ${countLabel(
                                sumOf(reports, ({ classes }) => classes),
                                'class',
                                'classes',
                            )}`,
                            `${atRisk.length} at risk`,
                        )}
                    </Text>
                </Stack>
            </Card>
            <Insights key={`${only?.course.id} ${only?.period?.id}`} reports={reports} />
            <PeriodAverages reports={reports} onCourse={onCourse} />
            {only && (
                <PeriodSwitch
                    periods={only.periods.map(({ period }) => period)}
                    value={only.period?.id}
                    onChange={onPeriod}
                />
            )}
            {bands.some(({ count }) => count > 0) && (
                <Section padded title="Grade distribution">
                    <BarChart bars={bands.map((band) => ({ ...band, tone: 'primary' }))} />
                    <Text variant="small" tone="soft">
                        {oneScale
                            ? 'Students by their period average'
                            : 'Students by their period average, as a share of their course’s scale'}
                    </Text>
                </Section>
            )}
            {painted &&
                lists.map(({ title, none, data }) => (
                    <Section key={title} title={title}>
                        {data.length === 0 && <Row plain tone="soft" title={none} />}
                        {data.map(({ id, render }) => (
                            <Stack key={id}>{render()}</Stack>
                        ))}
                    </Section>
                ))}
        </>
    );
}
