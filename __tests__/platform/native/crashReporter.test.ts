import {deleteUnsentReports, recordError, setCrashlyticsCollectionEnabled} from '@react-native-firebase/crashlytics';
import firebaseSettings from '../../../firebase.json';
import {crashReporter} from '../../../src/platform/native/crashReporter';

const mockCrashlytics = {isCrashlyticsCollectionEnabled: false};
let mockApps: object[] = [];

jest.mock('@react-native-firebase/app', () => ({getApps: () => mockApps}));
jest.mock('@react-native-firebase/crashlytics', () => ({
    getCrashlytics: () => mockCrashlytics,
    deleteUnsentReports: jest.fn(),
    recordError: jest.fn(),
    setCrashlyticsCollectionEnabled: jest.fn(async (crashlytics, isEnabled) => {
        crashlytics.isCrashlyticsCollectionEnabled = isEnabled;
    }),
}));

const error = new Error('Render failed');

beforeEach(() => {
    jest.clearAllMocks();
    mockApps = [{name: '[DEFAULT]'}];
    mockCrashlytics.isCrashlyticsCollectionEnabled = false;
});

test('is disabled before JavaScript starts', () => {
    expect(firebaseSettings['react-native']).toEqual({
        app_data_collection_default_enabled: false,
        crashlytics_auto_collection_enabled: false,
    });
});

test('records an error while enabled', async () => {
    await crashReporter.setEnabled(true);
    crashReporter.recordError(error);
    expect(recordError).toHaveBeenCalledWith(mockCrashlytics, error);
});

test('records no error after being disabled', async () => {
    mockCrashlytics.isCrashlyticsCollectionEnabled = true;
    await crashReporter.setEnabled(false);
    crashReporter.recordError(error);
    expect(recordError).not.toHaveBeenCalled();
});

test('deletes the crashes stored before consent', async () => {
    await crashReporter.setEnabled(true);
    expect(deleteUnsentReports).toHaveBeenCalled();
});

test('keeps the crashes stored with consent', async () => {
    mockCrashlytics.isCrashlyticsCollectionEnabled = true;
    await crashReporter.setEnabled(true);
    expect(deleteUnsentReports).not.toHaveBeenCalled();
});

test('calls nothing in a build without Firebase configuration', async () => {
    mockApps = [];
    await crashReporter.setEnabled(true);
    crashReporter.recordError(error);
    expect(setCrashlyticsCollectionEnabled).not.toHaveBeenCalled();
    expect(recordError).not.toHaveBeenCalled();
});
