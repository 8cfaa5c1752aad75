import { z } from 'zod';
import { fitToDuration } from '../common/fitMinutes.js';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';
import { modelFailure } from '../refusal.js';
import { planSections, typed, written } from './shapes.js';

const STANDARDS = `Fit the grade level and the class described in "context"; a plan that would suit any class is a poor one.
- Objectives: two to four, each opening with something a teacher can watch a student do. Never know, understand, learn or appreciate.
- Activities: three to six, and never more than the lesson has minutes. Open by drawing on what students already know. Give practice for every objective, with at least one task that goes beyond recall. Write out the actual questions and examples. Name one likely misconception and how to meet it. End with a check of who has got it.
- Resources: only what the activities use. No links.
Write plain text without Markdown, in the language of the topic.`;

const WRITE = `You draft a lesson plan for a teacher, who will edit it. Its minutes should total "durationMin".
${STANDARDS}
Add one support for students who struggle and one extension for those who finish early.`;

const REVISE = `You rewrite one section of a teacher's lesson plan. "revise" holds the plan, the section and what she wants changed. Return that section alone, still fitting the rest of the plan.
${STANDARDS}`;

const plan = z.object({
    objectives: z.array(written(LIMITS.line)).min(1).max(LIMITS.planItems),
    activities: z
        .array(
            z.object({
                title: written(LIMITS.title),
                minutes: z.number().max(10_000),
                description: written(LIMITS.note),
            }),
        )
        .min(1)
        .max(LIMITS.planItems),
    resources: z.array(written(LIMITS.line)).max(LIMITS.planItems),
    support: z.string().max(LIMITS.note),
    extension: z.string().max(LIMITS.note),
});

export const generateLessonPlan = {
    request: z.strictObject({
        topic: typed(LIMITS.title).min(1),
        gradeLevel: typed(LIMITS.name),
        context: typed(LIMITS.note),
        durationMin: z.int().min(LIMITS.lessonMinutesMin).max(LIMITS.lessonMinutesMax),
        revise: z
            .strictObject({
                section: z.enum(Object.keys(planSections)),
                instruction: typed(LIMITS.line).min(1),
                plan: z.strictObject(planSections),
            })
            .optional(),
    }),

    async run(input, model) {
        const draft = await model.complete(
            input.revise
                ? {
                      task: 'revise_section',
                      instructions: REVISE,
                      input,
                      schema: plan.pick({ [input.revise.section]: true }),
                  }
                : { task: 'lesson_plan', instructions: WRITE, input, schema: plan },
        );
        if (!draft.activities) return draft;
        const activities = fitToDuration(draft.activities, input.durationMin);
        if (!activities) throw modelFailure('too-many-activities');
        return { ...draft, activities };
    },
};
