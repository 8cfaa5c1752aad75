import * as Speech from 'expo-speech';
import { useEffect, useState } from 'react';
import Card from '../../components/common/Card';
import IconButton from '../../components/common/IconButton';
import Progress from '../../components/common/Progress';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Section from '../../components/common/Section';
import Stack from '../../components/common/Stack';
import Text from '../../components/common/Text';
import SearchField from '../../components/fields/SearchField';
import RecordButton from '../../components/voice/RecordButton';
import { LIMITS } from '../../config/limits';
import { useOverlays } from '../../context/OverlayContext';
import { useAssistant } from '../../hooks/useAssistant';
import { useToday } from '../../hooks/useNow';
import { useActiveCourses, useRecords } from '../../hooks/useRecords';
import { useReports } from '../../hooks/useReports';
import { voiceCall } from '../../utils/assistant/requests';
import { routeFor } from '../../utils/assistant/voiceRoutes';
import { courseTitle } from '../../utils/courses/courses';
import { lengthProblem } from '../../utils/records/fields';
import { openTasks } from '../../utils/tasks/tasks';

const examplesFor = (course) => [
    ...(course
        ? [`Open attendance for ${courseTitle(course)}`, `How is ${courseTitle(course)} doing?`]
        : ['Open the planner']),
    'Summarize my pending tasks',
];

export default function VoiceScreen({ navigation }) {
    const { toast } = useOverlays();
    const assistant = useAssistant();
    const today = useToday();
    const courses = useActiveCourses();
    const reports = useReports(courses);
    const tasks = openTasks(useRecords('tasks'));
    const [typed, setTyped] = useState('');
    const [answer, setAnswer] = useState();
    const tooLong = lengthProblem(typed, LIMITS.line);

    // A reply that is still being read stops when she leaves. One that opens a screen is left to finish.
    useEffect(() => navigation.addListener('beforeRemove', () => Speech.stop()), [navigation]);

    function respond(next) {
        const course = courses[next.course];
        const route = next.intent === 'open' && routeFor(next.screen, course, today);
        const reply = route === undefined ? `${courseTitle(course)} has no daily log.` : next.reply;
        if (route) {
            toast(reply);
            navigation[route[0] === 'Tabs' ? 'popTo' : 'replace'](...route);
        } else {
            Speech.stop();
            setAnswer({ transcript: answer?.transcript, ...next, reply });
        }
        Speech.speak(reply, { language: 'en' });
    }

    async function send(command) {
        const reply = await assistant.ask((scrub) => voiceCall({ ...command, reports, tasks, today }, scrub));
        if (!reply) return;
        setTyped((now) => (now === command.transcript ? '' : now));
        respond(reply);
    }

    const sendTyped = () => typed.trim() && !tooLong && send({ transcript: typed });
    const footer = (
        <Stack fill gap="sm">
            <Stack row gap="sm">
                <Stack fill>
                    <SearchField
                        label="Or type a request"
                        inputMode="text"
                        enterKeyHint="send"
                        value={typed}
                        onChange={setTyped}
                        onSubmitEditing={sendTyped}
                    />
                </Stack>
                <IconButton
                    icon="send"
                    label="Send"
                    disabled={!typed.trim() || !assistant.online}
                    onPress={sendTyped}
                />
            </Stack>
            <RecordButton
                disabled={!assistant.online || Boolean(assistant.busy)}
                onStart={Speech.stop}
                onRecorded={(audio) => send({ audio })}
            />
        </Stack>
    );

    return (
        <Screen title="Voice" footer={footer} error={tooLong || assistant.error}>
            <Text variant="small" tone="soft">
                A recording goes to the assistant just as you say it, so leave last names out. Bellbook keeps
                no copy.
            </Text>
            {assistant.busy && <Progress message="Working it out" onCancel={assistant.cancel} />}
            {answer && !assistant.busy && (
                <>
                    <Card>
                        {answer.transcript ? <Text tone="soft">{`“${answer.transcript}”`}</Text> : null}
                        <Text variant="large" role="status">
                            {answer.reply}
                        </Text>
                    </Card>
                    {answer.choices && (
                        <Card rows>
                            {answer.choices.map((choice) => (
                                <Row
                                    key={choice.course}
                                    course={courses[choice.course]}
                                    title={courseTitle(courses[choice.course])}
                                    onPress={() => respond(choice)}
                                />
                            ))}
                        </Card>
                    )}
                </>
            )}
            <Section title="Try saying">
                {examplesFor(courses[0]).map((transcript) => (
                    <Row
                        key={transcript}
                        plain
                        title={`“${transcript}”`}
                        onPress={() => send({ transcript })}
                    />
                ))}
            </Section>
        </Screen>
    );
}
