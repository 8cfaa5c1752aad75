import { useMemo, useState } from 'react';
import { planDraftKey } from '../store/changes/lessons';
import { changedFields } from '../utils/common/values';
import { startingPlan } from '../utils/lessons/planForm';
import { useDraft } from './useDraft';
import { useLocal } from './useLocal';
import { useMoment } from './useNow';
import { useSchedule } from './useRecords';
import { useStableCallback } from './useStableCallback';

const withDraft = (base, draft) => (draft ? { ...base, ...changedFields(draft.base, draft.plan) } : base);

/**
 * A plan as the editor shows it: what is saved, with the draft's changes on top. The draft is
 * { base, plan, started, suggested }, and `update(fields, { run, ...flags })` changes it.
 */
export function usePlanDraft({ planId, courseId, date, start }) {
    const schedule = useSchedule(courseId);
    const moment = useMoment();
    const saved = schedule.plans.find(({ id }) => id === planId);
    const [blank] = useState(() => saved ?? startingPlan(schedule, { date, start }, moment));
    const key = planDraftKey({ id: planId, courseId });
    const [draft] = useLocal(key);
    const { change, ...history } = useDraft(key);

    const base = saved ?? draft?.base ?? blank;
    const plan = useMemo(() => withDraft(base, draft), [base, draft]);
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
        plan,
        unsaved: Boolean(draft),
        started: Boolean(base.id || draft?.started),
        suggested: Boolean(draft?.suggested),
        discard: () => change(() => undefined),
    };
}
