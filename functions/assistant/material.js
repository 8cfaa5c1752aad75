import { z } from 'zod';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';
import { planSections, typed, written } from './shapes.js';

const COMMON =
    'Follow "prompt", and build on the lesson in "plan" if there is one. Write plain text without Markdown or links, in the language of the request.';

const WRITTEN_TYPES = {
    text: {
        task: 'worksheet',
        instructions: `You draft a worksheet for a teacher to edit and print: short instructions, then numbered tasks from easier to harder, with lines to answer on. ${COMMON}`,
        schema: z.object({ title: written(LIMITS.title), body: written(LIMITS.worksheet) }),
    },
    presentation: {
        task: 'presentation',
        instructions: `You draft classroom slides for a teacher to edit: five to ten unless she asks otherwise, and never more than ${LIMITS.slides}, each with a title and up to five short bullets. ${COMMON}`,
        schema: z.object({
            title: written(LIMITS.title),
            slides: z
                .array(
                    z.object({
                        title: written(LIMITS.title),
                        bullets: z.array(written(LIMITS.line)).max(LIMITS.bulletsPerSlide),
                    }),
                )
                .min(1)
                .max(LIMITS.slides),
        }),
    },
};

export const generateMaterial = {
    request: z
        .strictObject({
            type: z.enum(['text', 'image', 'presentation']),
            prompt: typed(LIMITS.note),
            plan: z
                .strictObject({
                    topic: typed(LIMITS.title).min(1),
                    gradeLevel: typed(LIMITS.name),
                    ...planSections,
                })
                .optional(),
        })
        .refine(({ prompt, plan }) => prompt || plan),

    async run({ type, ...input }, model) {
        if (type !== 'image') return model.complete({ ...WRITTEN_TYPES[type], input });
        const { prompt, plan } = input;
        const lesson = plan ? ` It is for a lesson on ${plan.topic} (${plan.gradeLevel}).` : '';
        return {
            title: (prompt || plan.topic).slice(0, LIMITS.name),
            pngBase64: await model.draw(
                `A clear, simple teaching illustration, suitable for a classroom. ${prompt}${lesson}`,
            ),
        };
    },
};
