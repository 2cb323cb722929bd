import type {ComponentType} from 'react';
import type {AppDispatch} from '../store/types';
import type {DateTimeInputProps} from './DateTimeInputProps';
import type {Notifications} from './Notifications';
import type {PushGateway} from './PushGateway';

export interface Configuration {
    /** Origin of the server, without a trailing slash. */
    apiUrl: string;
    appVersion: string;
    supportEmail: string | null;
    /** `cookie`: the server sets an HttpOnly cookie. `body`: the app keeps the token in `SecureStorage`. */
    refreshTokenTransport: 'cookie' | 'body';
}

export interface SecureStorage {
    getRefreshToken(): Promise<string | null>;
    setRefreshToken(token: string): Promise<void>;
    removeRefreshToken(): Promise<void>;
}

/** `copied` and `downloaded` are the results of a browser without a share sheet. */
export type ShareResult = 'shared' | 'cancelled' | 'copied' | 'downloaded';

export interface SharedImage {
    /** A base64 `data:image/png` URI. */
    dataUri: string;
    /** File name without extension. */
    baseName: string;
}

export interface Sharing {
    shareText(text: string): Promise<ShareResult>;
    shareImage(image: SharedImage): Promise<ShareResult>;
}

export interface Clipboard {
    readText(): Promise<string>;
    writeText(text: string): Promise<void>;
}

export type ImageSource = 'camera' | 'library';

export interface PickedImage {
    /** Source for an `Image` component. */
    previewUri: string;
    /** Adds the JPEG or PNG file to a multipart request body. */
    appendToFormData(formData: FormData, fieldName: string): void;
}

/** `permissionDenied` includes a device without a camera: in both cases the library is the alternative. */
export type ImagePickerResult =
    {status: 'picked'; image: PickedImage} | {status: 'cancelled'} | {status: 'permissionDenied'};

export interface ImagePicker {
    pickImage(source: ImageSource): Promise<ImagePickerResult>;
}

export interface BiometricPrompt {
    title: string;
    cancelLabel: string;
}

export interface Biometrics {
    isAvailable(): Promise<boolean>;
    /** Resolves to false when the user cancels, is not recognized or is locked out. */
    authenticateUser(prompt: BiometricPrompt): Promise<boolean>;
}

/** `fileName` has no directories. Binary content is loaded when it is written, so a phone holds one file at a time. */
export type ArchiveEntry = {fileName: string} & ({text: string} | {loadBase64(): Promise<string>});

export interface ArchiveWriter {
    /** Writes `entries` to the ZIP file `fileName`, with text as UTF-8, then shares or downloads it. */
    shareArchive(fileName: string, entries: ArchiveEntry[]): Promise<ShareResult>;
}

export interface CrashReporter {
    setEnabled(isEnabled: boolean): Promise<void>;
    /** Has no effect while reporting is disabled. */
    recordError(error: Error): void;
}

export interface PushTokenSource {
    /** The APNs device token, or null: on Android, in the browser, without notification permission, or offline. */
    getToken(): Promise<string | null>;
    /** Stops push messages to this device, also without a connection, until the next `getToken`. */
    revokeToken(): void;
}

export interface BackgroundFetch {
    /**
     * Runs `task` periodically: on a phone at most every 15 minutes, also with the app closed; in a browser while the
     * tab is open. Call once, while the entry point loads.
     */
    registerTask(task: () => Promise<void>): Promise<void>;
}

/** Everything that differs between phone, browser and tests. Each entry point builds one. */
export interface PlatformAdapters {
    configuration: Configuration;
    secureStorage: SecureStorage;
    sharing: Sharing;
    clipboard: Clipboard;
    imagePicker: ImagePicker;
    DateTimeInput: ComponentType<DateTimeInputProps>;
    biometrics: Biometrics;
    archiveWriter: ArchiveWriter;
    crashReporter: CrashReporter;
    notifications: Notifications;
    pushTokenSource: PushTokenSource;
    backgroundFetch: BackgroundFetch;
    getPushGateway(dispatch: AppDispatch): PushGateway;
}
