import { useServices } from '../../context/ServicesContext';
import Notice from '../common/Notice';

export default function SuggestionNote({
    message = 'A suggestion. Nothing is kept until you save.',
    actions,
}) {
    const { assistantNote } = useServices();
    return (
        <Notice
            tone="primary"
            icon="sparkles"
            message={[message, assistantNote].filter(Boolean).join(' ')}
            actions={actions}
        />
    );
}
