import { z } from 'zod';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';

// Replacing last names with first names can lengthen what the teacher typed.
const SCRUB_ALLOWANCE = 2;

/** Text from the app. */
export const typed = (max) =>
    z
        .string()
        .trim()
        .max(max * SCRUB_ALLOWANCE);
/** Text from the model, which must fit the field it will be saved in. */
export const written = (max) => z.string().trim().min(1).max(max);

export const rows = (row) => z.array(row).max(LIMITS.requestRows);
export const level = z.enum(['preschool', 'elementary', 'middle', 'high', 'university']);

export const planSections = {
    objectives: z.array(typed(LIMITS.line)).max(LIMITS.planItems),
    activities: z
        .array(
            z.strictObject({
                title: typed(LIMITS.title),
                minutes: z.number(),
                description: typed(LIMITS.note),
            }),
        )
        .max(LIMITS.planItems),
    resources: z.array(typed(LIMITS.line)).max(LIMITS.planItems),
};

export const courseFigures = {
    name: typed(LIMITS.title),
    studentCount: z.int().min(0),
    attendanceRate: z.number().optional(),
    average: z.number().optional(),
    atRiskCount: z.int().min(0),
};
