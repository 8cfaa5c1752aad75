import { useSelector } from 'react-redux';
import { useDraftList } from '../../hooks/useLocal';
import { useOpen } from '../../hooks/useOpen';
import Pill from '../common/Pill';
import Row from '../common/Row';
import Section from '../common/Section';

function DraftRow({ draft }) {
    const open = useOpen();
    const topic = useSelector((state) => state.local[draft.key]?.plan.topic);
    return (
        <Row
            icon="edit"
            title={topic?.trim() || 'New lesson'}
            trailing={<Pill tone="late" label="Not saved" />}
            onPress={() => open.lessonDraft(draft)}
        />
    );
}

export default function UnsavedLessons() {
    const drafts = useDraftList('plan');
    return (
        drafts.length > 0 && (
            <Section title="Lesson drafts">
                {drafts.map((draft) => (
                    <DraftRow key={draft.key} draft={draft} />
                ))}
            </Section>
        )
    );
}
