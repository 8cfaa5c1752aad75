import { memo, useDeferredValue } from 'react';
import { usePlanPart } from '../../hooks/usePlanDraft';
import { checkPlan } from '../../utils/lessons/planCheck';
import Notice from '../common/Notice';

const Hints = memo(function Hints({ plan }) {
    return <Notice tone="soft" icon="hint" message={checkPlan(plan).join('\n')} />;
});

/** The plan check, which can wait for a pause in her typing. */
export default function PlanHints({ selectPlan }) {
    return <Hints plan={useDeferredValue(usePlanPart(selectPlan))} />;
}
