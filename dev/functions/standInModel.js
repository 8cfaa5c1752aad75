// Takes the model's place when none is set up. Every answer is built from the request.
import { Refusal } from '../../functions/refusal.js';
import {
    analysis,
    lessonPlan,
    observation,
    presentation,
    revisedSection,
    worksheet,
} from './standInDrafts.js';
import { drawPattern } from './standInImage.js';
import { chooseIntent } from './standInIntent.js';
import { readLines } from './standInReader.js';

const TASKS = {
    lesson_plan: lessonPlan,
    revise_section: revisedSection,
    worksheet,
    presentation,
    observation,
    analysis,
    voice_intent: chooseIntent,
    class_list: async (input, jpegBase64) => ({ names: await readLines(Buffer.from(jpegBase64, 'base64')) }),
};

export const standInModel = {
    complete: async ({ task, input, schema, jpegBase64 }) =>
        schema.parse(await TASKS[task](input, jpegBase64)),
    draw: async (prompt) => drawPattern(prompt),
    async transcribe() {
        throw new Refusal(
            'failed-precondition',
            'stand-in-cannot-hear',
            'The stand-in assistant can’t hear. Type your request instead.',
        );
    },
};
