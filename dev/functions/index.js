import { createCallables } from '../../functions/createCallables.js';
import { createModelClient } from '../../functions/model/client.js';
import { modelSettings } from '../../functions/model/settings.js';
import { standInModel } from './standInModel.js';

const settings = modelSettings(process.env);

export const {
    generateLessonPlan,
    generateMaterial,
    improveObservation,
    analyzeCourse,
    extractNames,
    voiceIntent,
    deleteAccount,
} = createCallables({
    model: settings.baseUrl ? createModelClient(settings) : standInModel,
});
