import {getApps} from '@react-native-firebase/app';
import {
    deleteUnsentReports,
    getCrashlytics,
    recordError as recordCrashlyticsError,
    setCrashlyticsCollectionEnabled,
    type Crashlytics,
} from '@react-native-firebase/crashlytics';
import type {CrashReporter} from '../PlatformAdapters';

/** Null in a build without Firebase configuration files. */
function findCrashlytics(): Crashlytics | null {
    return getApps().length > 0 ? getCrashlytics() : null;
}

/** The library persists the setting and applies it at each launch. `firebase.json` sets the default to off. */
async function setEnabled(isEnabled: boolean): Promise<void> {
    const crashlytics = findCrashlytics();
    if (crashlytics === null) {
        return;
    }
    if (!crashlytics.isCrashlyticsCollectionEnabled) {
        // The SDK stores native crashes while disabled and would upload them once enabled.
        await deleteUnsentReports(crashlytics);
    }
    await setCrashlyticsCollectionEnabled(crashlytics, isEnabled);
}

function recordError(error: Error): void {
    const crashlytics = findCrashlytics();
    if (crashlytics?.isCrashlyticsCollectionEnabled) {
        recordCrashlyticsError(crashlytics, error);
    }
}

export const crashReporter: CrashReporter = {setEnabled, recordError};
