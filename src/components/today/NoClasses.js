import { useNavigation } from '@react-navigation/native';
import { useActiveCourses } from '../../hooks/useRecords';
import { relativeDateLabel, timeLabel } from '../../utils/common/dateLabels';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { dayOffOn, nextClassAfter } from '../../utils/timetable/meetings';
import Button from '../common/Button';
import Card from '../common/Card';
import Stack from '../common/Stack';
import Text from '../common/Text';

export default function NoClasses({ daysOff, today }) {
    const { navigate } = useNavigation();
    const next = nextClassAfter(useActiveCourses(), daysOff, today);
    const dayOff = dayOffOn(daysOff, today);
    return (
        <Card>
            <Stack gap="xs">
                {dayOff && (
                    <Text variant="label" tone="primary">
                        {dayOff.label || 'Day off'}
                    </Text>
                )}
                <Text variant="heading">No classes today</Text>
                <Text tone="soft">
                    {next
                        ? `Next: ${dotted(courseTitle(next.course), relativeDateLabel(next.date, today), timeLabel(next.slot.start))}`
                        : 'No more classes are timetabled.'}
                </Text>
            </Stack>
            {next && (
                <Button
                    label="Plan ahead"
                    variant="tint"
                    onPress={() => navigate('Planner', { date: next.date })}
                />
            )}
        </Card>
    );
}
