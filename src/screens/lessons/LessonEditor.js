import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import SuggestionNote from '../../components/assistant/SuggestionNote';
import BelowTheFold from '../../components/common/BelowTheFold';
import Button from '../../components/common/Button';
import Disclosure from '../../components/common/Disclosure';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import LessonRecord from '../../components/lessons/LessonRecord';
import PlanDetails, { DETAIL_FIELDS } from '../../components/lessons/PlanDetails';
import PlanExtras from '../../components/lessons/PlanExtras';
import PlanHints from '../../components/lessons/PlanHints';
import PlanSection from '../../components/lessons/PlanSection';
import ReviseSheet from '../../components/lessons/ReviseSheet';
import { useLessonMenu } from '../../components/lessons/useLessonMenu';
import MenuSheet from '../../components/sheets/MenuSheet';
import { useOverlays } from '../../context/OverlayContext';
import { useAction } from '../../hooks/useAction';
import { useEdit } from '../../hooks/useEdit';
import { CHECK_THE_FIELDS } from '../../hooks/useForm';
import { useOpen } from '../../hooks/useOpen';
import { usePlanPart } from '../../hooks/usePlanDraft';
import { useCourse } from '../../hooks/useRecords';
import { useStableCallback } from '../../hooks/useStableCallback';
import { deleteLesson, savePlan } from '../../store/changes/lessons';
import { shortDateLabel } from '../../utils/common/dateLabels';
import { PlainError } from '../../utils/common/errors';
import { dotted } from '../../utils/common/text';
import { courseTitle } from '../../utils/courses/courses';
import { planProblems } from '../../utils/lessons/planForm';
import { problemsOf } from '../../utils/records/fields';

const isValid = (plan) => Object.keys(planProblems(plan)).length === 0;

export default function LessonEditor({ editing, where, onDone }) {
    const dispatch = useDispatch();
    const { openSheet, toast } = useOverlays();
    const { undoable } = useEdit();
    const open = useOpen();
    const openLessonMenu = useLessonMenu();
    const { selectPlan, readPlan, saved, base, update, unsaved } = editing;
    const details = usePlanPart(selectPlan, ({ objectives, activities, resources, ...rest }) => rest);
    const course = useCourse(details.courseId);
    const problems = problemsOf('lessonPlans', details);

    const saving = useAction(async () => {
        const plan = readPlan();
        if (!isValid(plan)) throw new PlainError(CHECK_THE_FIELDS);
        if (await editing.settle(() => dispatch(savePlan({ id: where.id, saved, base, plan })))) onDone();
        toast('Lesson saved');
    });

    const fixedSince = usePlanPart(selectPlan, (plan) => saving.error === CHECK_THE_FIELDS && isValid(plan));

    const revise = useStableCallback((section) =>
        isValid(readPlan())
            ? openSheet(
                  <ReviseSheet
                      plan={readPlan()}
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
            selectPlan={selectPlan}
            duration={details.durationMin}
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
            title={details.topic.trim() || 'New lesson'}
            subtitle={dotted(
                course && courseTitle(course),
                details.date ? shortDateLabel(details.date) : 'Not scheduled',
                details.durationMin && `${details.durationMin} min`,
            )}
            actions={(unsaved || saved) && actions}
            footer={footer}
            error={fixedSince ? undefined : saving.error}
        >
            {editing.suggested && <SuggestionNote />}
            <Disclosure title="Topic, class and length" needed={DETAIL_FIELDS.some((name) => problems[name])}>
                <PlanDetails plan={details} update={update} errors={saving.error ? problems : {}} />
            </Disclosure>
            {sectionOf('objectives')}
            {sectionOf('activities')}
            <BelowTheFold>
                {sectionOf('resources')}
                <PlanExtras plan={details} update={update} problems={problems} />
                <PlanHints selectPlan={selectPlan} />
                {saved && <LessonRecord plan={saved} />}
            </BelowTheFold>
        </Screen>
    );
}
