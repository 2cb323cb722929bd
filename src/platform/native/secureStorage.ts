import {
    ACCESSIBLE,
    getGenericPassword,
    resetGenericPassword,
    setGenericPassword,
    STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStorage} from '../PlatformAdapters';

const SERVICE = 'app.noonish.session';

async function getRefreshToken(): Promise<string | null> {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
}

async function setRefreshToken(token: string): Promise<void> {
    // Notification actions and background fetch read the token while the device is locked.
    const result = await setGenericPassword('refreshToken', token, {
        service: SERVICE,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
        throw new Error(`The keychain did not store the refresh token for service ${SERVICE}`);
    }
}

async function removeRefreshToken(): Promise<void> {
    await resetGenericPassword({service: SERVICE});
}

export const secureStorage: SecureStorage = {getRefreshToken, setRefreshToken, removeRefreshToken};
