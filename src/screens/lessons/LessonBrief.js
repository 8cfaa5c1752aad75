import { useState } from 'react';
import GenerateScreen from '../../components/assistant/GenerateScreen';
import Button from '../../components/common/Button';
import IconButton from '../../components/common/IconButton';
import Stack from '../../components/common/Stack';
import Field from '../../components/fields/Field';
import LessonPicker from '../../components/lessons/LessonPicker';
import PlanDetails from '../../components/lessons/PlanDetails';
import MenuSheet from '../../components/sheets/MenuSheet';
import { useOverlays } from '../../context/OverlayContext';
import { useAssistant } from '../../hooks/useAssistant';
import { useEdit } from '../../hooks/useEdit';
import { CHECK_THE_FIELDS } from '../../hooks/useForm';
import { usePlanPart } from '../../hooks/usePlanDraft';
import { deleteLesson } from '../../store/changes/lessons';
import { lessonPlanCall } from '../../utils/assistant/requests';
import { contentOf } from '../../utils/lessons/copy';
import { planProblems } from '../../utils/lessons/planForm';
import { activitiesFrom, TEMPLATES } from '../../utils/lessons/templates';

/** A new lesson's topic and class, and the ways to start writing it. */
export default function LessonBrief({ editing: { selectPlan, update, unsaved }, where, onDone }) {
    const plan = usePlanPart(selectPlan);
    const { openSheet } = useOverlays();
    const { edit } = useEdit();
    const assistant = useAssistant(plan.courseId);
    const [tried, setTried] = useState(false);
    const problems = planProblems(plan);
    const valid = Object.keys(problems).length === 0;

    const start = (fields, suggested = false) => update(fields, { started: true, suggested });
    const ifValid = (proceed) => () => (valid ? proceed() : setTried(true));

    async function generate() {
        const reply = await assistant.ask((scrub) => lessonPlanCall(plan, scrub));
        if (reply) start(reply, true);
    }

    const templateItems = TEMPLATES.map((template) => ({
        label: template.name,
        detail: template.summary,
        onPress: () => start({ activities: activitiesFrom(template, plan.durationMin) }),
    }));
    const copy = (source) => start({ ...contentOf(source), topic: plan.topic || source.topic });
    const discard = async () => (await edit(deleteLesson(where), 'Draft discarded')) && onDone();

    return (
        <GenerateScreen
            title="New lesson"
            actions={unsaved && <IconButton icon="trash" label="Discard draft" onPress={discard} />}
            assistant={assistant}
            progress={{ message: 'Drafting your lesson', detail: plan.topic }}
            error={tried && !valid && CHECK_THE_FIELDS}
            onGenerate={ifValid(generate)}
        >
            <PlanDetails isNew plan={plan} update={update} errors={tried ? problems : {}} />
            <Field label="Or start without the assistant">
                <Stack row wrap gap="sm">
                    <Button grow variant="tint" label="Blank" onPress={() => start({})} />
                    <Button
                        grow
                        variant="tint"
                        label="Template"
                        onPress={ifValid(() =>
                            openSheet(
                                <MenuSheet
                                    title="Templates"
                                    subtitle={`Scaled to ${plan.durationMin} minutes`}
                                    items={templateItems}
                                />,
                            ),
                        )}
                    />
                    <Button
                        grow
                        variant="tint"
                        label="Copy"
                        onPress={() => openSheet(<LessonPicker title="Copy a lesson" onPick={copy} />)}
                    />
                </Stack>
            </Field>
        </GenerateScreen>
    );
}
