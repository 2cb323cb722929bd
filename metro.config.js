const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
    resolver: {
        // The server's virtual environment holds thousands of files that Metro would otherwise crawl and watch.
        blockList: [/[/\\](\.venv|__tests__)[/\\]/],
    },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
