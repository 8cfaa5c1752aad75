// These packages publish only ES modules or JSX, so Babel must read them too.
const UNCOMPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@react-navigation',
    'expo',
    '@expo',
    '@exodus',
    '@gorhom',
    '@reduxjs',
    'immer',
    '@lucide/icons',
    'pptxgenjs',
    'react-redux',
    'sonner-native',
    'standard-navigation',
];

const shared = {
    transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/properties.js'],
};

const inNode = (displayName, testMatch) => ({ ...shared, displayName, testMatch, testEnvironment: 'node' });

const onPhone = (platform) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    setupFilesAfterEnv: ['<rootDir>/test/setup/phone.js'],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        inNode('unit', ['<rootDir>/{src,functions,dev,scripts}/**/__tests__/**/*.test.js']),
        inNode('emulator', ['<rootDir>/test/{rules,sync,functions}/**/*.test.js']),
        inNode('bundles', ['<rootDir>/test/bundles/*.test.js']),
        onPhone('ios'),
        onPhone('android'),
    ],
};
