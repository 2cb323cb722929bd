import ReactNativeBiometrics from 'react-native-biometrics';
import {biometrics} from '../../../src/platform/native/biometrics';

const isSensorAvailable = jest.spyOn(ReactNativeBiometrics.prototype, 'isSensorAvailable');
const simplePrompt = jest.spyOn(ReactNativeBiometrics.prototype, 'simplePrompt');
const prompt = {title: 'Noonish entsperren', cancelLabel: 'Abbrechen'};

test.each([true, false])('reports the sensor availability %p', async available => {
    isSensorAvailable.mockResolvedValue({available});
    expect(await biometrics.isAvailable()).toBe(available);
});

test('authenticates with the translated prompt', async () => {
    simplePrompt.mockResolvedValue({success: true});
    expect(await biometrics.authenticateUser(prompt)).toBe(true);
    expect(simplePrompt).toHaveBeenCalledWith({promptMessage: 'Noonish entsperren', cancelButtonText: 'Abbrechen'});
});

test('does not authenticate after a cancelled prompt', async () => {
    simplePrompt.mockResolvedValue({success: false, error: 'User cancellation'});
    expect(await biometrics.authenticateUser(prompt)).toBe(false);
});

test('does not authenticate during a lockout', async () => {
    simplePrompt.mockRejectedValue(new Error('Too many attempts'));
    expect(await biometrics.authenticateUser(prompt)).toBe(false);
});
