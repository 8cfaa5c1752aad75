/** Modules run when they are first used rather than at launch, which shortens the cold start. */
module.exports = (config) => {
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return config;
};
