import Button from '../common/Button';
import Notice from '../common/Notice';
import Progress from '../common/Progress';

/** Starts a call of `useAssistant`, and shows its progress or what went wrong. */
export default function AssistantButton({ assistant, progress, disabled, ...button }) {
    if (assistant.busy) return <Progress message={progress} onCancel={assistant.cancel} />;
    return (
        <>
            <Button variant="tint" icon="sparkles" disabled={disabled || !assistant.online} {...button} />
            <Notice
                message={assistant.error}
                {...(!assistant.online && { tone: 'late', icon: 'cloudOff' })}
            />
        </>
    );
}
