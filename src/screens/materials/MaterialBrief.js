import { fromBase64 } from '@exodus/bytes/base64.js';
import { useState } from 'react';
import GenerateScreen from '../../components/assistant/GenerateScreen';
import Chips from '../../components/fields/Chips';
import Field from '../../components/fields/Field';
import PickerBox from '../../components/fields/PickerBox';
import TextField from '../../components/fields/TextField';
import LessonPicker from '../../components/lessons/LessonPicker';
import { useLeaveGuard } from '../../components/sheets/useLeaveGuard';
import { MATERIAL_TYPES } from '../../config/choices';
import { text } from '../../config/fieldTypes';
import { LIMITS } from '../../config/limits';
import { useOverlays } from '../../context/OverlayContext';
import { useAssistant } from '../../hooks/useAssistant';
import { materialCall } from '../../utils/assistant/requests';
import { fieldProblem } from '../../utils/records/fields';

export default function MaterialBrief({ brief, onChange, onSuggestion }) {
    const { openSheet } = useOverlays();
    const { type, prompt, plan } = brief;
    const assistant = useAssistant(plan?.courseId);
    const [tried, setTried] = useState(false);
    const problem = fieldProblem(text(LIMITS.note, plan ? 0 : 1), prompt.trim());
    useLeaveGuard(prompt.trim() !== '');

    async function generate() {
        setTried(true);
        const reply = !problem && (await assistant.ask((scrub) => materialCall(brief, scrub)));
        if (!reply) return;
        const { pngBase64, ...content } = reply;
        onSuggestion({
            material: { ...content, type, lessonPlanId: plan?.id },
            newImage: pngBase64 && fromBase64(pngBase64),
        });
    }

    return (
        <GenerateScreen
            title="New material"
            assistant={assistant}
            progress={{ message: `Drafting your ${MATERIAL_TYPES[type].toLowerCase()}` }}
            onGenerate={generate}
        >
            <Chips
                label="Kind"
                options={Object.entries(MATERIAL_TYPES)}
                value={type}
                onChange={(next) => onChange({ type: next })}
            />
            <TextField
                multiline
                label="What should it cover?"
                placeholder="e.g. The water cycle, for nine-year-olds"
                value={prompt}
                error={tried && problem}
                onChange={(next) => onChange({ prompt: next })}
            />
            <Field label="Build on a lesson plan">
                <PickerBox
                    label="Lesson plan"
                    text={plan?.topic}
                    onPress={() =>
                        openSheet(
                            <LessonPicker
                                title="Build on a lesson"
                                none="No lesson plan"
                                onPick={(next) => onChange({ plan: next })}
                            />,
                        )
                    }
                />
            </Field>
        </GenerateScreen>
    );
}
