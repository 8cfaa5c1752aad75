import { memo, useDeferredValue, useMemo } from 'react';
import { useDispatch } from 'react-redux';
import SuggestionNote from '../../components/assistant/SuggestionNote';
import BelowTheFold from '../../components/common/BelowTheFold';
import Button from '../../components/common/Button';
import Disclosure from '../../components/common/Disclosure';
import IconButton from '../../components/common/IconButton';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import LessonRecord from '../../components/lessons/LessonRecord';
import PlanDetails, { DETAIL_FIELDS } from '../../components/lessons/PlanDetails';
import PlanExtras from '../../components/lessons/PlanExtras';
import PlanSection from '../../components/lessons/PlanSection';
import ReviseSheet from '../../components/lessons/ReviseSheet';
import { useLessonMenu } from '../../components/lessons/useLessonMenu';
import MenuSheet from '../../components/sheets/MenuSheet';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useEdit } from '../../hooks/useEdit';
import { CHECK_THE_FIELDS } from '../../hooks/useForm';
import { useOpen } from '../../hooks/useOpen';
import { useCourse } from '../../hooks/useRecords';
import { useStableCallback } from '../../hooks/useStableCallback';
import { deleteLesson, savePlan } from '../../store/changes/lessons';
import { shortDateLabel } from '../../utils/common/dateLabels';
import { PlainError } from '../../utils/common/errors';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { checkPlan } from '../../utils/lessons/planCheck';
import { planProblems } from '../../utils/lessons/planForm';

const Hints = memo(function Hints({ plan }) {
    return <Notice tone="soft" icon="hint" message={checkPlan(plan).join('\n')} />;
});

export default function LessonEditor({ editing, where, onDone }) {
    const dispatch = useDispatch();
    const { openSheet, toast } = useOverlays();
    const { undoable } = useEdit();
    const open = useOpen();
    const openLessonMenu = useLessonMenu();
    const { plan, saved, base, update, unsaved } = editing;
    const course = useCourse(plan.courseId);
    // The hints can wait for a pause in her typing.
    const settledPlan = useDeferredValue(plan);
    const problems = planProblems(plan);
    const valid = Object.keys(problems).length === 0;

    const saving = useAction(async () => {
        if (!valid) throw new PlainError(CHECK_THE_FIELDS);
        if (await editing.settle(() => dispatch(savePlan({ id: where.id, saved, base, plan })))) onDone();
        toast('Lesson saved');
    });

    const revise = useStableCallback((section) =>
        valid
            ? openSheet(
                  <ReviseSheet
                      plan={plan}
                      section={section}
                      onAccept={(fields) => update(fields, { suggested: true })}
                  />,
              )
            : toast(problems.topic ? 'Give the lesson a topic first.' : 'Fix the marked fields first.', {
                  failed: true,
              }),
    );

    const openMenu = useStableCallback(() => {
        if (!unsaved) return openLessonMenu(saved, onDone);
        const discard = saved
            ? editing.discard
            : () => undoable(deleteLesson(where), 'Draft discarded').then(onDone);
        return openSheet(
            <MenuSheet
                title="Not saved yet"
                subtitle="Save the lesson to teach, move, copy or print it."
                items={[
                    {
                        icon: 'trash',
                        danger: true,
                        label: saved ? 'Discard changes' : 'Discard draft',
                        onPress: discard,
                    },
                ]}
            />,
        );
    });
    const actions = useMemo(
        () => <IconButton icon="menu" label="Lesson menu" onPress={openMenu} />,
        [openMenu],
    );

    const sectionOf = (section) => (
        <PlanSection
            section={section}
            items={plan[section]}
            duration={plan.durationMin}
            update={update}
            onRevise={revise}
        />
    );
    const footer =
        unsaved || !saved || editing.canUndo ? (
            <>
                <Button
                    variant="tint"
                    icon="undo"
                    beside
                    label="Undo"
                    disabled={!editing.canUndo}
                    onPress={editing.undo}
                />
                <Button grow label="Save lesson" onPress={saving.run} />
            </>
        ) : (
            <Button grow icon="play" label="Teach" onPress={() => open.teach(saved)} />
        );

    return (
        <Screen
            title={plan.topic.trim() || 'New lesson'}
            subtitle={dotted(
                course && courseTitle(course),
                plan.date ? shortDateLabel(plan.date) : 'Not scheduled',
                plan.durationMin && `${plan.durationMin} min`,
            )}
            actions={(unsaved || saved) && actions}
            footer={footer}
            error={valid && saving.error === CHECK_THE_FIELDS ? undefined : saving.error}
        >
            {editing.suggested && <SuggestionNote />}
            <Disclosure title="Topic, class and length" needed={DETAIL_FIELDS.some((name) => problems[name])}>
                <PlanDetails plan={plan} update={update} errors={saving.error ? problems : {}} />
            </Disclosure>
            {sectionOf('objectives')}
            {sectionOf('activities')}
            <BelowTheFold>
                {sectionOf('resources')}
                <PlanExtras plan={plan} update={update} problems={problems} />
                <Hints plan={settledPlan} />
                {saved && <LessonRecord plan={saved} />}
            </BelowTheFold>
        </Screen>
    );
}
