import {Platform} from 'react-native';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';

/**
 * On iOS, react-native-image-picker shows a black viewfinder instead of reporting a denied permission.
 * Android delegates to the camera app, which needs no permission.
 */
export async function requestCameraPermission(): Promise<boolean> {
    return Platform.OS === 'android' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}
