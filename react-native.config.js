const {existsSync} = require('node:fs');
const path = require('node:path');

const hasIosFirebaseConfiguration = existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist'));

module.exports = {
    dependencies: {
        // The package's android/ directory is an example app, not a library.
        '@react-native-community/push-notification-ios': {platforms: {android: null}},
        // The build phase that uploads symbols fails without a Firebase configuration file.
        ...(!hasIosFirebaseConfiguration && {
            '@react-native-firebase/crashlytics': {platforms: {ios: {scriptPhases: []}}},
        }),
    },
};
