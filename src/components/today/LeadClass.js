import { Suspense } from 'react';
import { themedStyles } from '../../context/ThemeContext';
import { useOpen } from '../../hooks/useOpen';
import { useRolls } from '../../hooks/useRecords';
import { RADIUS, SPACE, TOUCH } from '../../theme/theme';
import { currentStudents } from '../../utils/attendance/enrolment';
import { countLabel, dotted } from '../../utils/common/text';
import { courseTitle, tracksCatchUp } from '../../utils/courses/courses';
import { lessonBefore, missedSentence, whoMissed } from '../../utils/lessons/catchUp';
import { thingsToBring } from '../../utils/lessons/resources';
import { slotTimesLabel } from '../../utils/timetable/classTimes';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import { Box } from '../common/primitives';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import RollPill from './RollPill';
import { useClassMenu } from './useClassMenu';

function LastLessonAbsences({ plan, students, today }) {
    const styles = useStyles();
    const open = useOpen();
    const rolls = useRolls(plan.courseId, { from: plan.date, to: plan.date });
    const behind = whoMissed(plan, rolls, students, today).filter(({ caughtUp }) => !caughtUp);
    return (
        behind.length > 0 && (
            <Touchable style={styles.absences} onPress={() => open.lesson(plan)}>
                <Text variant="small" tone="soft">
                    {missedSentence(
                        plan,
                        behind.map(({ student }) => student),
                    )}
                </Text>
            </Touchable>
        )
    );
}

export default function LeadClass({ entry, when, schedule, students, roll, unsaved }) {
    const styles = useStyles();
    const open = useOpen();
    const openMenu = useClassMenu(entry);
    const { course, date, slot, plan } = entry;
    const lastLesson = lessonBefore(schedule, entry);
    const bring = plan ? thingsToBring(plan) : [];

    return (
        <Card>
            <Stack row top gap="none" style={styles.heading}>
                <Stack row wrap fill gap="sm">
                    <Touchable style={styles.titles} onPress={() => open.course(course.id)}>
                        <Text variant="label" tone="primary">
                            {dotted(when, slot && slotTimesLabel(slot))}
                        </Text>
                        <Text variant="heading">{courseTitle(course)}</Text>
                        <Text variant="small" tone="soft">
                            {dotted(
                                slot?.label,
                                countLabel(currentStudents(students, date).length, 'student'),
                            )}
                        </Text>
                    </Touchable>
                    {(roll || unsaved) && <RollPill roll={roll} unsaved={unsaved} />}
                </Stack>
                <IconButton bare icon="more" label={`More for ${courseTitle(course)}`} onPress={openMenu} />
            </Stack>
            <Box style={styles.lesson}>
                {plan ? (
                    <Row
                        icon="book"
                        title={plan.topic}
                        subtitle={bring.length > 0 && `Bring: ${bring.join(', ')}`}
                        trailing={<Icon name="forward" />}
                        onPress={() => open.lesson(plan)}
                    />
                ) : (
                    <Row
                        plain
                        icon="book"
                        title="No lesson yet"
                        trailing={
                            <Text variant="strong" tone="primary">
                                Plan it
                            </Text>
                        }
                        onPress={() => open.newLesson(entry)}
                    />
                )}
            </Box>
            {lastLesson && tracksCatchUp(course) && (
                <Suspense>
                    <LastLessonAbsences plan={lastLesson} students={students} today={date} />
                </Suspense>
            )}
            <Stack row wrap gap="sm">
                <Button
                    grow
                    label={
                        (students.length === 0 && 'Add students') ||
                        (roll ? 'Edit attendance' : 'Take attendance')
                    }
                    variant={roll && !unsaved ? 'tint' : 'primary'}
                    onPress={() => open.roll(course.id, date)}
                />
                {plan && !plan.taught && (
                    <Button
                        beside
                        label="Teach"
                        icon="play"
                        variant={roll && !unsaved ? 'primary' : 'tint'}
                        onPress={() => open.teach(plan)}
                    />
                )}
            </Stack>
        </Card>
    );
}

const useStyles = themedStyles((colors) => ({
    absences: { minHeight: TOUCH, marginVertical: -SPACE.md, paddingVertical: SPACE.md },
    heading: { marginRight: -14 },
    titles: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH },
    lesson: { backgroundColor: colors.page, borderRadius: RADIUS.md, paddingVertical: SPACE.xs },
}));
