import { StyleSheet } from 'react-native';
import { fitToDuration } from '../../../functions/common/fitMinutes';
import { SPACE, TOUCH } from '../../theme/theme';
import { minutesLabel, plannedMinutes } from '../../utils/lessons/planCheck';
import Button from '../common/Button';
import { Box } from '../common/primitives';
import SegmentBar from '../common/SegmentBar';
import Stack from '../common/Stack';
import Text from '../common/Text';

export default function MinutesBar({ activities, duration, onChange }) {
    const planned = plannedMinutes(activities);
    const inTime = activities.map(({ minutes }, index) => ({
        tone: 'primary',
        size: Math.min(minutes || 0, duration - plannedMinutes(activities.slice(0, index))),
    }));
    const canFit = planned !== duration && Number.isInteger(duration) && activities.length <= duration;
    return (
        <Box style={styles.bar}>
            <SegmentBar
                segments={[
                    ...inTime,
                    { tone: planned > duration ? 'late' : 'well', size: Math.abs(planned - duration) },
                ]}
            />
            <Stack row wrap gap="none" style={styles.words}>
                <Text variant="small" tone={planned > duration ? 'late' : 'soft'}>
                    {minutesLabel(activities, duration)}
                </Text>
                {canFit && (
                    <Button
                        variant="link"
                        label="Fit to duration"
                        onPress={() => onChange(fitToDuration(activities, duration))}
                    />
                )}
            </Stack>
        </Box>
    );
}

const styles = StyleSheet.create({
    bar: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
    words: { justifyContent: 'space-between', minHeight: TOUCH },
});
