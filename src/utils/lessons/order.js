import { comparePlain } from '../common/text';

/** A key that sorts lessons and classes by when they are. Unscheduled ones come last. */
export const whenKey = (date, start) => `${date ?? '9999'} ${start ?? ''}`;

export const sortPlans = (plans) =>
    plans
        .map((plan) => ({ plan, key: whenKey(plan.date, plan.start) }))
        .sort(
            (a, b) =>
                comparePlain(a.key, b.key) ||
                a.plan.createdAt - b.plan.createdAt ||
                comparePlain(a.plan.id, b.plan.id),
        )
        .map(({ plan }) => plan);
