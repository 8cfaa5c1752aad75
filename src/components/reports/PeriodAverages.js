import { rateLabel } from '../../utils/attendance/rate';
import { courseTitle } from '../../utils/courses/courses';
import { averageLabel } from '../../utils/grades/averages';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';

/** Across courses each keeps its own line, since raw scores on different scales can't be averaged. */
export default function PeriodAverages({ reports, onCourse }) {
    if (onCourse) {
        const averagesOf = ({ periods, scale }) =>
            periods
                .filter(({ average }) => average !== undefined)
                .map(({ period, average }) => `${period.name}: ${averageLabel(average)} of ${scale?.max}`);
        return (
            <Section title="Averages and attendance">
                {reports.map((report) => (
                    <Row
                        key={report.course.id}
                        course={report.course}
                        title={courseTitle(report.course)}
                        subtitle={averagesOf(report).join('\n') || 'No averages yet'}
                        trailing={<Text tone="soft">{rateLabel(report.counts)}</Text>}
                        onPress={() => onCourse(report.course.id)}
                    />
                ))}
            </Section>
        );
    }
    const [{ periods }] = reports;
    return (
        <Section title="Average per period">
            {periods.length === 0 && <Row plain tone="soft" title="No grades yet" />}
            {periods.map(({ period, problem, average }) => (
                <Row
                    key={period.id}
                    plain
                    title={period.name}
                    subtitle={problem && `Weights: ${problem}`}
                    trailing={<Text variant="strong">{averageLabel(average)}</Text>}
                />
            ))}
        </Section>
    );
}
