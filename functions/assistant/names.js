import { z } from 'zod';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';

const MAX_PHOTO_BASE64 = 4 * 1024 * 1024;

const INSTRUCTIONS = `The photo shows a class list. Copy each student's name exactly as written, accents and commas included, from top to bottom. Where last and first names stand in separate columns, write "Last, First". Leave out titles, headings, numbers and teachers. Never guess a name you cannot read. If there are no names, return an empty list.`;

export const extractNames = {
    request: z.strictObject({ jpegBase64: z.string().min(1).max(MAX_PHOTO_BASE64).pipe(z.base64()) }),

    async run({ jpegBase64 }, model) {
        const schema = z.object({ names: z.array(z.string().trim().max(LIMITS.title)) });
        const reply = await model.complete({
            task: 'class_list',
            instructions: INSTRUCTIONS,
            input: {},
            schema,
            jpegBase64,
        });
        const names = reply.names.filter(Boolean);
        return {
            names: names.slice(0, LIMITS.namesPerPhoto),
            leftOut: Math.max(0, names.length - LIMITS.namesPerPhoto),
        };
    },
};
