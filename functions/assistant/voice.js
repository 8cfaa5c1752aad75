import { z } from 'zod';
import { SHARED_LIMITS as LIMITS } from '../common/limits.js';
import { courseFigures, rows, typed } from './shapes.js';
import { answerFor, SCREENS } from './voiceReplies.js';

// Thirty seconds of speech is about a fifth of this.
const MAX_AUDIO_BASE64 = 3 * 1024 * 1024;

const INSTRUCTIONS = `You sort a teacher's spoken command. "intent" is "open" to go to a screen, "courseStatus" to hear how a course is doing, "pendingTasks" to hear her open tasks, and otherwise "unknown". "screen" is the screen to open, or "none". "courses" holds the index of each listed course that her words could mean, and is empty if she named none.`;

const choice = z.object({
    intent: z.enum(['open', 'courseStatus', 'pendingTasks', 'unknown']),
    screen: z.enum([...Object.keys(SCREENS), 'none']),
    courses: z.array(z.int()),
});

export const voiceIntent = {
    request: z
        .strictObject({
            audio: z
                .strictObject({
                    base64: z.string().min(1).max(MAX_AUDIO_BASE64).pipe(z.base64()),
                    mimeType: z.enum(['audio/mp4', 'audio/webm', 'audio/ogg']),
                })
                .optional(),
            transcript: typed(LIMITS.line).min(1).optional(),
            courses: rows(z.strictObject(courseFigures)),
            tasks: rows(z.strictObject({ title: typed(LIMITS.title), due: typed(LIMITS.name).optional() })),
            taskCount: z.int().min(0),
        })
        .refine(({ audio, transcript }) => Boolean(audio) !== Boolean(transcript)),

    async run(request, model) {
        const startedAt = Date.now();
        const transcript = (
            request.transcript ?? (await model.transcribe({ ...request.audio, startedAt }))
        ).trim();
        const input = { transcript, courses: request.courses.map(({ name }, index) => ({ index, name })) };
        const chosen = transcript
            ? await model.complete({
                  task: 'voice_intent',
                  instructions: INSTRUCTIONS,
                  input,
                  schema: choice,
                  startedAt,
              })
            : { intent: 'unknown' };
        return { transcript, ...answerFor(chosen, request) };
    },
};
