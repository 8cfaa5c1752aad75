import { z } from 'zod';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';
import { level, typed, written } from './shapes.js';

const INSTRUCTIONS = `You turn a teacher's rough note about a student into an observation of two to four sentences, in clear and respectful pedagogical language that a parent could read. Describe behaviour rather than character. Keep every fact and add none. Never diagnose. Close with one next step. Write in the language of the note.`;

export const improveObservation = {
    request: z.strictObject({
        idea: typed(LIMITS.note).min(1),
        firstName: typed(LIMITS.name).optional(),
        level: level.optional(),
    }),

    run: (input, model) =>
        model.complete({
            task: 'observation',
            instructions: INSTRUCTIONS,
            input,
            schema: z.object({ text: written(LIMITS.note) }),
        }),
};
