module.exports = {
    presets: ['module:@react-native/babel-preset'],
    // zod uses `export * as`, which the preset does not transform. The worklets plugin must come last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    env: {
        test: {
            // Loads each screen on first use, as Metro's inline requires do on the phone.
            presets: [
                ['module:@react-native/babel-preset', {lazyImportExportTransform: path => path.includes('/screens/')}],
            ],
        },
    },
};
