import {useEffect} from 'react';
import {BackHandler} from 'react-native';

import {useLatestRef} from '../../hooks/useLatestRef';

/** While `isEnabled`, Android's Back calls `onPress` in place of the native stack's own handling. */
export function useHardwareBack(isEnabled: boolean, onPress: () => void): void {
    const onPressRef = useLatestRef(onPress);
    useEffect(() => {
        if (!isEnabled) {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onPressRef.current();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled, onPressRef]);
}
