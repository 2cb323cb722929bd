import ReactNativeBiometrics from 'react-native-biometrics';
import type {BiometricPrompt, Biometrics} from '../PlatformAdapters';

const sensor = new ReactNativeBiometrics();

async function isAvailable(): Promise<boolean> {
    const {available} = await sensor.isSensorAvailable();
    return available;
}

async function authenticateUser({title, cancelLabel}: BiometricPrompt): Promise<boolean> {
    try {
        const {success} = await sensor.simplePrompt({promptMessage: title, cancelButtonText: cancelLabel});
        return success;
    } catch {
        // The library rejects after failed attempts and on lockout, with a localized message and no stable code.
        return false;
    }
}

export const biometrics: Biometrics = {isAvailable, authenticateUser};
