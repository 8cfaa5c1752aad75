const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Top to bottom: a folder may import from its own row and the rows below it.
const LAYERS = [
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks', 'context'],
    ['sync'],
    ['store'],
    ['storage'],
    ['services'],
    ['utils'],
    ['theme', 'config'],
].map((row) => row.map((folder) => `./src/${folder}`));

const upwardImports = LAYERS.slice(1).map((row, index) => ({
    target: row,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run down the layers only; see docs/architecture.md.',
}));

const toolingImports = {
    target: ['./src', './functions', './App.js', './index.js'],
    from: ['./dev', './test'],
    message: 'Shipped code must work with dev/ and test/ deleted.',
};

module.exports = [
    { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'test-results/'] },
    ...expo,
    {
        rules: {
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'prefer-const': 'error',
            'import/order': [
                'error',
                { 'newlines-between': 'never', alphabetize: { order: 'asc', caseInsensitive: true } },
            ],
            'import/no-named-as-default-member': 'off',
            'import/no-named-as-default': 'off',
            'import/no-restricted-paths': ['error', { zones: [...upwardImports, toolingImports] }],
            'no-restricted-imports': [
                'error',
                { name: '@lucide/icons', message: 'Import each icon by its own path.' },
                { name: 'date-fns', message: 'Import each function by its own path.' },
                { name: 'react-native', importNames: ['Alert'], message: 'It does nothing in a browser.' },
            ],
        },
    },
    {
        files: ['*.config.js', 'functions/**', 'dev/**', 'scripts/**', 'test/**', '**/__tests__/**'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['test/**', '**/__tests__/**'],
        languageOptions: { globals: globals.jest },
        rules: { 'import/no-restricted-paths': 'off' },
    },
];
