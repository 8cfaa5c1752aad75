export const modelSettings = (env) => ({
    baseUrl: env.MODEL_BASE_URL,
    apiKey: env.MODEL_API_KEY,
    models: {
        text: env.MODEL_TEXT,
        vision: env.MODEL_VISION,
        transcription: env.MODEL_TRANSCRIPTION,
        image: env.MODEL_IMAGE,
    },
});
