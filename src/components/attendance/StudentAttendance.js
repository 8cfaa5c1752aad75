import {
    countsLabel,
    GOAL_PERCENT,
    isBelowGoal,
    missedLabel,
    missedOf,
    rateLabel,
    rateOf,
    recoveryLabel,
} from '../../utils/attendance/rate';
import { shortWeekdayLabel, weekdayLabel } from '../../utils/common/dateLabels';
import { countLabel } from '../../utils/common/text';
import BarChart from '../common/BarChart';
import Card from '../common/Card';
import Pill from '../common/Pill';
import SegmentBar from '../common/SegmentBar';
import Stack from '../common/Stack';
import Text from '../common/Text';
import RangeButton from './RangeButton';

export default function StudentAttendance({
    history: { counts, weekdays, pattern, run },
    flag,
    range,
    onChooseRange,
}) {
    const sentences = [
        missedLabel(counts),
        isBelowGoal(counts) && recoveryLabel(counts),
        run > 0 && `Away for the last ${run === 1 ? 'class' : `${run} classes`}`,
    ];
    return (
        <>
            <Card>
                <RangeButton label={`Attendance · ${range.label}`} onPress={onChooseRange} />
                <Stack gap="none">
                    <Stack row wrap gap="sm">
                        <Text variant="figure" style={{ flexGrow: 1 }}>
                            {rateLabel(counts)}
                        </Text>
                        {flag && <Pill {...flag} />}
                    </Stack>
                    {sentences.filter(Boolean).map((sentence) => (
                        <Text key={sentence} variant="small" tone="soft">
                            {sentence}
                        </Text>
                    ))}
                </Stack>
                {rateOf(counts) !== undefined && (
                    <>
                        <SegmentBar
                            segments={['present', 'late', 'absent'].map((tone) => ({
                                tone,
                                size: counts[tone],
                            }))}
                            markAt={GOAL_PERCENT}
                        />
                        <Text variant="small" tone="soft">
                            {countsLabel(counts)}
                        </Text>
                    </>
                )}
            </Card>
            {weekdays.length > 1 && missedOf(counts) > 1 && (
                <Card>
                    <Stack gap="none">
                        <Text variant="strong">
                            {pattern
                                ? `Mostly away on a ${weekdayLabel(pattern.weekday)}`
                                : 'Absences by weekday'}
                        </Text>
                        <Text variant="small" tone="soft">
                            {pattern
                                ? `${pattern.away} of ${countLabel(missedOf(counts), 'absence')}`
                                : 'No day stands out'}
                        </Text>
                    </Stack>
                    <BarChart
                        bars={weekdays.map((day) => ({
                            label: shortWeekdayLabel(day.weekday),
                            count: day.away,
                            tone: day === pattern ? 'absent' : undefined,
                        }))}
                    />
                </Card>
            )}
        </>
    );
}
