import {getGenericPassword, resetGenericPassword, setGenericPassword, STORAGE_TYPE} from 'react-native-keychain';
import {secureStorage} from '../../../src/platform/native/secureStorage';

jest.mock('react-native-keychain', () => ({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
    STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
    getGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
}));

const entry = {service: 'app.noonish.session', storage: STORAGE_TYPE.AES_GCM_NO_AUTH};

test('stores the token on this device only, readable after the first unlock', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(entry);
    await secureStorage.setRefreshToken('token');
    expect(setGenericPassword).toHaveBeenCalledWith('refreshToken', 'token', {
        ...entry,
        accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    });
});

test('rejects when the keychain does not store the token', async () => {
    jest.mocked(setGenericPassword).mockResolvedValue(false);
    await expect(secureStorage.setRefreshToken('token')).rejects.toThrow('did not store');
});

test('reads the stored token', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue({...entry, username: 'refreshToken', password: 'token'});
    expect(await secureStorage.getRefreshToken()).toBe('token');
    expect(getGenericPassword).toHaveBeenCalledWith({service: entry.service});
});

test('reads null from an empty keychain', async () => {
    jest.mocked(getGenericPassword).mockResolvedValue(false);
    expect(await secureStorage.getRefreshToken()).toBeNull();
});

test('removes the token', async () => {
    await secureStorage.removeRefreshToken();
    expect(resetGenericPassword).toHaveBeenCalledWith({service: entry.service});
});
