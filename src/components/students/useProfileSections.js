import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { useRecords } from '../../hooks/useRecords';
import { useGradebook } from '../../hooks/useReports';
import { hasLeft } from '../../utils/attendance/enrolment';
import { isBelowGoal } from '../../utils/attendance/rate';
import { fullDateLabel, longDateLabel } from '../../utils/common/dateLabels';
import { dateOf } from '../../utils/common/dates';
import { dotted } from '../../utils/common/text';
import { keepsDailyLog } from '../../utils/courses/courses';
import { changeNoticed, logSummary, timelineOf } from '../../utils/dailyLog/dailyLog';
import { averageLabel, choosePage } from '../../utils/grades/averages';
import { gradeRisk } from '../../utils/reports/courseReport';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';

/** The profile's averages, observations, daily log and notes, with the `alert` and `flags` above them. */
export function useProfileSections(course, student, counts) {
    const { navigate } = useNavigation();
    const open = useOpen();
    const today = useToday();
    const { scale, pages } = useGradebook(course.id);
    const isTheirs = ({ studentId }) => studentId === student.id;
    const observations = useRecords('observations', course.id)
        .filter(isTheirs)
        .sort((a, b) => b.createdAt - a.createdAt);
    const logs = useRecords('dailyLogs', course.id).filter((log) => keepsDailyLog(course) && isTheirs(log));

    const reason = gradeRisk(choosePage(pages, undefined, today)?.averageOf(student.id), scale);
    const flags = hasLeft(student, today)
        ? [{ label: `Left ${fullDateLabel(student.leftOn)}`, tone: 'soft' }]
        : [(reason || isBelowGoal(counts)) && { label: 'At risk', tone: 'absent', reason }];

    const averageRow = ({ period, problem, averageOf }) => {
        const average = averageOf(student.id);
        return (
            <Row
                title={period.name}
                subtitle={problem && `Weights: ${problem}`}
                trailing={
                    <Pill
                        label={averageLabel(average)}
                        tone={gradeRisk(average, scale) ? 'absent' : 'soft'}
                    />
                }
            />
        );
    };
    const observationRow = ({ id, text, createdAt, aiAssisted }) => (
        <Row
            plain
            title={text}
            subtitle={dotted(fullDateLabel(dateOf(createdAt)), aiAssisted && 'Drafted with AI')}
            onPress={() =>
                navigate('Observation', { courseId: course.id, studentId: student.id, observationId: id })
            }
        />
    );
    const logRow = ({ log, inRun }) => (
        <Row
            title={longDateLabel(log.date)}
            subtitle={`${logSummary(log)}\n${log.notes}`.trim()}
            trailing={inRun && <Pill tone="late" label="Concern" />}
            onPress={() => open.dailyLog(student, log.date)}
        />
    );
    const about = [student.birthDate && `Born ${fullDateLabel(student.birthDate)}`, student.notes].filter(
        Boolean,
    );

    const section = (title, items, renderRow) => ({
        title,
        data: items.map((item, index) => ({ id: `${title} ${index}`, render: () => renderRow(item) })),
    });
    return {
        flags: flags.filter(Boolean),
        alert: changeNoticed(logs) && (
            <Card rows>
                <Row
                    plain
                    title="Sad, upset or not eating on the last three logged days"
                    trailing={<Pill tone="late" label="Change noticed" />}
                />
            </Card>
        ),
        sections: [
            section('Averages', pages, averageRow),
            section('Observations', observations, observationRow),
            section('Daily log', timelineOf(logs), logRow),
            section('About', about, (text) => <Row plain title={text} />),
        ],
    };
}
