import { useState } from 'react';
import { LIMITS } from '../../config/limits';
import { useOverlays } from '../../context/OverlayContext';
import { useAssistant } from '../../hooks/useAssistant';
import { lessonPlanCall } from '../../utils/assistant/requests';
import { activityLine, withoutBlankLines } from '../../utils/lessons/planForm';
import { lengthProblem } from '../../utils/records/fields';
import AssistantButton from '../assistant/AssistantButton';
import SuggestionNote from '../assistant/SuggestionNote';
import Button from '../common/Button';
import Columns from '../common/Columns';
import Section from '../common/Section';
import Stack from '../common/Stack';
import Text from '../common/Text';
import TextField from '../fields/TextField';
import Sheet from '../sheets/Sheet';

const QUICK_ASKS = ['Easier', 'Harder', 'More hands-on'];

const Version = ({ title, items }) => (
    <Section padded title={title}>
        {items.length === 0 && (
            <Text variant="small" tone="soft">
                Nothing yet
            </Text>
        )}
        {items.map((item, index) => (
            <Text key={index} variant="small">
                {typeof item === 'string' ? item : activityLine(item)}
            </Text>
        ))}
    </Section>
);

export default function ReviseSheet({ plan, section, onAccept }) {
    const { closeSheet } = useOverlays();
    const assistant = useAssistant(plan.courseId);
    const [words, setWords] = useState('');
    const [suggested, setSuggested] = useState();
    const tooLong = lengthProblem(words, LIMITS.line);

    async function ask(instruction) {
        const reply = await assistant.ask((scrub) =>
            lessonPlanCall(withoutBlankLines(plan), scrub, { section, instruction }),
        );
        if (reply) setSuggested(reply[section]);
    }

    function accept() {
        onAccept({ [section]: suggested });
        closeSheet();
    }

    if (suggested) {
        return (
            <Sheet title={`Revise ${section}`}>
                <SuggestionNote message="A suggestion. Your plan changes only if you accept." />
                <Columns gap="sm">
                    <Version title="Current" items={plan[section]} />
                    <Version title="Suggested" items={suggested} />
                </Columns>
                <Stack row wrap gap="sm">
                    <Button variant="tint" beside label="Discard" onPress={() => setSuggested(undefined)} />
                    <Button grow label="Accept" onPress={accept} />
                </Stack>
            </Sheet>
        );
    }
    return (
        <Sheet title={`Revise ${section}`} unsaved={words.trim() !== ''}>
            <Stack row wrap gap="sm">
                {QUICK_ASKS.map((label) => (
                    <Button
                        key={label}
                        grow
                        variant="tint"
                        label={label}
                        disabled={assistant.busy || !assistant.online}
                        onPress={() => ask(label.toLowerCase())}
                    />
                ))}
            </Stack>
            <TextField
                label="Or in your own words"
                placeholder="e.g. Make it work outdoors"
                value={words}
                error={tooLong}
                onChange={setWords}
            />
            <AssistantButton
                assistant={assistant}
                variant="primary"
                label="Ask for a new version"
                progress="Revising"
                disabled={!words.trim() || Boolean(tooLong)}
                onPress={() => ask(words)}
            />
        </Sheet>
    );
}
