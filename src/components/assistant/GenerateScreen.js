import Button from '../common/Button';
import Progress from '../common/Progress';
import Screen from '../common/Screen';

/** A brief for `useAssistant`, which gives way to its `progress`, { message, detail }, while it is drafting. */
export default function GenerateScreen({ assistant, progress, error, onGenerate, ...screen }) {
    if (assistant.busy)
        return (
            <Screen title={screen.title}>
                <Progress {...progress} onCancel={assistant.cancel} />
            </Screen>
        );
    return (
        <Screen
            error={error || assistant.error}
            footer={
                <Button
                    grow
                    icon="sparkles"
                    label="Generate"
                    disabled={!assistant.online}
                    onPress={onGenerate}
                />
            }
            {...screen}
        />
    );
}
