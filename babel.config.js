module.exports = {
    // Metro inlines only named imports. This makes default ones wait for their first use too.
    presets: [['babel-preset-expo', { web: { lazyImports: () => true } }]],
    // Metro handles import() itself. Jest can't.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
