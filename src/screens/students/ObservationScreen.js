import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AssistantButton from '../../components/assistant/AssistantButton';
import SuggestionNote from '../../components/assistant/SuggestionNote';
import Button from '../../components/common/Button';
import FormScreen from '../../components/common/FormScreen';
import MissingScreen from '../../components/common/MissingScreen';
import TextField from '../../components/fields/TextField';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { useOverlays } from '../../context/OverlayContext';
import { useAssistant } from '../../hooks/useAssistant';
import { useEdit } from '../../hooks/useEdit';
import { useForm } from '../../hooks/useForm';
import { useRecords } from '../../hooks/useRecords';
import { deleteRecord, saveRecord } from '../../store/edit';
import { observationCall } from '../../utils/assistant/requests';
import { fullName } from '../../utils/common/names';
import { problemsOf } from '../../utils/records/fields';

const validate = (values) => problemsOf('observations', values);

export default function ObservationScreen({ course, student, params }) {
    const dispatch = useDispatch();
    const { toast } = useOverlays();
    const { edit } = useEdit();
    const assistant = useAssistant(course.id);
    const observation = useRecords('observations', course.id).find(({ id }) => id === params.observationId);
    const [missing] = useState(params.observationId && !observation);
    const [ownWords, setOwnWords] = useState(null);
    const form = useForm({
        initial: { text: observation?.text ?? '', aiAssisted: observation?.aiAssisted ?? false },
        validate,
        async onSubmit(values) {
            await dispatch(
                saveRecord('observations', observation, {
                    ...values,
                    courseId: course.id,
                    studentId: student.id,
                }),
            );
            toast('Observation saved');
            leave();
        },
    });
    const leave = useLeaveGuard(form.dirty);

    async function improve() {
        const reply = await assistant.ask((scrub) =>
            observationCall({ idea: form.values.text, student, course }, scrub),
        );
        if (!reply) return;
        setOwnWords(ownWords ?? form.values);
        form.set({ text: reply.text, aiAssisted: true });
    }

    function restore() {
        form.set(ownWords);
        setOwnWords(null);
    }

    const remove = async () =>
        (await edit(deleteRecord('observations', observation), 'Observation deleted')) && leave();
    if (missing) return <MissingScreen what="observation" />;
    return (
        <FormScreen
            title="Observation"
            subtitle={fullName(student)}
            form={form}
            submitLabel="Save observation"
        >
            {ownWords && <SuggestionNote actions={[{ label: 'Back to my words', onPress: restore }]} />}
            <TextField
                multiline
                label="What did you notice?"
                autoFocus={!observation}
                readOnly={assistant.busy}
                {...form.field('text')}
            />
            <AssistantButton
                assistant={assistant}
                label="Improve with AI"
                progress="Drafting"
                disabled={Boolean(validate(form.values).text)}
                onPress={improve}
            />
            {observation && (
                <Button variant="danger" icon="trash" label="Delete observation" onPress={remove} />
            )}
        </FormScreen>
    );
}
