import type {Configuration, PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {createApiPushGateway} from '../../src/services/notifications/apiPushGateway';
import {FakeArchiveWriter, FakeClipboard, FakeImagePicker, FakeSharing} from './contentFakes';
import {
    FakeBackgroundFetch,
    FakeBiometrics,
    FakeCrashReporter,
    FakePushTokenSource,
    FakeSecureStorage,
} from './deviceFakes';
import {FakeDateTimeInput} from './FakeDateTimeInput';
import {FakeNotifications} from './FakeNotifications';

/** Each fake records its calls, and takes its results, in public fields. */
interface FakeAdapters extends PlatformAdapters {
    secureStorage: FakeSecureStorage;
    sharing: FakeSharing;
    clipboard: FakeClipboard;
    imagePicker: FakeImagePicker;
    biometrics: FakeBiometrics;
    archiveWriter: FakeArchiveWriter;
    crashReporter: FakeCrashReporter;
    notifications: FakeNotifications;
    pushTokenSource: FakePushTokenSource;
    backgroundFetch: FakeBackgroundFetch;
}

export function createFakeAdapters(configuration: Partial<Configuration> = {}): FakeAdapters {
    return {
        configuration: {
            apiUrl: 'https://noonish.test',
            appVersion: '1.0.0',
            supportEmail: 'support@noonish.test',
            refreshTokenTransport: 'body',
            ...configuration,
        },
        secureStorage: new FakeSecureStorage(),
        sharing: new FakeSharing(),
        clipboard: new FakeClipboard(),
        imagePicker: new FakeImagePicker(),
        DateTimeInput: FakeDateTimeInput,
        biometrics: new FakeBiometrics(),
        archiveWriter: new FakeArchiveWriter(),
        crashReporter: new FakeCrashReporter(),
        notifications: new FakeNotifications(),
        pushTokenSource: new FakePushTokenSource(),
        backgroundFetch: new FakeBackgroundFetch(),
        // The production gateway, which reaches the in-memory server.
        getPushGateway: createApiPushGateway,
    };
}
