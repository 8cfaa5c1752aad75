import { StyleSheet } from 'react-native';
import { useOpen } from '../../hooks/useOpen';
import { timeLabel } from '../../utils/common/dateLabels';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { startOf } from '../../utils/lessons/classes';
import IconButton from '../common/IconButton';
import Pill from '../common/Pill';
import { Box } from '../common/primitives';
import Row from '../common/Row';
import RowLink from '../common/RowLink';
import RollPill from './RollPill';
import { useClassMenu } from './useClassMenu';

export default function ClassRow({ entry, roll, unsaved }) {
    const open = useOpen();
    const openMenu = useClassMenu(entry);
    const { course, date, slot, plan, noClass } = entry;
    const time = startOf(entry) && timeLabel(startOf(entry));

    if (!course || noClass) {
        return (
            <Row
                course={course ?? null}
                title={plan.topic}
                subtitle={dotted(time, course && courseTitle(course))}
                trailing={noClass && <Pill label="No class" />}
                onPress={() => open.lesson(plan)}
            />
        );
    }
    return (
        <Box>
            <Row
                course={course}
                title={courseTitle(course)}
                subtitle={dotted(time, slot?.label, plan?.topic ?? 'No lesson yet')}
                trailing={<RollPill roll={roll} unsaved={unsaved} />}
                action={
                    <IconButton
                        bare
                        icon="more"
                        label={`More for ${courseTitle(course)}`}
                        onPress={openMenu}
                    />
                }
                onPress={() => open.roll(course.id, date)}
            />
            {!plan && (
                <Box style={styles.plan}>
                    <RowLink
                        label="Plan it"
                        aria-label={`Plan it: ${courseTitle(course)}`}
                        onPress={() => open.newLesson(entry)}
                    />
                </Box>
            )}
        </Box>
    );
}

const styles = StyleSheet.create({
    plan: { zIndex: 1, alignSelf: 'flex-start', marginLeft: 18, marginTop: -18 },
});
