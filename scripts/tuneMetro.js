/** Modules run when they are first used rather than at launch. For the web, babel.config.js sees to that. */
module.exports = (config) => {
    config.transformer.getTransformOptions = async (entries, { platform }) => ({
        transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
    });
    return config;
};
