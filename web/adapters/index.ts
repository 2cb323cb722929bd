import {version} from '../../app.json';
import type {PlatformAdapters} from '../../src/platform/PlatformAdapters';
import {createApiPushGateway} from '../../src/services/notifications/apiPushGateway';
import {archiveWriter} from './archiveWriter';
import {backgroundFetch} from './backgroundFetch';
import {BrowserNotifications} from './BrowserNotifications';
import {DateTimeInput} from './DateTimeInput';
import {imagePicker} from './imagePicker';
import {sharing} from './sharing';

/** Phone capabilities that a browser lacks. Its refresh token is an HttpOnly cookie, which scripts cannot read. */
const unavailableAdapters = {
    secureStorage: {
        getRefreshToken: async () => null,
        setRefreshToken: async () => {},
        removeRefreshToken: async () => {},
    },
    biometrics: {isAvailable: async () => false, authenticateUser: async () => false},
    crashReporter: {setEnabled: async () => {}, recordError: () => {}},
    pushTokenSource: {getToken: async () => null, revokeToken: () => {}},
} satisfies Partial<PlatformAdapters>;

export function createBrowserAdapters(): PlatformAdapters {
    return {
        ...unavailableAdapters,
        configuration: {
            apiUrl: window.location.origin,
            appVersion: version,
            supportEmail: import.meta.env.SUPPORT_EMAIL || null,
            refreshTokenTransport: 'cookie',
        },
        sharing,
        clipboard: {
            readText: async () => navigator.clipboard.readText(),
            writeText: async text => navigator.clipboard.writeText(text),
        },
        imagePicker,
        DateTimeInput,
        archiveWriter,
        notifications: new BrowserNotifications(),
        backgroundFetch,
        getPushGateway: createApiPushGateway,
    };
}
