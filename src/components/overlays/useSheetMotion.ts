import {useMemo} from 'react';
import {Animated, PanResponder, type GestureResponderHandlers} from 'react-native';
import {useLatestRef} from '../../hooks/useLatestRef';
import {createTransition} from '../../styles/motion';
import {useAppTheme} from '../../styles/useAppTheme';
import {useTransitionValue} from '../../styles/useTransitionValue';

const ENTRY_DISTANCE = 600;
const CLOSE_DISTANCE = 80;

interface SheetMotion {
    translateY: Animated.Value;
    dragHandlers: GestureResponderHandlers;
}

/** Slides a sheet in, and calls `onClose` when it is dragged down by `CLOSE_DISTANCE`. */
export function useSheetMotion(onClose: () => void): SheetMotion {
    const theme = useAppTheme();
    const translateY = useTransitionValue(0, 'sheet', ENTRY_DISTANCE);
    const onCloseRef = useLatestRef(onClose);

    const {panHandlers} = useMemo(() => {
        const resetPosition = (): void => createTransition(theme, translateY, 0, theme.durationsMs.sheet).start();
        return PanResponder.create({
            onStartShouldSetPanResponder: () => true,
            onPanResponderMove: (_, {dy}) => translateY.setValue(Math.max(0, dy)),
            onPanResponderTerminate: resetPosition,
            onPanResponderRelease: (_, {dy}) => {
                // The sheet stays open if the user keeps unsaved changes.
                resetPosition();
                if (dy > CLOSE_DISTANCE) {
                    onCloseRef.current();
                }
            },
        });
    }, [onCloseRef, theme, translateY]);

    return {translateY, dragHandlers: panHandlers};
}
