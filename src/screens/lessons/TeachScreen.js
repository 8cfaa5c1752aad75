import { useKeepAwake } from 'expo-keep-awake';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import IconButton from '../../components/common/IconButton';
import MissingScreen from '../../components/common/MissingScreen';
import Pill from '../../components/common/Pill';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import SegmentBar from '../../components/common/SegmentBar';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import Countdown from '../../components/lessons/Countdown';
import MarkTaughtSheet from '../../components/lessons/MarkTaughtSheet';
import { useOverlays } from '../../context/OverlayContext';
import { useLessonTimer } from '../../hooks/useLessonTimer';
import { useToday } from '../../hooks/useNow';
import { useOpen } from '../../hooks/useOpen';
import { useSchedule } from '../../hooks/useRecords';
import { timeLabel } from '../../utils/common/dateLabels';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { plannedSlot } from '../../utils/lessons/subjects';

function Teaching({ course, plan, slot, navigation }) {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const { openSheet } = useOverlays();
    const open = useOpen();
    const today = useToday();
    const { timer, goTo, togglePause, stop } = useLessonTimer(plan, today);

    const steps = plan.activities.map((activity, index) => ({ ...activity, index }));
    const current = steps[timer.step] ?? steps.at(-1);
    const [earlier, coming] = [steps.slice(0, current?.index), steps.slice(current?.index + 1)];

    function finish() {
        stop();
        navigation.goBack();
    }

    const markTaught = () =>
        openSheet(<MarkTaughtSheet plan={plan} firstUnfinished={coming[0]?.index} onDone={finish} />);
    const stepList = (title, listed) =>
        listed.length > 0 && (
            <Section title={title}>
                {listed.map(({ index, minutes, ...words }) => (
                    <Row
                        key={index}
                        title={words.title}
                        subtitle={words.description}
                        trailing={<Pill label={`${minutes} min`} />}
                        onPress={() => goTo(index)}
                    />
                ))}
            </Section>
        );
    const toneOf = ({ index }) =>
        (index === current.index && 'primary') || (index < current.index ? 'present' : 'well');
    const footer = (
        <>
            {current && (
                <Button
                    variant="tint"
                    icon={timer.pausedAt ? 'play' : 'pause'}
                    beside
                    label={timer.pausedAt ? 'Resume' : 'Pause'}
                    onPress={togglePause}
                />
            )}
            {coming.length > 0 ? (
                <Button grow label="Next activity" onPress={() => goTo(coming[0].index)} />
            ) : (
                <Button grow label="Mark taught" onPress={markTaught} />
            )}
        </>
    );

    return (
        <Screen
            title={plan.topic}
            subtitle={dotted(course && courseTitle(course), slot && `ends ${timeLabel(slot.end)}`)}
            actions={
                course && (
                    <IconButton
                        icon="tasks"
                        label="Take attendance"
                        onPress={() => open.roll(course.id, today)}
                    />
                )
            }
            footer={footer}
        >
            {current ? (
                <>
                    <SegmentBar
                        segments={steps.map((step) => ({ size: step.minutes, tone: toneOf(step) }))}
                    />
                    <Card>
                        <Text
                            variant="label"
                            tone="soft"
                        >{`Activity ${current.index + 1} of ${steps.length} · ${current.minutes} min`}</Text>
                        <Text variant="title" aria-live="polite">
                            {current.title}
                        </Text>
                        <Stack row wrap>
                            <Countdown timer={timer} minutes={current.minutes} />
                            <IconButton
                                bare
                                icon="undo"
                                label="Restart this activity"
                                onPress={() => goTo(current.index)}
                            />
                        </Stack>
                        <Text variant="large">{current.description}</Text>
                    </Card>
                </>
            ) : (
                <EmptyState
                    icon="book"
                    title="No activities to step through"
                    message="Add some to the lesson, or just mark it taught."
                />
            )}
            {stepList('Next', coming)}
            {plan.homework && (
                <Section padded title="Homework">
                    <Text variant="large">{plan.homework}</Text>
                </Section>
            )}
            {stepList('Done', earlier)}
            {coming.length > 0 && <Button variant="link" label="Mark taught" onPress={markTaught} />}
        </Screen>
    );
}

export default function TeachScreen({ course, params, navigation }) {
    const schedule = useSchedule(course?.id);
    const plan = schedule.plans.find(({ id }) => id === params.planId);
    if (!plan) return <MissingScreen what="lesson" />;
    return (
        <Teaching
            key={plan.id}
            course={course}
            plan={plan}
            slot={plannedSlot(schedule, plan)}
            navigation={navigation}
        />
    );
}
