import { LIMITS } from '../../config/limits';
import { PlainError } from '../../utils/common/errors';
import { changedFields } from '../../utils/common/values';
import { continuationOf, nextLessonAfter, withCarried } from '../../utils/lessons/carryOver';
import { copiesFor, lackedBy } from '../../utils/lessons/copy';
import { withoutBlankLines } from '../../utils/lessons/planForm';
import { pushBack } from '../../utils/lessons/pushBack';
import { plannedSlot } from '../../utils/lessons/subjects';
import { editRecords, patch, put, remove } from '../edit';
import { draftKey, setLocal } from '../local';
import { selectRecords } from '../records';
import { selectSchedule } from '../selectors';

export const planDraftKey = ({ id, courseId }) => draftKey('plan', courseId, id);

/** Saves what changed between `base` and `plan`, so a move or a sync since the draft began is kept. */
export const savePlan =
    ({ id, saved, base, plan }) =>
    async (dispatch, getState, { loader, newId }) => {
        const written = withoutBlankLines(plan);
        if (!saved)
            return dispatch(
                editRecords([
                    put('lessonPlans', { ...written, id: written.courseId === base.courseId ? id : newId() }),
                ]),
            );
        const changed = changedFields(base, written);
        if (written.courseId === saved.courseId)
            return dispatch(editRecords([patch('lessonPlans', saved, changed)]));

        // A plan's course names its file, so a change of course is a copy and a delete.
        await loader.load(['materials']);
        const copy = { ...saved, ...changed, id: newId() };
        const relinked = selectRecords(getState(), 'materials')
            .filter(({ lessonPlanId }) => lessonPlanId === id)
            .map((material) => patch('materials', material, { lessonPlanId: copy.id }));
        return dispatch(editRecords([put('lessonPlans', copy), ...relinked, remove('lessonPlans', saved)]));
    };

/** Removes a plan, if it was ever saved, and its draft. Undo brings both back. */
export const deleteLesson = (plan) => async (dispatch, getState) => {
    const key = planDraftKey(plan);
    const draft = getState().local[key];
    const result = await dispatch(editRecords([remove('lessonPlans', plan)]));
    dispatch(setLocal(key, undefined));
    return { ...result, beforeUndo: () => dispatch(setLocal(key, draft)) };
};

/** Pushes back each { lessons, former } as one edit, with one undo. The result also has the `moves`. */
export const pushBackLessons = (groups) => async (dispatch, getState) => {
    const moves = groups.flatMap(({ lessons, former }) =>
        pushBack(selectSchedule(getState(), lessons[0].courseId), lessons, former),
    );
    const changes = moves.map(({ plan, date, start }) => patch('lessonPlans', plan, { date, start }));
    return { ...(await dispatch(editRecords(changes))), moves };
};

/** Of several lessons, another course gets only those it lacks, so that a unit can be copied again as it grows. */
export const copyLessons =
    (plans, courseIds, moment) =>
    async (dispatch, getState, { loader }) => {
        await loader.load(['lessonPlans', 'daysOff'], courseIds);
        const sources = plans.map((plan) => ({
            plan,
            label: plannedSlot(selectSchedule(getState(), plan.courseId), plan)?.label,
        }));
        const copies = courseIds.flatMap((courseId) => {
            const schedule = selectSchedule(getState(), courseId);
            return copiesFor(schedule, plans.length === 1 ? sources : lackedBy(schedule, sources), moment);
        });
        if (copies.length === 0) throw new PlainError('Every one of these lessons is already there.');
        return dispatch(editRecords(copies.map((copy) => put('lessonPlans', copy))));
    };

/** `carried` activities open the next lesson, which is created if it isn't planned yet. */
export const markTaught =
    (plan, { reflection, reteach, carried }, today) =>
    async (dispatch, getState) => {
        const changes = [
            patch('lessonPlans', plan, { taught: true, reflection, reteach, date: plan.date ?? today }),
        ];
        if (carried.length > 0) {
            const next = nextLessonAfter(selectSchedule(getState(), plan.courseId), plan, today);
            const fields = next.plan && withCarried(next.plan, plan, carried);
            if (fields?.activities.length > LIMITS.planItems)
                throw new PlainError(
                    `The next lesson would have more than ${LIMITS.planItems} activities. Carry fewer.`,
                );
            changes.unshift(
                next.plan
                    ? patch('lessonPlans', next.plan, fields)
                    : put('lessonPlans', continuationOf(plan, carried, next)),
            );
        }
        return dispatch(editRecords(changes));
    };
