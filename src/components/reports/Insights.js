import { useState } from 'react';
import { useAssistant } from '../../hooks/useAssistant';
import { analysisCall, firstNameLabels } from '../../utils/assistant/requests';
import { fullName } from '../../utils/common/names';
import { courseTitle } from '../../utils/courses/courses';
import AssistantButton from '../assistant/AssistantButton';
import SuggestionNote from '../assistant/SuggestionNote';
import Row from '../common/Row';
import Section from '../common/Section';
import Text from '../common/Text';

// The assistant knew namesakes only as "Ana 1" and "Ana 2", so the teacher is told which is which.
function namesakeKey({ course, rows, atRisk }, said) {
    const labels = firstNameLabels(rows.map(({ student }) => student));
    return atRisk
        .filter(
            ({ student }) =>
                labels.get(student.id) !== student.firstName && said.includes(labels.get(student.id)),
        )
        .map(({ student }) => `${labels.get(student.id)} in ${courseTitle(course)} is ${fullName(student)}.`);
}

export default function Insights({ reports }) {
    const assistant = useAssistant(reports.length === 1 ? reports[0].course.id : undefined);
    const [insights, setInsights] = useState();

    async function ask() {
        const reply = await assistant.ask((scrub) => analysisCall(reports, scrub));
        if (reply)
            setInsights({
                ...reply,
                key: reports.flatMap((report) => namesakeKey(report, JSON.stringify(reply))).join(' '),
            });
    }

    if (!insights)
        return (
            <AssistantButton
                assistant={assistant}
                label="Get AI insights"
                progress="Reading the figures"
                onPress={ask}
            />
        );
    return (
        <>
            <SuggestionNote
                message="Suggestions from these figures alone. You decide."
                actions={[{ label: 'Dismiss', onPress: () => setInsights(undefined) }]}
            />
            <Section title="What stands out">
                {insights.aspects.map((text, index) => (
                    <Row key={index} plain title={text} />
                ))}
            </Section>
            {insights.suggestions.length > 0 && (
                <Section title="Suggestions">
                    {insights.suggestions.map((text, index) => (
                        <Row key={index} plain icon="sparkles" title={text} />
                    ))}
                </Section>
            )}
            {insights.key ? (
                <Text variant="small" tone="soft">
                    {insights.key}
                </Text>
            ) : null}
        </>
    );
}
