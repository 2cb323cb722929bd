const untranspiledPackages = [
    '(jest-)?react-native[^/]*',
    '@react-native[^/]*',
    '@dr.pogodin',
    '@notifee',
    '@rneui',
    '@shopify/flash-list',
    'immer',
    'react-error-boundary',
    'react-redux',
    'uuid',
];

// Screens show times in the device's time zone.
process.env.TZ = 'Europe/Berlin';

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
    transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
    // With a cold cache, a test's first render includes transforming the screens that it opens.
    testTimeout: 120_000,
    // A worker otherwise grows to more than 3 GB during a full run.
    workerIdleMemoryLimit: '800MB',
};
