import { createCallables } from './createCallables.js';
import { createModelClient } from './model/client.js';
import { modelSettings } from './model/settings.js';

// Hand in a `mediaStore` here too, if the app has one, so that deleting an account removes its files.
export const {
    generateLessonPlan,
    generateMaterial,
    improveObservation,
    analyzeCourse,
    extractNames,
    voiceIntent,
    deleteAccount,
} = createCallables({
    model: createModelClient(modelSettings(process.env)),
    secrets: ['MODEL_API_KEY'],
    dailyLimit: Number(process.env.ASSISTANT_DAILY_LIMIT) || undefined,
});
