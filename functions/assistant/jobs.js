import { analyzeCourse } from './analysis.js';
import { generateLessonPlan } from './lessonPlan.js';
import { generateMaterial } from './material.js';
import { extractNames } from './names.js';
import { improveObservation } from './observation.js';
import { voiceIntent } from './voice.js';

/** Each job is { request, run }: the schema of what it accepts, and what it does with a model. */
export const JOBS = {
    generateLessonPlan,
    generateMaterial,
    improveObservation,
    analyzeCourse,
    extractNames,
    voiceIntent,
};
