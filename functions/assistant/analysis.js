import { z } from 'zod';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';
import { courseFigures, level, rows, typed, written } from './shapes.js';

const INSTRUCTIONS = `You read summary figures of a teacher's courses. In "aspects", give up to six things worth her attention, including the students who need support and the topics to reinforce. In "suggestions", give up to six concrete actions she might take; she decides. Use only the figures given, never compare raw scores across different scales, and never guess at causes in a child's life.`;

const average = z.number().optional();
const findings = z.array(written(LIMITS.note)).max(LIMITS.planItems);

export const analyzeCourse = {
    request: z.strictObject({
        courses: rows(
            z.strictObject({
                ...courseFigures,
                level,
                scale: z.strictObject({ min: z.number(), max: z.number(), passMark: z.number() }).optional(),
                periods: rows(z.strictObject({ name: typed(LIMITS.name), average })),
                distribution: rows(z.strictObject({ label: typed(LIMITS.name), count: z.int() })),
                atRisk: rows(
                    z.strictObject({
                        firstName: typed(LIMITS.name),
                        attendanceRate: z.number().optional(),
                        average,
                    }),
                ),
                topics: rows(typed(LIMITS.title)),
            }),
        ).min(1),
    }),

    run: (input, model) =>
        model.complete({
            task: 'analysis',
            instructions: INSTRUCTIONS,
            input,
            schema: z.object({ aspects: findings.min(1), suggestions: findings }),
        }),
};
