import { useOpen } from '../../hooks/useOpen';
import { timeLabel } from '../../utils/common/dateLabels';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { isStranded, startOf } from '../../utils/lessons/classes';
import Row from '../common/Row';
import Text from '../common/Text';
import LessonRow from './LessonRow';

export default function WeekClass({ entry, onMenu }) {
    const open = useOpen();
    const { course, slot, plan, dayOff } = entry;
    if (dayOff)
        return (
            <Row
                plain
                tone="soft"
                icon="calendarOff"
                title={dotted(dayOff.label || 'Day off', course && courseTitle(course))}
                onPress={open.daysOff}
            />
        );

    const detail = dotted(
        startOf(entry) && timeLabel(startOf(entry)),
        course && courseTitle(course),
        slot?.label,
    );
    if (plan)
        return (
            <LessonRow
                plan={plan}
                course={course}
                detail={detail}
                stranded={isStranded(entry)}
                onMenu={onMenu}
            />
        );
    return (
        <Row
            plain
            tone="soft"
            course={course}
            title="No lesson yet"
            subtitle={detail}
            trailing={
                <Text variant="strong" tone="primary">
                    Plan it
                </Text>
            }
            onPress={() => open.newLesson(entry)}
        />
    );
}
