import { useNavigation } from '@react-navigation/native';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { useRecords } from '../../hooks/useRecords';
import { useGradebook } from '../../hooks/useReports';
import { hasLeft } from '../../utils/attendance/enrolment';
import { isBelowGoal } from '../../utils/attendance/rate';
import { fullDateLabel, longDateLabel } from '../../utils/common/dateLabels';
import { dateOf } from '../../utils/common/dates';
import { newestFirst } from '../../utils/common/lists';
import { dotted } from '../../utils/common/text';
import { keepsDailyLog } from '../../utils/courses/courses';
import { changeNoticed, logSummary, timelineOf } from '../../utils/dailyLog/dailyLog';
import { averageLabel, choosePage } from '../../utils/grades/averages';
import { gradeRisk, riskReasons } from '../../utils/reports/courseReport';
import Card from '../common/Card';
import Pill from '../common/Pill';
import Row from '../common/Row';

const AT_RISK = { label: 'At risk', tone: 'absent' };

/** The profile's averages, observations, daily log and notes, with the `alerts` above them and a `flag` for the rate. `counts` is { shown, year }. */
export function useProfileSections(course, student, counts) {
    const { navigate } = useNavigation();
    const open = useOpen();
    const today = useToday();
    const { scale, pages } = useGradebook(course.id);
    const isTheirs = ({ studentId }) => studentId === student.id;
    const observations = newestFirst(useRecords('observations', course.id).filter(isTheirs));
    const logs = useRecords('dailyLogs', course.id).filter((log) => keepsDailyLog(course) && isTheirs(log));

    // Risk goes by the whole year, as in the reports. It sits beside the rate only if the rate on show explains it.
    const rateExplains = isBelowGoal(counts.year) && isBelowGoal(counts.shown);
    const average = choosePage(pages, undefined, today)?.averageOf(student.id);
    const risk = rateExplains
        ? gradeRisk(average, scale)
        : riskReasons({ counts: counts.year, average, scale }).join('. ');
    const left = hasLeft(student, today) && { label: `Left ${fullDateLabel(student.leftOn)}` };
    const alerts = [
        risk && !left && { title: risk, ...AT_RISK },
        changeNoticed(logs) && {
            title: 'Sad, upset or not eating on the last three logged days',
            label: 'Change noticed',
            tone: 'late',
        },
    ].filter(Boolean);

    const averageRow = ({ period, problem, averageOf }) => (
        <Row
            title={period.name}
            subtitle={problem && `Weights: ${problem}`}
            trailing={
                <Pill
                    label={averageLabel(averageOf(student.id))}
                    tone={gradeRisk(averageOf(student.id), scale) ? 'absent' : 'soft'}
                />
            }
        />
    );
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
        flag: left || (rateExplains && AT_RISK),
        alerts: alerts.length > 0 && (
            <Card rows>
                {alerts.map(({ title, ...pill }) => (
                    <Row key={pill.label} plain title={title} trailing={<Pill {...pill} />} />
                ))}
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
