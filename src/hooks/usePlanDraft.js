import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { planDraftKey } from '../store/changes/lessons';
import { changedFields } from '../utils/common/values';
import { startingPlan } from '../utils/lessons/planForm';
import { useDraft } from './useDraft';
import { useMoment } from './useNow';
import { useSchedule } from './useRecords';
import { useStableCallback } from './useStableCallback';

const withDraft = weakMapMemoize((base, draft) =>
    draft ? { ...base, ...changedFields(draft.base, draft.plan) } : base,
);

/** One part of the plan being edited, so that a key renders only what it changed. */
export const usePlanPart = (selectPlan, pickPart = (plan) => plan) =>
    useSelector((state) => pickPart(selectPlan(state)), shallowEqual);

/**
 * `selectPlan` gives the plan as the editor shows it: what is saved, with the draft's changes on top. The draft is
 * { base, plan, started, suggested }, and `update(fields, { run, ...flags })` changes it.
 */
export function usePlanDraft({ planId, courseId, date, start }) {
    const store = useStore();
    const schedule = useSchedule(courseId);
    const moment = useMoment();
    const saved = schedule.plans.find(({ id }) => id === planId);
    const [blank] = useState(() => saved ?? startingPlan(schedule, { date, start }, moment));
    const key = planDraftKey({ id: planId, courseId });
    const draft = useSelector(({ local }) => local[key] && { ...local[key], plan: undefined }, shallowEqual);
    const { change, ...history } = useDraft(key);

    const base = saved ?? draft?.base ?? blank;
    const selectPlan = useCallback(({ local }) => withDraft(base, local[key]), [base, key]);
    const update = useStableCallback((fields, { run, ...flags } = {}) =>
        change(
            (current) => ({ ...current, ...flags, base, plan: { ...withDraft(base, current), ...fields } }),
            run,
        ),
    );

    return {
        ...history,
        saved,
        base,
        update,
        selectPlan,
        readPlan: () => selectPlan(store.getState()),
        unsaved: Boolean(draft),
        started: Boolean(base.id || draft?.started),
        suggested: Boolean(draft?.suggested),
        discard: () => change(() => undefined),
    };
}
