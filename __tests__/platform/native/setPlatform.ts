import {Platform} from 'react-native';

afterEach(() => setPlatform('ios'));

/** Sets `Platform` until the end of the test. `apiLevel` applies to Android. */
export function setPlatform(operatingSystem: 'android' | 'ios', apiLevel = 36): void {
    Object.defineProperties(Platform, {
        OS: {value: operatingSystem, configurable: true},
        Version: {value: operatingSystem === 'android' ? apiLevel : '18.0', configurable: true},
    });
}
